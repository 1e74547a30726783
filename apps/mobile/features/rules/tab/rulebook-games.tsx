import type { ReactNode } from "react";
import { View } from "react-native";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { SectionLabel } from "@lidlift/ui/section-label";
import { getDefaultRulebookPerGame } from "../rulebooks/default-rulebook";
import { RulebookRow } from "./rulebook-row";

export function RulebookGames({
	rulebooks,
}: {
	rulebooks: Rulebook[];
}): ReactNode {
	const defaults = getDefaultRulebookPerGame(rulebooks);
	if (defaults.length === 0) return null;
	return (
		<View>
			<SectionLabel className="pb-1">
				{plural(defaults.length, "game")} with a rulebook
			</SectionLabel>
			{defaults.map((rulebook) => (
				<RulebookRow
					key={rulebook.id}
					rulebook={rulebook}
					href={`/games/${rulebook.gameId}/rules`}
					actions={
						rulebook.status === "ready" && (
							<Button
								label="Guide"
								aria-label={`Guide to ${rulebook.game.name}`}
								size="small"
								href={`/games/${rulebook.gameId}/guide`}
							/>
						)
					}
				/>
			))}
		</View>
	);
}
