import type { ReactNode } from "react";
import { View } from "react-native";
import type { ChallengeKind } from "@lidlift/core/challenges/collection";
import { formatProgress } from "@lidlift/core/challenges/describe-challenge";
import { compareText } from "@lidlift/core/names";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { KIND_DETAILS } from "../challenge-kinds";
import {
	useGameLookup,
	useProgress,
	type ChallengeProps,
} from "../use-challenges";
import { Cells } from "./cells";
import { GameRows } from "./game-rows";
import { PlaysLink } from "./plays-link";

function LetterGrid({ challenge }: ChallengeProps): ReactNode {
	const listGames = useGameLookup();
	const { rows } = useProgress(challenge);
	return (
		<View className="-m-0.5 flex-row flex-wrap">
			{[...rows]
				.sort((a, b) => compareText(a.key, b.key))
				.map(({ key: letter, plays }) => {
					const [game] = listGames(plays.map(({ gameId }) => gameId));
					return (
						<PlaysLink
							key={letter}
							title={`${letter}: ${game?.name ?? "not played yet"}`}
							plays={plays}
							className="w-[16.66%] p-0.5"
						>
							<View
								className={cn(
									"min-h-11 items-center justify-center",
									game ? "bg-accent" : "bg-raised",
								)}
							>
								<Text
									variant="figure"
									tone={game ? "background" : "muted"}
									className={cn(!game && "font-mono")}
								>
									{letter}
								</Text>
							</View>
						</PlaysLink>
					);
				})}
		</View>
	);
}

const MAX_CELL_COUNT = 500;

function getColumnCount(cellCount: number): number {
	return cellCount > 100 ? 25 : 10;
}

function CountGrid({ challenge }: ChallengeProps): ReactNode {
	const { steps, targetCount } = useProgress(challenge);
	const { unit } = KIND_DETAILS[challenge.kind];
	const cellCount = Math.min(targetCount, MAX_CELL_COUNT);
	return (
		<PlaysLink
			title={`${formatProgress(steps.length, targetCount)} ${unit}`}
			plays={steps}
			className="min-h-11 justify-center gap-2"
		>
			<Cells
				filledCount={Math.floor((steps.length * cellCount) / targetCount)}
				cellCount={cellCount}
				columnCount={getColumnCount(cellCount)}
			/>
			{cellCount < targetCount && (
				<Text variant="mono">Each row is 5% of the target</Text>
			)}
		</PlaysLink>
	);
}

export function hasGameRows(kind: ChallengeKind): boolean {
	return kind === "games" || kind === "hIndex" || kind === "costPerPlay";
}

export function ChallengeGrid({ challenge }: ChallengeProps): ReactNode {
	if (hasGameRows(challenge.kind)) return <GameRows challenge={challenge} />;
	if (challenge.kind === "alphabet")
		return <LetterGrid challenge={challenge} />;
	return <CountGrid challenge={challenge} />;
}
