import { Refusal } from "@lidlift/core/refusal";
import { scanRoutes } from "@lidlift/core/routes/scans";
import type { Game } from "@lidlift/core/shapes/game";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";

interface BarcodeGame {
	/** Null for a code that nobody has linked. */
	game: Game | null | undefined;
	error: Error | null;
	retry: () => void;
	link: (game: Game) => Promise<void>;
}

export function useBarcodeGame(code: string): BarcodeGame {
	const queryClient = useQueryClient();
	const pull = usePull();
	const queryKey = ["barcode", code];
	const params = { code };
	const { data, error, refetch } = useQuery({
		queryKey,
		queryFn: () =>
			api.call(scanRoutes.findBarcode, { params }).catch((error: unknown) => {
				if (error instanceof Refusal && error.status === 404) return null;
				throw error;
			}),
	});
	return {
		game: data,
		error,
		retry: () => void refetch(),
		async link({ id, isManual }) {
			// A game entered a moment ago is still in the queue.
			if (isManual) await pull();
			const body = { gameId: id };
			const linked = await api.call(scanRoutes.linkBarcode, { params, body });
			queryClient.setQueryData(queryKey, linked);
		},
	};
}
