import { sumBy } from "es-toolkit";
import { Op, type WhereOptions } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import { MEGABYTE } from "@lidlift/core/limits";
import type { Database } from "@lidlift/db/database";
import type { ImportUploadRow } from "@lidlift/db/models/import-models";
import type { UploadedFile } from "../../../http/read-body";
import { withTempFile } from "../../../temp-files";
import { readPieces, writePieces } from "../../stored-files/file-pieces";
import { cleanName } from "../prepare/clean-text";

// Uploads are outside the storage quota, so that a full account can still import its plays.
const MAX_IDLE_UPLOAD_COUNT = 5;
const MAX_IDLE_SIZE_MB = 500;
const RETENTION_MS = 24 * 60 * 60_000;

/** The uploads that no queued or running job reads, newest first. */
function findIdleUploads(
	db: Database,
	where: WhereOptions<ImportUploadRow>,
): Promise<ImportUploadRow[]> {
	const isIdle = { "$job.state$": { [Op.or]: [null, "done", "failed"] } };
	return db.models.ImportUpload.findAll({
		where: { [Op.and]: [where, isIdle] },
		include: { association: "job", attributes: [] },
		order: [["createdAt", "DESC"]],
	});
}

/** A preview job is listed only until its upload is imported or deleted. */
export async function deletePreviewJobs(
	db: Database,
	uploadIds: string[],
): Promise<void> {
	await db.models.ImportJob.destroy({
		where: { uploadId: uploadIds, isPreview: true },
		transaction: db.transaction,
	});
}

async function deleteUploads(
	db: Database,
	uploads: ImportUploadRow[],
): Promise<void> {
	const ids = uploads.map(({ id }) => id);
	if (ids.length === 0) return;
	await deletePreviewJobs(db, ids);
	await db.models.ImportUpload.destroy({ where: { id: ids } });
}

/** The file lives in PostgreSQL, so that any server process can finish its import. */
export async function storeUpload(
	db: Database,
	file: Pick<UploadedFile, "path" | "originalname" | "size">,
	{ profileId, source }: Pick<ImportUploadRow, "profileId" | "source">,
): Promise<ImportUploadRow> {
	const idleUploads = await findIdleUploads(db, { profileId });
	const excessUploads = idleUploads.filter(
		(_, index) =>
			index >= MAX_IDLE_UPLOAD_COUNT ||
			sumBy(idleUploads.slice(0, index + 1), ({ sizeMb }) => sizeMb) >
				MAX_IDLE_SIZE_MB,
	);
	await deleteUploads(db, excessUploads);
	// No transaction, which would hold a connection for the whole file. Nobody knows the id until the last piece is stored.
	const upload = await db.models.ImportUpload.create({
		profileId,
		source,
		name: cleanName(file.originalname) ?? "File",
		sizeMb: Math.ceil(file.size / MEGABYTE),
	});
	try {
		await writePieces(db.models.ImportUploadPiece, upload.id, file.path);
		return upload;
	} catch (error) {
		await upload.destroy();
		throw error;
	}
}

export function createUploadGoneError(): ApiError {
	return new ApiError(
		404,
		"not_found",
		"That file is no longer here. Choose it again.",
	);
}

export async function requireUpload(
	db: Database,
	profileId: string,
	id: string,
): Promise<ImportUploadRow> {
	const { transaction } = db;
	const upload = await db.models.ImportUpload.findOne({
		where: { id, profileId },
		transaction,
		lock: !!transaction,
	});
	if (!upload) throw createUploadGoneError();
	return upload;
}

/** Copies an upload to a temporary file for the duration of `useFile`. */
export function withUpload<T>(
	db: Database,
	id: string,
	useFile: (path: string) => Promise<T>,
): Promise<T> {
	return withTempFile(readPieces(db.models.ImportUploadPiece, id), useFile);
}

/** Deletes the files that were never imported, and those of imports that failed and were not retried. */
export async function deleteStaleUploads(db: Database): Promise<void> {
	const createdAt = { [Op.lt]: new Date(Date.now() - RETENTION_MS) };
	await deleteUploads(db, await findIdleUploads(db, { createdAt }));
}
