import type { ReactNode } from "react";
import { View } from "react-native";
import { compareText } from "@lidlift/core/names";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import {
	useGameLookup,
	useProgress,
	type ChallengeProps,
} from "../use-challenges";
import { PlaysLink } from "./plays-link";

export function LetterGrid({ challenge }: ChallengeProps): ReactNode {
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
