import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Game } from "@lidlift/core/games/schemas";
import { expansionName } from "@lidlift/core/shelf/expansion-name";
import { byName } from "@lidlift/core/shelf/sorting";
import { formatCount } from "@lidlift/core/words";
import { SectionLabel } from "@lidlift/ui/section-label";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { LoadNotice } from "@/features/games/load-notice";
import type { GameLookup } from "@/features/games/use-game";
import { useLibrary } from "@/lib/library/use-library";
import { RelativeRow } from "./relative-row";

const SHOWN_AT_FIRST = 8;
const SHOWN_PER_PRESS = 50;

/** A game's base games and expansions: the catalog's, or until it answers those on this device. */
export function Relatives({
	game,
	lookup,
}: {
	game: Game;
	lookup: GameLookup;
}): ReactNode {
	const { games, shelf } = useLibrary();
	const [shown, setShown] = useState(SHOWN_AT_FIRST);
	// Shelved ones lead, as they stood on opening, so that a row doesn't jump away when it is added.
	const [shelvedAtFirst] = useState(shelf);
	const { baseGames, expansions } = lookup.relatives ?? {
		baseGames: game.baseGameIds.flatMap((id) => games.get(id) ?? []),
		expansions: [...games.values()]
			.filter(({ baseGameIds }) => baseGameIds.includes(game.id))
			.sort(byName),
	};
	const ordered = [...expansions].sort(
		(a, b) =>
			Number(shelvedAtFirst.has(b.id)) - Number(shelvedAtFirst.has(a.id)),
	);
	const owned = expansions.filter(
		({ id }) => shelf.get(id)?.status === "owned",
	).length;
	const complete = lookup.relatives !== undefined;

	return (
		<>
			{baseGames.length > 0 && (
				<View>
					<SectionLabel>Expansion for</SectionLabel>
					{baseGames.map((base) => (
						<RelativeRow key={base.id} game={base} title={base.name} />
					))}
				</View>
			)}
			{(!game.isExpansion || expansions.length > 0) && (
				<View>
					<SectionLabel>
						{complete && expansions.length > 0
							? `Expansions · ${owned} of ${expansions.length} owned`
							: "Expansions"}
					</SectionLabel>
					{ordered.slice(0, shown).map((expansion) => (
						<RelativeRow
							key={expansion.id}
							game={expansion}
							title={expansionName(expansion.name, game.name)}
						/>
					))}
					{ordered.length > shown && (
						<TextButton
							label={`Show more (${formatCount(ordered.length - shown)})`}
							onPress={() => setShown(shown + SHOWN_PER_PRESS)}
						/>
					)}
					{lookup.loading && <SkeletonRows count={1} />}
					{complete && expansions.length === 0 && (
						<Text variant="muted" className="pt-2">
							The catalog lists none for this game.
						</Text>
					)}
				</View>
			)}
			{!complete && <LoadNotice error={lookup.error} onRetry={lookup.retry} />}
		</>
	);
}
