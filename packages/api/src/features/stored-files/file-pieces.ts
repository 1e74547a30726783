import { createReadStream } from "node:fs";
import type { Transaction } from "sequelize";
import { notFound } from "@lidlift/core/http/api-error";
import { MEGABYTE } from "@lidlift/core/limits";
import type { PieceTable } from "@lidlift/db/models/file-pieces";

export async function writePieces(
	table: PieceTable,
	fileId: string,
	path: string,
	transaction?: Transaction,
): Promise<void> {
	let position = 0;
	for await (const bytes of createReadStream(path, { highWaterMark: MEGABYTE }))
		await table.create(
			{ fileId, position: position++, bytes },
			{ transaction, returning: false },
		);
}

/** Throws if the file is deleted meanwhile, so that a part of it never passes for the whole. */
export async function* readPieces(
	table: PieceTable,
	fileId: string,
): AsyncGenerator<Buffer> {
	const pieceCount = await table.count({ where: { fileId } });
	for (let position = 0; position < pieceCount; position++) {
		const piece = await table.findOne({
			where: { fileId, position },
			rejectOnEmpty: notFound("File"),
		});
		yield piece.bytes;
	}
}
