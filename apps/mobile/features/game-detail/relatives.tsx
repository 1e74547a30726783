import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { Game } from "@lidlift/core/games/schemas";
import { byId } from "@lidlift/core/index-rows";
import { expansionName } from "@lidlift/core/shelf/expansion-name";
import { byName } from "@lidlift/core/shelf/sorting";
import { SectionLabel } from "@lidlift/ui/section-label";
import { SkeletonRows } from "@lidlift/ui/skeleton";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { LoadNotice } from "@/features/games/load-notice";
import type { GameLookup } from "@/features/games/use-game";
import { useLibrary } from "@/lib/library/use-library";
import { RelativeRow } from "./relative-row";

const SHOWN_PER_PRESS = 50;

/** A game's base games and expansions: the catalog's, with the shelf's own links. Expansions that are not on the shelf start folded. */
export function Relatives({
	game,
	lookup,
}: {
	game: Game;
	lookup: GameLookup;
}): ReactNode {
	const { games, shelf } = useLibrary();
	const [unfoldedCount, setUnfoldedCount] = useState(0);
	// The shelf as it stood on opening, so that a row doesn't jump away when it is added.
	const [initialShelf] = useState(shelf);
	const { baseGames: catalogBases = [], expansions: catalogExpansions = [] } =
		lookup.relatives ?? {};
	// The library's version of a game wins, because it has the shelf's name and base game.
	const knownGames = byId([
		...catalogBases,
		...catalogExpansions,
		...games.values(),
	]);
	const baseGames = game.baseGameIds.flatMap((id) => knownGames.get(id) ?? []);
	const expansions = [...knownGames.values()].filter(({ baseGameIds }) =>
		baseGameIds.includes(game.id),
	);
	const shelved = expansions
		.filter(({ id }) => initialShelf.has(id))
		.sort(byName);
	const others = expansions.filter(({ id }) => !initialShelf.has(id));
	const visible = [
		...shelved,
		...others.filter(({ id }, index) => index < unfoldedCount || shelf.has(id)),
	];
	const foldedCount = expansions.length - visible.length;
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
			{((!game.isExpansion && !game.isManual) || expansions.length > 0) && (
				<View>
					<SectionLabel>
						{complete && expansions.length > 0
							? `Expansions · ${owned} of ${expansions.length} owned`
							: "Expansions"}
					</SectionLabel>
					{visible.map((expansion) => (
						<RelativeRow
							key={expansion.id}
							game={expansion}
							title={expansionName(expansion.name, game.name)}
						/>
					))}
					{foldedCount > 0 && (
						<TextButton
							dropdown
							label={`Show ${formatCount(foldedCount)} that you don't own`}
							onPress={() => setUnfoldedCount(unfoldedCount + SHOWN_PER_PRESS)}
							className="self-start"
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
