import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { describeDay, type Day } from "@lidlift/core/days";
import type { Play } from "@lidlift/core/plays/schemas";
import type { HistoryRow } from "@lidlift/core/stats/history-rows";
import type { OwnScore } from "@lidlift/core/stats/personal-bests";
import { plural } from "@lidlift/core/words";
import { Cover } from "@lidlift/ui/cover";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { GameName } from "@/features/games/game-name";
import { useLibrary } from "@/lib/library/use-library";
import { useSession } from "@/lib/session";
import { useToday } from "@/lib/use-today";
import { OwnOutcome, PlayMarks, TaggedBy, type PlayFlags } from "./play-marks";
import { ResultLine } from "./result-line";

/** Plays to point out, by id. */
export interface Highlights {
	records: ReadonlySet<string>;
	/** The current best of each game that was played more than once. */
	bests: ReadonlyMap<string, OwnScore>;
	waiting: ReadonlySet<string>;
	lookAlikes: ReadonlyMap<string, unknown>;
}

interface PlayLinkProps {
	play: Play;
	/** A round stands under its game's cover and name, and repeats neither. */
	isRound?: boolean;
	ruled: boolean;
	trailing: ReactNode;
	children: ReactNode;
}

function PlayLink({
	play,
	isRound,
	ruled,
	trailing,
	children,
}: PlayLinkProps): ReactNode {
	const game = useLibrary(({ games }) => games.get(play.gameId));
	if (!game) return null;
	return (
		<Touchable
			href={`/plays/${play.id}`}
			className={cn(
				"min-h-11 flex-row items-center gap-3 web:hover:opacity-80",
				isRound ? "py-1" : "py-2",
				ruled && "border-b border-line",
			)}
		>
			{isRound ? (
				<View className="w-12 items-end">
					<Icon
						name="subdirectory-arrow-right"
						tone="muted"
						size={16}
						label={`Round of ${game.name}`}
					/>
				</View>
			) : (
				<Cover name={game.name} url={game.coverUrl} size={48} />
			)}
			<View className="flex-1">
				{!isRound && <GameName name={game.name} />}
				{children}
			</View>
			{trailing}
		</Touchable>
	);
}

interface ResultRowProps extends PlayFlags {
	play: Play;
	isRound: boolean;
	ruled: boolean;
	showsLogger: boolean;
}

// Memoized, because saving a play rebuilds every row object and changes almost none.
const ResultRow = memo(function ResultRow({
	play,
	isRound,
	ruled,
	showsLogger,
	...flags
}: ResultRowProps) {
	return (
		<PlayLink
			play={play}
			isRound={isRound}
			ruled={ruled}
			trailing={<OwnOutcome play={play} />}
		>
			<ResultLine play={play} />
			<PlayMarks {...flags}>
				{showsLogger && <TaggedBy play={play} />}
			</PlayMarks>
		</PlayLink>
	);
});

function DayHeading({ day }: { day: Day | null }): ReactNode {
	const today = useToday();
	return (
		<SectionLabel className="pt-3.5">{describeDay(day, today)}</SectionLabel>
	);
}

export function HistoryRowView({
	row,
	highlights,
}: {
	row: HistoryRow;
	highlights: Highlights;
}): ReactNode {
	const viewerId = useSession().profile.id;
	if (row.kind === "day") return <DayHeading day={row.day} />;
	const { play } = row;
	const isTagged = play.createdBy !== viewerId;
	if (row.kind === "sitting") {
		return (
			<PlayLink
				play={play}
				ruled={false}
				trailing={<Text variant="mono">{plural(row.rounds, "round")}</Text>}
			>
				{isTagged && <TaggedBy play={play} />}
			</PlayLink>
		);
	}
	const isRound = row.kind === "round";
	return (
		<ResultRow
			play={play}
			isRound={isRound}
			ruled={!isRound || row.isLast}
			showsLogger={isTagged && (!isRound || row.hasOtherLogger)}
			isRecord={highlights.records.has(play.id)}
			best={highlights.bests.get(play.id)}
			isWaiting={highlights.waiting.has(play.id)}
			hasLookAlike={highlights.lookAlikes.has(play.id)}
		/>
	);
}
