import type { Job } from "../../jobs/define-job";
import { deleteStaleUploads } from "./files/uploads";
import { linkByExternalId } from "./games/link-by-external-id";
import { giveUpImport, runImport } from "./jobs/run-import";

type ImportWork = Job<{ id: string }>;

const giveUpJob: ImportWork = {
	name: "import-give-up",
	run: ({ db }, { id }) => giveUpImport(db, id),
};

const queue = {
	retryLimit: 5,
	retryDelay: 1,
	expireInSeconds: 12 * 60 * 60,
	deadLetter: giveUpJob.name,
};

export const fileImportJob: ImportWork = {
	name: "import-file",
	queue,
	concurrency: 2,
	run: runImport,
};

/** These mostly wait for BoardGameGeek, so they have a queue of their own and hold up no file. */
export const bggImportJob: ImportWork = {
	name: "import-bgg",
	queue,
	concurrency: 8,
	run: runImport,
};

const tidyJob: Job<object> = {
	name: "import-tidy",
	schedule: "17 * * * *",
	run: ({ db }) => deleteStaleUploads(db),
};

const linkJob: Job<object> = {
	name: "import-link",
	queue: { policy: "stately", retryLimit: 0, deleteAfterSeconds: 3_600 },
	schedule: "* * * * *",
	run: ({ db }) => linkByExternalId(db),
};

export const importJobs: Job<never>[] = [
	giveUpJob,
	fileImportJob,
	bggImportJob,
	tidyJob,
	linkJob,
];
