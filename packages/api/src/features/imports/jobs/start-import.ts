import { ApiError, invalid } from "@lidlift/core/http/api-error";
import type { CheckedInput } from "@lidlift/core/http/define-route";
import type { ImportJob } from "@lidlift/core/imports/job-schemas";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import type { importRoutes } from "@lidlift/core/imports/routes";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { ImportJobRow } from "@lidlift/db/models/import-models";
import type { Context } from "../../../context";
import { requireFile, type UploadedFile } from "../../../http/read-body";
import { enqueue } from "../../../jobs/define-job";
import { lockProfile } from "../../profile/lock-profile";
import { previewUpload, receiveUpload } from "../files/preview-upload";
import {
	createUploadGoneError,
	deletePreviewJobs,
	requireUpload,
} from "../files/uploads";
import { bggImportJob, fileImportJob } from "../import-jobs";
import { canRetry, readImport, requireImport } from "./read-imports";
import { UNDER_WAY } from "./run-import";

type Request = CheckedInput<typeof importRoutes.startImport>["body"];

const MAX_ACTIVE_COUNT = 5;

async function queueJob(
	{ boss }: Context,
	db: Database,
	{ id, profileId, uploadId }: ImportJobRow,
): Promise<void> {
	const underWay = await db.models.ImportJob.count({
		where: { profileId, state: UNDER_WAY },
		transaction: db.transaction,
	});
	if (underWay > MAX_ACTIVE_COUNT)
		throw new ApiError(
			429,
			"rate_limited",
			`At most ${MAX_ACTIVE_COUNT} imports can run at once. Wait for one to finish.`,
		);
	await enqueue({ boss, db }, uploadId ? fileImportJob : bggImportJob, {
		id,
	});
}

/** Asking again for an import that is under way answers with that one. */
function createJob(
	context: Context,
	profileId: string,
	{
		mapping,
		...work
	}: Pick<
		ImportJobRow,
		"source" | "name" | "uploadId" | "mapping" | "isPreview"
	>,
): Promise<ImportJob> {
	return context.db.inTransaction(async (db) => {
		const { models, transaction } = db;
		await lockProfile(db, profileId);
		if (work.uploadId) {
			await requireUpload(db, profileId, work.uploadId);
			await deletePreviewJobs(db, [work.uploadId]);
		}
		const where = {
			profileId,
			...work,
			...(!work.uploadId && { state: UNDER_WAY }),
		};
		let job = await models.ImportJob.findOne({ where, transaction });
		if (!job) {
			job = await models.ImportJob.create(
				{ profileId, mapping, ...work },
				{ transaction },
			);
			await queueJob(context, db, job);
		}
		return readImport(db, profileId, job.id);
	});
}

/** Validates the request's file, storing it unless the request refers to an earlier upload. */
async function resolveUpload(
	context: Context,
	viewer: Profile,
	{ uploadId, mapping = {} }: Request,
	file: UploadedFile | undefined,
): Promise<
	Pick<ImportPreview, "uploadId" | "name" | "source" | "sheet" | "problem">
> {
	if (file || !uploadId)
		return receiveUpload(context, viewer, requireFile(file), mapping);
	const { name, source } = await requireUpload(context.db, viewer.id, uploadId);
	// Our own export raises no question, and an archive can take minutes to parse.
	if (source === "lidlift")
		return { uploadId, name, source, sheet: null, problem: null };
	return previewUpload(context, viewer, uploadId, mapping);
}

/** A refresh keeps the importer and the merges that were chosen for `username`. */
async function findLastMapping(
	db: Database,
	profileId: string,
	username: string,
): Promise<ImportJobRow["mapping"]> {
	const job = await db.models.ImportJob.findOne({
		attributes: ["mapping"],
		where: { profileId, source: "bgg", name: username, isPreview: false },
		order: [["createdAt", "DESC"]],
	});
	return job?.mapping ?? null;
}

export async function startImport(
	context: Context,
	viewer: Profile,
	request: Request,
	file: UploadedFile | undefined,
): Promise<ImportJob> {
	if (!file && (request.source === "bgg" || request.username)) {
		if (!request.username) throw invalid("Enter your BoardGameGeek username");
		return createJob(context, viewer.id, {
			source: "bgg",
			name: request.username,
			uploadId: null,
			mapping:
				request.mapping ??
				(await findLastMapping(context.db, viewer.id, request.username)),
			isPreview: request.isPreview ?? false,
		});
	}
	const { uploadId, name, source, sheet, problem } = await resolveUpload(
		context,
		viewer,
		request,
		file,
	);
	if (problem) throw new ApiError(400, problem.code, problem.message);
	return createJob(context, viewer.id, {
		source,
		name,
		uploadId,
		mapping: sheet?.mapping ?? request.mapping ?? null,
		isPreview: false,
	});
}

export function retryImport(
	context: Context,
	profileId: string,
	id: string,
): Promise<ImportJob> {
	return context.db.inTransaction(async (db) => {
		await lockProfile(db, profileId);
		const job = await requireImport(db, profileId, id);
		if (job.state === "failed") {
			if (!canRetry(job)) throw createUploadGoneError();
			await job.update(
				{
					state: "queued",
					code: null,
					message: null,
					steps: [],
					skipped: 0,
					skips: [],
					remarks: [],
				},
				{ transaction: db.transaction },
			);
			await queueJob(context, db, job);
		}
		return readImport(db, profileId, id);
	});
}
