import type { ReactNode } from "react";
import { Screen } from "@lidlift/ui/screen";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { useFriendList } from "@/features/people/friend-queries";
import { useOnline } from "@/lib/library/use-online";
import { QueryFallback } from "../query-fallback";
import { useSplitLayout } from "../split-layout";
import { TonightPlanner } from "./tonight-planner";

export function TonightScreen(): ReactNode {
	const isOnline = useOnline();
	const isSplit = useSplitLayout();
	const { data: list, error, refetch } = useFriendList();
	return (
		<Screen
			title="Tonight"
			backTo="/friends"
			width={isSplit ? "regular" : "narrow"}
		>
			{isOnline && list ? (
				<TonightPlanner allFriends={list.friends} />
			) : (
				<ScrollArea>
					<QueryFallback error={error} onRetry={refetch} />
				</ScrollArea>
			)}
		</Screen>
	);
}
