import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import { formatScore } from "@lidlift/core/plays/scores";
import {
	getRecordKind,
	recordLabels,
	type RecordKind,
} from "@lidlift/core/stats/personal-bests";
import {
	getBestTotals,
	type PlayerStats,
} from "@lidlift/core/stats/player-stats";
import { plural } from "@lidlift/core/words";
import { Avatar } from "@lidlift/ui/avatar";
import type { Tone } from "@lidlift/ui/lib/colors";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { usePlayerLook } from "@/features/people/use-player-look";
import { getHistoryHref } from "@/features/plays/filter/filter-hrefs";
import type { FigureProps } from "./figure-props";
import { PagedRows } from "./paged-rows";

interface LeaderboardProps extends FigureProps {
	players: readonly PlayerStats[];
}

interface LeaderboardRowProps extends Pick<FigureProps, "filter"> {
	recordKind: RecordKind;
	stats: PlayerStats;
	bestTotal: number | undefined;
}

function NumberCell({
	tone,
	children,
}: {
	tone?: Tone;
	children: string;
}): ReactNode {
	return (
		<Text
			variant="mono"
			tone={tone}
			numberOfLines={1}
			maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
			className="min-w-12 text-right"
		>
			{children}
		</Text>
	);
}

function LeaderboardRow({
	filter,
	recordKind,
	stats,
	bestTotal,
}: LeaderboardRowProps): ReactNode {
	const { name, initials, color } = usePlayerLook()(stats.player);
	const bestText = bestTotal === undefined ? null : formatScore(bestTotal);
	const labelParts = [
		plural(stats.playCount, "play"),
		plural(stats.wins, "win"),
	];
	if (bestText)
		labelParts.push(`${recordLabels[recordKind].toLowerCase()} ${bestText}`);
	return (
		<Touchable
			href={getHistoryHref(filter, { player: stats.key })}
			aria-label={`${name}: ${labelParts.join(", ")}`}
			className="min-h-11 flex-row items-center gap-2 border-t border-line web:hover:opacity-80"
		>
			<Avatar initials={initials} color={color} size={28} />
			<Text numberOfLines={1} className="flex-1">
				{name}
			</Text>
			<NumberCell>{formatCount(stats.playCount)}</NumberCell>
			<NumberCell tone={stats.wins > 0 ? "win" : "muted"}>
				{formatCount(stats.wins)}
			</NumberCell>
			<NumberCell tone="text">{bestText ?? "–"}</NumberCell>
		</Touchable>
	);
}

/** The plays, wins and best total of everyone who has played one game, sorted by wins. */
export function Leaderboard({
	players,
	plays,
	filter,
}: LeaderboardProps): ReactNode {
	const recordKind = plays[0] ? getRecordKind(plays[0]) : "highest";
	const bestTotals = useMemo(
		() => getBestTotals(plays, recordKind),
		[plays, recordKind],
	);
	const columnLabels = [
		"Plays",
		"Wins",
		recordKind === "lowest" ? "Low" : "Best",
	];
	return (
		<View>
			<View aria-hidden className="flex-row justify-end gap-2 pb-1">
				{columnLabels.map((label) => (
					<NumberCell key={label}>{label}</NumberCell>
				))}
			</View>
			<PagedRows
				entries={[...players].sort((a, b) => b.wins - a.wins)}
				renderRow={(stats) => (
					<LeaderboardRow
						filter={filter}
						recordKind={recordKind}
						stats={stats}
						bestTotal={bestTotals.get(stats.key)}
					/>
				)}
			/>
		</View>
	);
}
