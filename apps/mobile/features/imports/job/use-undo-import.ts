import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { importRoutes } from "@lidlift/core/imports/routes";
import { showToast } from "@lidlift/ui/lib/toast";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";
import { invalidateImportList } from "../import-queries";

export type UndoMutation = UseMutationResult<void, Error, void>;

export function useUndoImport(id: string): UndoMutation {
	const pull = usePull();
	return useMutation({
		async mutationFn() {
			// Undo keeps edited records, so queued edits must reach the server first.
			await pull();
			await api.call(
				importRoutes.undoImport,
				{ params: { id } },
				{ timeout: 0 },
			);
			await Promise.all([pull(), invalidateImportList()]);
			showToast("Import undone");
		},
	});
}
