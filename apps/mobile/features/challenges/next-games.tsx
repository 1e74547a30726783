import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { listNextGames } from "@lidlift/core/challenges/next-games";
import { countRemainingPlays } from "@lidlift/core/challenges/progress";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import { GameRow } from "@/features/games/game-row";
import { getLogPlayHref } from "@/features/plays/log/log-play-href";
import { useLibrary } from "@/lib/library/use-library";
import type { ChallengeProps } from "./use-challenges";

const MAX_GAME_COUNT = 3;

export function NextGames({ challenge }: ChallengeProps): ReactNode {
	const library = useLibrary();
	const nextGames = useMemo(
		() => listNextGames(challenge, library).slice(0, MAX_GAME_COUNT),
		[challenge, library],
	);
	const rowOrder =
		challenge.kind === "games" ? "Furthest behind" : "Closest to done";
	return (
		<View>
			<SectionLabel>{nextGames[0]?.row ? rowOrder : "Play next"}</SectionLabel>
			{nextGames.map(({ game, row }) => (
				<GameRow
					key={game.id}
					game={game}
					note={row && `${plural(countRemainingPlays(row), "play")} to go`}
					actions={
						<Button
							label="Log play"
							aria-label={`Log play of ${game.name}`}
							size="small"
							href={getLogPlayHref({ gameId: game.id })}
						/>
					}
				/>
			))}
			{nextGames.length === 0 && (
				<Text variant="muted" className="pt-2">
					No game on your shelf would move this challenge on.
				</Text>
			)}
		</View>
	);
}
