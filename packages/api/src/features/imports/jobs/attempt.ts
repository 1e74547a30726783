import { chunk } from "es-toolkit";
import { ApiError } from "@lidlift/core/http/api-error";
import type { ImportBatch } from "@lidlift/core/imports/batch";
import type { ImportStep } from "@lidlift/core/imports/job-schemas";
import { PeopleResolver } from "@lidlift/core/imports/people";
import type { Database } from "@lidlift/db/database";
import type { ImportJobRow } from "@lidlift/db/models/import-models";
import type { Context } from "../../../context";
import { lockProfile } from "../../profile/lock-profile";
import { AttemptMemory, CHUNK_SIZE, type ChunkScope } from "../chunk-scope";
import { importItems } from "../items/import-items";
import { importPlays } from "../plays/import-plays";
import { BatchPreparer } from "../prepare/prepare-batch";
import { importRecords } from "../records/import-records";
import type { Summary } from "../summary";

/**
 * One run of a job. After a crash or a Retry the next run starts from the top, and nothing doubles.
 * Each write checks that the job is still this run's, and has not been undone or taken over.
 */
export class Attempt {
	readonly jobId: string;
	readonly profileId: string;
	private readonly memory = new AttemptMemory();
	private readonly preparer: BatchPreparer;
	private readonly steps = new Map<ImportStep["name"], ImportStep>();

	constructor(
		readonly context: Context,
		private readonly job: ImportJobRow,
		readonly signal: AbortSignal,
	) {
		this.jobId = job.id;
		this.profileId = job.profileId;
		this.preparer = new BatchPreparer(this.summary, {
			people: new PeopleResolver(job.mapping ?? {}),
		});
	}

	get summary(): Summary {
		return this.memory.summary;
	}

	async loadEarlierJobs(): Promise<void> {
		const jobs = await this.context.db.models.ImportJob.findAll({
			attributes: ["id", "counts"],
			where: { profileId: this.profileId, source: this.job.source },
		});
		for (const { id, counts } of jobs)
			if (id !== this.jobId)
				this.memory.earlierJobs.set(id, {
					createdPlayCount: counts.plays,
					unchangedPlayCount: 0,
				});
	}

	private async write(
		db: Database,
		values: Partial<ImportJobRow>,
	): Promise<boolean> {
		const [count] = await db.models.ImportJob.update(values, {
			where: { id: this.jobId, attempt: this.job.attempt, state: "running" },
			transaction: db.transaction,
		});
		return count > 0;
	}

	private async carryOn(db: Database, step?: ImportStep): Promise<void> {
		this.signal.throwIfAborted();
		if (step) this.steps.set(step.name, step);
		if (!(await this.write(db, { steps: [...this.steps.values()] })))
			throw new ApiError(409, "stopped", "This import was stopped");
	}

	/** Shows a step as the one in progress. Throws once the import has been stopped. */
	report(
		name: ImportStep["name"],
		progress: Partial<ImportStep> = {},
	): Promise<void> {
		return this.carryOn(this.context.db, {
			name,
			done: 0,
			total: null,
			note: null,
			...progress,
		});
	}

	/** Saves one chunk, and shows the step that it completes, in one transaction. */
	saveChunk(
		work: (scope: ChunkScope) => Promise<void>,
		step?: ImportStep,
	): Promise<void> {
		const { counts } = this.job;
		return this.context.db.inTransaction(async (db) => {
			const viewer = await lockProfile(db, this.profileId);
			await this.carryOn(db, step);
			await work({ ...this.memory, db, viewer, jobId: this.jobId, counts });
			await this.write(db, { counts });
		});
	}

	async save(batch: ImportBatch): Promise<void> {
		const { items, records, plays } = this.preparer.prepareBatch(batch);
		for (const rows of chunk(items, CHUNK_SIZE))
			await this.saveChunk((scope) => importItems(scope, rows));
		for (const rows of chunk(records, CHUNK_SIZE))
			await this.saveChunk((scope) => importRecords(scope, rows));
		for (const rows of chunk(plays, CHUNK_SIZE))
			await this.saveChunk((scope) => importPlays(scope, rows));
	}

	async finishPreview(uploadId: string): Promise<void> {
		await this.write(this.context.db, { state: "done", uploadId });
	}

	async finish(): Promise<void> {
		const { db } = this.context;
		const isDone = await this.write(db, {
			state: "done",
			...this.summary.parts(),
		});
		if (isDone && this.job.uploadId)
			await db.models.ImportUpload.destroy({
				where: { id: this.job.uploadId },
			});
	}

	async fail({
		code,
		message,
	}: Pick<ApiError, "code" | "message">): Promise<void> {
		await this.write(this.context.db, {
			state: "failed",
			code,
			message,
			...this.summary.parts(),
		});
	}
}
