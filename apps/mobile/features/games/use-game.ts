import { useQuery } from "@tanstack/react-query";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { id as idShape } from "@lidlift/core/field-schemas";
import { findCurrentGame } from "@lidlift/core/games/redirects";
import type { Game } from "@lidlift/core/games/schemas";
import { notFound } from "@lidlift/core/http/api-error";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { useLoadState } from "@/lib/library/use-load-state";

export interface GameLookup {
	game?: Game;
	/** As the catalog lists them, once it has answered. */
	relatives?: { baseGames: Game[]; expansions: Game[] };
	loading: boolean;
	error: Error | null;
	retry: () => void;
}

/** A game from the device where it is known there, and otherwise from the server. */
export function useGame(id: string): GameLookup {
	const known = useLibrary((library) => findCurrentGame(library, id));
	const shelf = useLoadState("shelf");
	const { data, error, isLoading, refetch } = useQuery({
		queryKey: ["game", id],
		queryFn({ signal }) {
			if (!idShape.safeParse(id).success) throw notFound("Game");
			return api.call(catalogRoutes.getGame, { params: { id } }, { signal });
		},
		select: ({ baseGames, expansions, ...game }) => ({
			game,
			relatives: { baseGames, expansions },
		}),
		// A manual game has no expansions, and may not have reached the server yet.
		enabled: known ? !known.isManual : shelf.ready || Boolean(shelf.error),
	});
	return {
		game: known ?? data?.game,
		relatives: data?.relatives,
		loading: isLoading,
		error,
		retry: () => void refetch(),
	};
}
