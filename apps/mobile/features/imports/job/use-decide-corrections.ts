import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { CorrectionDecision } from "@lidlift/core/imports/correction-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";
import { showErrorToast } from "@/lib/toast-failure";
import {
	cacheJob,
	invalidateCorrections,
	invalidateImportList,
} from "../import-queries";

export function useDecideCorrections(
	jobId: string,
): UseMutationResult<void, Error, CorrectionDecision> {
	const pull = usePull();
	return useMutation({
		async mutationFn(body: CorrectionDecision) {
			// A correction skips an edited record, so queued edits must reach the server first.
			await pull();
			cacheJob(
				await api.call(
					importRoutes.decideCorrections,
					{ params: { id: jobId }, body },
					{ timeout: 0 },
				),
			);
			await Promise.all([
				invalidateCorrections(jobId),
				invalidateImportList(),
				pull(),
			]);
		},
		onError: (error) => showErrorToast(error),
	});
}
