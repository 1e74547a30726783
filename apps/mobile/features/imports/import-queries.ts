import {
	keepPreviousData,
	useInfiniteQuery,
	useQuery,
	type UseInfiniteQueryResult,
	type UseQueryResult,
} from "@tanstack/react-query";
import { isNotFound } from "@lidlift/core/http/api-error";
import type { RouteResponse } from "@lidlift/core/http/define-route";
import type { Correction } from "@lidlift/core/imports/correction-schemas";
import { isUnderWay, type ImportJob } from "@lidlift/core/imports/job-schemas";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";

const JOB_POLL_INTERVAL_MS = 500;
const LIST_POLL_INTERVAL_MS = 2_000;

const LIST_KEY = ["imports", "list"];
const getJobKey = (id: string): unknown[] => ["imports", "job", id];
const getCorrectionsKey = (jobId: string): unknown[] => [
	"imports",
	"corrections",
	jobId,
];
const getPreviewKey = (
	uploadId: string,
	choices: MappingChoices,
): unknown[] => ["imports", "preview", uploadId, choices];

export function useImportList(): UseQueryResult<
	RouteResponse<typeof importRoutes.listImports>
> {
	return useQuery({
		queryKey: LIST_KEY,
		queryFn: () => api.call(importRoutes.listImports, {}),
		refetchInterval: ({ state }) =>
			state.data?.imports.some(isUnderWay) ? LIST_POLL_INTERVAL_MS : false,
	});
}

export function useImportJob(
	id: string,
	{ enabled }: { enabled: boolean },
): UseQueryResult<ImportJob> {
	return useQuery({
		queryKey: getJobKey(id),
		enabled,
		queryFn: () => api.call(importRoutes.getImport, { params: { id } }),
		refetchInterval: ({ state }) =>
			state.data && isUnderWay(state.data) && !isNotFound(state.error)
				? JOB_POLL_INTERVAL_MS
				: false,
	});
}

export function useImportPreview(
	uploadId: string,
	choices: MappingChoices,
): UseQueryResult<ImportPreview> {
	return useQuery({
		queryKey: getPreviewKey(uploadId, choices),
		queryFn: ({ signal }) =>
			api.call(
				importRoutes.previewImport,
				{ params: { id: uploadId }, body: { mapping: choices } },
				{ signal, timeout: 0 },
			),
		// An upload is immutable, so its preview depends only on the key.
		staleTime: Infinity,
		placeholderData: keepPreviousData,
	});
}

export function cacheDefaultPreview(preview: ImportPreview): void {
	queryClient.setQueryData(getPreviewKey(preview.uploadId, {}), preview);
}

export function cacheJob(job: ImportJob): void {
	queryClient.setQueryData(getJobKey(job.id), job);
}

export function invalidateImportList(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

export function useCorrections(
	jobId: string,
): UseInfiniteQueryResult<Correction[]> {
	return useInfiniteQuery({
		queryKey: getCorrectionsKey(jobId),
		queryFn: ({ pageParam }) =>
			api.call(importRoutes.listCorrections, {
				params: { id: jobId },
				query: { cursor: pageParam },
			}),
		initialPageParam: undefined as string | undefined,
		getNextPageParam: ({ nextCursor }) => nextCursor,
		select: ({ pages }) => pages.flatMap(({ corrections }) => corrections),
	});
}

export function invalidateCorrections(jobId: string): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: getCorrectionsKey(jobId) });
}
