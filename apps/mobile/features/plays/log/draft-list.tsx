import type { ReactNode } from "react";
import { View } from "react-native";
import { describeDay } from "@lidlift/core/days";
import { Cover } from "@lidlift/ui/cover";
import { ListRow } from "@lidlift/ui/list-row";
import { useToday } from "@/lib/use-today";
import { ElapsedTime } from "./running-timer";
import { usePlayDrafts } from "./use-play-drafts";

interface DraftListProps {
	/** Defaults to `router.push`. */
	navigate?: (href: string) => void;
	maxCount?: number;
}

/** Links to the unsaved plays, most recently changed first. Renders nothing without one. */
export function DraftList({ navigate, maxCount }: DraftListProps): ReactNode {
	const today = useToday();
	const { drafts } = usePlayDrafts();
	if (!drafts?.length) return null;
	return (
		<View className="gap-2">
			{drafts.slice(0, maxCount).map(({ values, original }) => (
				<ListRow
					key={values.id}
					title={`Continue ${values.game.name}`}
					subtitle={`Not saved yet · ${describeDay(values.playedOn, today)}`}
					href={
						original
							? `/log-play?playId=${values.id}`
							: `/log-play?gameId=${values.game.id}&draftId=${values.id}`
					}
					follow={navigate}
					leading={
						<Cover
							name={values.game.name}
							url={values.game.coverUrl}
							size={36}
						/>
					}
					trailing={
						values.timerStartedAt === null ? undefined : (
							<ElapsedTime startedAt={values.timerStartedAt} />
						)
					}
					className="border border-accent bg-tint px-3"
				/>
			))}
		</View>
	);
}
