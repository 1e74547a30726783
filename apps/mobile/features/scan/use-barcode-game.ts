import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Game } from "@lidlift/core/games/schemas";
import { isNotFound } from "@lidlift/core/http/api-error";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { usePull } from "@/lib/library/use-pull";

interface BarcodeGame {
	/** Null if the code has no link; undefined while loading or after an error. */
	game: Game | null | undefined;
	error: Error | null;
	retry: () => void;
	linkGame: (game: Game) => Promise<void>;
}

async function fetchGame(code: string): Promise<Game | null> {
	try {
		return await api.call(scanRoutes.findBarcode, { params: { code } });
	} catch (error) {
		if (isNotFound(error)) return null;
		throw error;
	}
}

export function useBarcodeGame(code: string): BarcodeGame {
	const queryClient = useQueryClient();
	const cachedGames = useLibrary((library) => library.games);
	const pull = usePull();
	const queryKey = ["barcode", code];
	const { data, error, refetch } = useQuery({
		queryKey,
		queryFn: () => fetchGame(code),
	});
	// In a shop with no signal, the cache can still tell whether the game is owned.
	const cachedGame =
		error &&
		[...cachedGames.values()].find((game) => game.barcodes.includes(code));
	return {
		game: data === undefined && cachedGame ? cachedGame : data,
		error,
		retry: () => void refetch(),
		async linkGame({ id, isManual }) {
			// A new manual game may still be in the edit queue, which a pull drains first.
			if (isManual) await pull();
			const linkedGame = await api.call(scanRoutes.linkBarcode, {
				params: { code },
				body: { gameId: id },
			});
			queryClient.setQueryData(queryKey, linkedGame);
		},
	};
}
