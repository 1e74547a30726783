import { useQueries } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { nameKeyOf } from "@lidlift/core/games/name-keys";
import type { Game } from "@lidlift/core/games/schemas";
import type { Library } from "@lidlift/core/library";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { LinkGameDialog } from "@/features/games/link-game-dialog";
import { api } from "@/lib/api";
import { useDismissedKeys } from "@/lib/library/use-dismissed-keys";
import { useLibrary } from "@/lib/library/use-library";

const RECENT_PLAY_COUNT = 50;
const MAX_SEARCH_COUNT = 5;

/** The user's recently played manual games that have only a name, as "Use as typed" creates them. */
function listTypedGames({ plays, games }: Library): Game[] {
	const gameIds = new Set(
		plays.slice(0, RECENT_PLAY_COUNT).map(({ gameId }) => gameId),
	);
	return [...gameIds]
		.flatMap((id) => games.get(id) ?? [])
		.filter(
			(game) =>
				game.isMine &&
				game.year === null &&
				game.externalId === null &&
				game.minPlayers === null,
		);
}

async function findCatalogNamesake(manualGame: Game): Promise<Game | null> {
	const { games } = await api.call(catalogRoutes.searchGames, {
		query: { q: manualGame.name },
	});
	return (
		games.find(
			(game) => !game.isManual && nameKeyOf(game) === nameKeyOf(manualGame),
		) ?? null
	);
}

/** Offers to link a game that was typed offline. A search that fails is repeated on reconnecting. */
export function LinkOffer(): ReactNode {
	const { keys: dismissedIds, dismissKey } = useDismissedKeys(
		"dismissed-link-offers",
	);
	const [confirmingId, setConfirmingId] = useState<string>();
	const manualGames = listTypedGames(useLibrary())
		.filter(({ id }) => dismissedIds && !dismissedIds.includes(id))
		.slice(0, MAX_SEARCH_COUNT);
	const searches = useQueries({
		queries: manualGames.map((game) => ({
			queryKey: ["catalog-namesake", game.name],
			queryFn: () => findCatalogNamesake(game),
			staleTime: Infinity,
		})),
	});

	const index = searches.findIndex(({ data }) => data);
	const manualGame = manualGames[index];
	const catalogGame = searches[index]?.data;
	if (!manualGame || !catalogGame) return null;
	const closeDialog = () => setConfirmingId(undefined);
	const year = catalogGame.year === null ? "" : ` (${catalogGame.year})`;

	return (
		<Notice
			icon="link-variant"
			tone="accent"
			title={`Is “${manualGame.name}” ${catalogGame.name}${year}?`}
			message="Link them to keep its plays and best scores together."
		>
			<Button
				label="Link games"
				size="small"
				onPress={() => setConfirmingId(manualGame.id)}
			/>
			<Button
				label="Keep separate"
				size="small"
				onPress={() => dismissKey(manualGame.id)}
			/>
			{confirmingId === manualGame.id && (
				<LinkGameDialog
					manualGame={manualGame}
					catalogGame={catalogGame}
					onLinked={closeDialog}
					onClose={closeDialog}
				/>
			)}
		</Notice>
	);
}
