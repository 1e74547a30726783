import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { id as idShape } from "@lidlift/core/field-schemas";
import { findCurrentGame } from "@lidlift/core/games/redirects";
import type { Game } from "@lidlift/core/games/schemas";
import { isStarterId } from "@lidlift/core/games/starter-id";
import { notFound } from "@lidlift/core/http/api-error";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";
import { useStarterCatalog } from "./use-starter-catalog";

export interface GameLookup {
	game?: Game;
	/** As the catalog lists them, once it has answered. */
	relatives?: { baseGames: Game[]; expansions: Game[] };
	loading: boolean;
	error: Error | null;
	retry: () => void;
}

/** Loads the starter list only if `id` is a starter id. */
function useStarterGame(
	id: string,
): Pick<GameLookup, "game" | "relatives" | "loading"> {
	const account = useLibrary((library) => library.account);
	const games = useLibrary((library) => library.games);
	const { data: catalog, isPending } = useStarterCatalog(isStarterId(id));
	const details = useMemo(
		() => catalog?.findStarterGameDetails(id, { account, games }),
		[catalog, id, account, games],
	);
	return { ...details, loading: isStarterId(id) && isPending };
}

/**
 * A game from the device where it is known there, and otherwise from the server or the starter list.
 * With `needsRelatives` false, a known game causes no request.
 */
export function useGame(
	id: string,
	{ needsRelatives = true } = {},
): GameLookup {
	const known = useLibrary((library) => findCurrentGame(library, id));
	const starter = useStarterGame(id);
	const shelf = useLoadState("shelf");
	const { data, error, isLoading, refetch } = useQuery({
		queryKey: ["game", id],
		queryFn({ signal }) {
			if (!id || !idShape.safeParse(id).success) throw notFound("Game");
			return api.call(catalogRoutes.getGame, { params: { id } }, { signal });
		},
		select: ({ baseGames, expansions, ...game }) => ({
			game,
			relatives: { baseGames, expansions },
		}),
		// A manual game has no expansions, and may not have reached the server yet.
		enabled: known
			? needsRelatives && !known.isManual
			: shelf.ready || Boolean(shelf.error),
	});
	return {
		game: known ?? data?.game ?? starter.game,
		relatives: data?.relatives ?? starter.relatives,
		loading: isLoading || starter.loading,
		error: starter.loading ? null : error,
		retry: () => void refetch(),
	};
}
