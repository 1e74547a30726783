import { createReadStream } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import type { ImportUploadRow } from "@lidlift/db/models/import-models";
import type { UploadedFile } from "../../../http/read-body";
import { cleanName } from "../prepare/clean-text";

const PIECE_BYTES = 1024 * 1024;
const MOST_IDLE_UPLOADS = 5;

const IS_IDLE = `NOT EXISTS (
	SELECT FROM import_jobs WHERE upload_id = import_uploads.id AND state IN ('queued', 'running')
)`;

/** The file lives in PostgreSQL, so that any server process can finish its import. */
export async function storeUpload(
	db: Database,
	{ path, originalname }: UploadedFile,
	upload: Pick<ImportUploadRow, "profileId" | "source">,
): Promise<ImportUploadRow> {
	await db.query(
		`DELETE FROM import_uploads WHERE id IN (
			SELECT id FROM import_uploads WHERE profile_id = $profileId AND ${IS_IDLE}
			ORDER BY created_at DESC OFFSET ${MOST_IDLE_UPLOADS}
		)`,
		{ profileId: upload.profileId },
	);
	return db.inTransaction(async ({ models, transaction, query }) => {
		const name = cleanName(originalname) ?? "File";
		const stored = await models.ImportUpload.create(
			{ ...upload, name },
			{ transaction },
		);
		let position = 0;
		for await (const bytes of createReadStream(path, {
			highWaterMark: PIECE_BYTES,
		}))
			await query(
				"INSERT INTO import_upload_pieces VALUES ($id, $position, $bytes)",
				{
					id: stored.id,
					position: position++,
					bytes,
				},
			);
		return stored;
	});
}

export function uploadGone(): ApiError {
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
	if (!upload) throw uploadGone();
	return upload;
}

async function* piecesOf(db: Database, id: string): AsyncGenerator<Buffer> {
	for (let position = 0; ; position++) {
		const [piece] = await db.query<{ bytes: Buffer }>(
			"SELECT bytes FROM import_upload_pieces WHERE upload_id = $id AND position = $position",
			{ id, position },
		);
		if (!piece) return;
		yield piece.bytes;
	}
}

/** Lends an upload out as a temporary file. */
export async function withUpload<T>(
	db: Database,
	id: string,
	work: (path: string) => Promise<T>,
): Promise<T> {
	const folder = await mkdtemp(join(tmpdir(), "lidlift-import-"));
	try {
		const path = join(folder, "upload");
		await writeFile(path, piecesOf(db, id));
		return await work(path);
	} finally {
		await rm(folder, { recursive: true, force: true });
	}
}

/** Files that were never imported, and those of imports that failed and were not retried. */
export async function dropStaleUploads(db: Database): Promise<void> {
	await db.query(
		`DELETE FROM import_uploads WHERE created_at < now() - interval '1 day' AND ${IS_IDLE}`,
	);
}
