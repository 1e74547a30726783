import type { ReactNode } from "react";
import { View } from "react-native";
import { formatPlayerCounts } from "@lidlift/core/games/fact-lists";
import type { Game } from "@lidlift/core/games/schemas";
import {
	describeDifficulty,
	describePlayers,
} from "@lidlift/core/shelf/describe-facts";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";

function joinKnown(parts: unknown[], separator = " · "): string {
	return parts.filter(Boolean).join(separator);
}

function FactLine({
	icon,
	label,
	text,
}: {
	icon: IconName;
	label: string;
	text: string;
}): ReactNode {
	return (
		<View className="flex-row items-center gap-1.5">
			<Icon name={icon} tone="muted" size={13} label={label} />
			<Text variant="mono" className="shrink">
				{text}
			</Text>
		</View>
	);
}

/** Everything that is known about a game, for its own page. */
export function GameFactsInFull({ game }: { game: Game }): ReactNode {
	const {
		bestPlayerCounts,
		recommendedPlayerCounts,
		playMinutes,
		difficulty,
		minAge,
		designers,
		originalName,
	} = game;
	const players = joinKnown(
		[
			describePlayers(game),
			bestPlayerCounts && `best at ${formatPlayerCounts(bestPlayerCounts)}`,
		],
		", ",
	);
	const playersAndTime = joinKnown([
		players,
		playMinutes && `${playMinutes} min`,
	]);
	const otherFacts = joinKnown([
		recommendedPlayerCounts &&
			`Recommended at ${formatPlayerCounts(recommendedPlayerCounts)}`,
		minAge && `Age ${minAge}+`,
		designers && `By ${designers.join(", ")}`,
		originalName && `Also called ${originalName}`,
	]);
	if (!playersAndTime && !difficulty && !otherFacts)
		return <Text variant="mono">No details yet</Text>;
	return (
		<>
			{playersAndTime !== "" && (
				<FactLine
					icon={players ? "account-multiple" : "timer-outline"}
					label={players ? "Players" : "Playtime"}
					text={playersAndTime}
				/>
			)}
			{difficulty !== null && (
				<FactLine
					icon="weight"
					label="Difficulty"
					text={describeDifficulty(difficulty)}
				/>
			)}
			{otherFacts !== "" && (
				<Text variant="muted" className="text-[13px] leading-[17px]">
					{otherFacts}
				</Text>
			)}
		</>
	);
}
