import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Play } from "@lidlift/core/plays/schemas";
import { formatScore } from "@lidlift/core/plays/scores";
import {
	recordLabels,
	type RecordKind,
} from "@lidlift/core/stats/personal-bests";
import {
	getBestTotals,
	getPlayerStats,
	type PlayerStats,
} from "@lidlift/core/stats/player-stats";
import { formatCount, plural } from "@lidlift/core/words";
import { Avatar } from "@lidlift/ui/avatar";
import type { Tone } from "@lidlift/ui/lib/colors";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { Touchable } from "@lidlift/ui/touchable";
import { useBotIds } from "@/features/people/use-bot-ids";
import { usePlayerLook } from "@/features/people/use-player-look";
import { ChartCard } from "./chart-card";

const INITIAL_ROW_COUNT = 5;

interface LeaderboardProps {
	gameId: string;
	plays: readonly Play[];
	recordKind: RecordKind;
}

interface LeaderboardRowProps extends Omit<LeaderboardProps, "plays"> {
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
	gameId,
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
			href={`/plays?view=history&game=${gameId}&player=${encodeURIComponent(stats.key)}`}
			follow={router.dismissTo}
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
	gameId,
	plays,
	recordKind,
}: LeaderboardProps): ReactNode {
	const [isExpanded, setIsExpanded] = useState(false);
	const botIds = useBotIds();
	const rows = useMemo(
		() =>
			getPlayerStats(plays)
				.filter(({ key }) => !botIds.has(key))
				.sort((a, b) => b.wins - a.wins),
		[plays, botIds],
	);
	const bestTotals = useMemo(
		() => getBestTotals(plays, recordKind),
		[plays, recordKind],
	);
	if (rows.length < 2) return null;

	const visibleRows = isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT);
	const columnLabels = [
		"Plays",
		"Wins",
		recordKind === "lowest" ? "Low" : "Best",
	];
	return (
		<ChartCard title="Who wins" aside={plural(rows.length, "player")}>
			<View className="-mb-2">
				<View aria-hidden className="flex-row justify-end gap-2 pb-1">
					{columnLabels.map((label) => (
						<NumberCell key={label}>{label}</NumberCell>
					))}
				</View>
				{visibleRows.map((stats) => (
					<LeaderboardRow
						key={stats.key}
						gameId={gameId}
						recordKind={recordKind}
						stats={stats}
						bestTotal={bestTotals.get(stats.key)}
					/>
				))}
				{visibleRows.length < rows.length && (
					<TextButton
						label="Show everyone"
						className="self-start"
						onPress={() => setIsExpanded(true)}
					/>
				)}
			</View>
		</ChartCard>
	);
}
