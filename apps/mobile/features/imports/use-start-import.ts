import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { RouteInput } from "@lidlift/core/http/define-route";
import type { ImportJob } from "@lidlift/core/imports/job-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";
import { cacheJob } from "./import-queries";

type StartRequest = RouteInput<typeof importRoutes.startImport>["body"];

export function useStartImport(): UseMutationResult<
	ImportJob,
	Error,
	StartRequest
> {
	const pull = usePull();
	return useMutation({
		async mutationFn(body: StartRequest) {
			// Flush the edit queue first, so that the import can match the games and plays in it.
			await pull();
			// The server parses the file before it responds, which can exceed the default timeout.
			return api.call(importRoutes.startImport, { body }, { timeout: 0 });
		},
		onSuccess: cacheJob,
	});
}
