import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { FriendList } from "@lidlift/core/friends/schemas";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { PersonMenu } from "@/features/moderation/person-menu";
import { getPeopleSearchQuery } from "@/features/people/friend-queries";
import { useSession } from "@/lib/session";
import { useSettled } from "@/lib/use-settled";
import { FriendshipButtons } from "../friendship-buttons";
import { QueryFallback } from "../query-fallback";
import { PersonRow } from "./person-row";

interface PeopleSearchResultsProps {
	prefix: string;
	list: FriendList;
}

const DEBOUNCE_MS = 200;

export function PeopleSearchResults({
	prefix,
	list,
}: PeopleSearchResultsProps): ReactNode {
	const viewerId = useSession().profile.id;
	const debouncedPrefix = useSettled(prefix, DEBOUNCE_MS);
	const {
		data: people,
		error,
		refetch,
	} = useQuery({
		...getPeopleSearchQuery(debouncedPrefix),
		placeholderData: keepPreviousData,
	});

	return (
		<ScrollArea className="pb-6">
			<View aria-live="polite">
				{!people && (
					<QueryFallback
						error={error}
						onRetry={refetch}
						skeleton={<SkeletonRows count={2} />}
					/>
				)}
				{people?.length === 0 && (
					<EmptyState
						title="Nobody has that handle"
						message="Check the spelling, or send them your link. Their handle is on their You tab."
					/>
				)}
				{people?.map((person) => (
					<PersonRow key={person.id} person={person}>
						<FriendshipButtons person={person} list={list} />
						{person.id !== viewerId && (
							<PersonMenu
								person={person}
								subject={{ kind: "profile" }}
								label={`Report or block: ${person.displayName}`}
							/>
						)}
					</PersonRow>
				))}
			</View>
		</ScrollArea>
	);
}
