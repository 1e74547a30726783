import type { ImportBatch } from "@lidlift/core/imports/batch";
import type { ImportStep } from "@lidlift/core/imports/job-schemas";
import type { Context } from "../../context";

/**
 * One attempt at an import, as its reader sees it. After a crash or a Retry the reader starts
 * from the top, and nothing doubles. A ApiError that it throws fails the job with that message.
 */
export interface ImportRun {
	context: Context;
	profileId: string;
	signal: AbortSignal;
	/** Shows a step as the one in progress. Throws once the import has been stopped. */
	report(
		step: ImportStep["name"],
		progress?: Partial<Omit<ImportStep, "name">>,
	): Promise<void>;
	save(batch: ImportBatch): Promise<void>;
}
