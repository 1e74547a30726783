import { setTimeout } from "node:timers/promises";
import { isUnderWay, type ImportJob } from "@lidlift/core/imports/job-schemas";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import type { ApiClient } from "@lidlift/sync/api-client";

const POLL_MS = 25;

/** Polls until the job has ended, or until it is as wanted. */
export async function followImport(
	person: ApiClient,
	{ id }: { id: string },
	isWanted: (job: ImportJob) => boolean = () => false,
): Promise<ImportJob> {
	for (;;) {
		const job = await person.call(importRoutes.getImport, { params: { id } });
		if (!isUnderWay(job) || isWanted(job)) return job;
		await setTimeout(POLL_MS);
	}
}

export function startFileImport(
	person: ApiClient,
	content: string | Uint8Array,
	mapping?: MappingChoices,
): Promise<ImportJob> {
	const file = new File([Buffer.from(content)], "import.csv");
	return person.call(importRoutes.startImport, { body: { mapping }, file });
}

export async function importFile(
	person: ApiClient,
	content: string | Uint8Array,
	mapping?: MappingChoices,
): Promise<ImportJob> {
	return followImport(person, await startFileImport(person, content, mapping));
}

export function undoImport(
	person: ApiClient,
	{ id }: { id: string },
): Promise<void> {
	return person.call(importRoutes.undoImport, { params: { id } });
}
