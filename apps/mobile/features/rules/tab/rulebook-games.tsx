import type { Rulebook } from "@lidlift/core/shapes/rules";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Cover } from "@lidlift/ui/cover";
import { ListRow } from "@lidlift/ui/list-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RulebookFacts } from "../rulebooks/rulebook-facts";
import { usualRulebook } from "../rulebooks/use-game-rulebooks";

export function RulebookGames({
	rulebooks,
}: {
	rulebooks: Rulebook[];
}): ReactNode {
	const oneForEachGame = [
		...new Set(rulebooks.map(({ gameId }) => gameId)),
	].flatMap(
		(gameId) =>
			usualRulebook(
				rulebooks.filter((rulebook) => rulebook.gameId === gameId),
			) ?? [],
	);
	return (
		<View>
			<SectionLabel className="pb-1">
				{plural(oneForEachGame.length, "game")} with a rulebook
			</SectionLabel>
			{oneForEachGame.map((rulebook) => {
				const { gameId, game, status } = rulebook;
				return (
					<ListRow
						key={gameId}
						title={game.name}
						subtitle={<RulebookFacts rulebook={rulebook} />}
						leading={<Cover name={game.name} url={game.coverUrl} size={56} />}
						trailing={false}
						href={`/games/${gameId}/rules`}
						actions={
							status === "ready" && (
								<Button
									label="Guide"
									aria-label={`Guide to ${game.name}`}
									size="small"
									href={`/games/${gameId}/guide`}
								/>
							)
						}
					/>
				);
			})}
		</View>
	);
}
