import { useMemo, useState } from "react";
import type { Challenge } from "@lidlift/core/challenges/collection";
import { findFavoredGames } from "@lidlift/core/challenges/next-games";
import type { Game } from "@lidlift/core/games/schemas";
import { drawFavoredFirst } from "@lidlift/core/shelf/draw-next";
import { useDeviceValue } from "@/lib/library/use-device-value";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useToday } from "@/lib/use-today";

interface RandomPick<Item> {
	/** Undefined without items, and until the stored preference is read. */
	item: Item | undefined;
	itemCount: number;
	pickAgain: () => void;
	/** The challenge that a play would advance, by game id. */
	challengesByGameId: ReadonlyMap<string, Challenge>;
	favorsChallenges: boolean;
	setFavorsChallenges: (favorsChallenges: boolean) => void;
}

function parsePreference(stored: unknown): boolean {
	return stored === true;
}

export function useRandomPick<Item extends { game: Game }>(
	items: readonly Item[],
): RandomPick<Item> {
	const library = useLibrary();
	const today = useToday();
	const preference = useDeviceValue("favors-challenges", parsePreference);
	const { ready } = useLoadState("plays");
	// Snapshots, so that a sync can't change the pick. Progress needs all plays, so that snapshot waits for them.
	const [pool] = useState(items);
	const [loadedLibrary, setLoadedLibrary] = useState(ready ? library : null);
	if (ready && !loadedLibrary) setLoadedLibrary(library);
	const challengesByGameId = useMemo(
		() =>
			loadedLibrary
				? findFavoredGames(
						pool.map(({ game }) => game.id),
						loadedLibrary,
						today,
					)
				: new Map<string, Challenge>(),
		[pool, loadedLibrary, today],
	);

	const canFavor = challengesByGameId.size > 0;
	const favorsChallenges = canFavor && preference.value === true;
	const favored = pool.filter(
		({ game }) => favorsChallenges && challengesByGameId.has(game.id),
	);
	const drawAfter = (previous: Item[]) => ({
		favorsChallenges,
		drawn: drawFavoredFirst(pool, favored, previous),
	});
	const [round, setRound] = useState(() => drawAfter([]));
	if (round.favorsChallenges !== favorsChallenges) setRound(drawAfter([]));

	return {
		item: canFavor && !preference.loaded ? undefined : round.drawn.at(-1),
		itemCount: pool.length,
		pickAgain: () => setRound(drawAfter(round.drawn)),
		challengesByGameId,
		favorsChallenges,
		setFavorsChallenges: (value) => preference.update(() => value),
	};
}
