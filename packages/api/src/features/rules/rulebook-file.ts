import { createReadStream } from "node:fs";
import { notFound } from "@lidlift/core/http/api-error";
import { MEGABYTE } from "@lidlift/core/limits";
import type { Database } from "@lidlift/db/database";

export async function storeRulebookFile(
	{ models, transaction }: Database,
	rulebookId: string,
	path: string,
): Promise<void> {
	let position = 0;
	for await (const bytes of createReadStream(path, {
		highWaterMark: MEGABYTE,
	})) {
		await models.RulebookPiece.create(
			{ rulebookId, position: position++, bytes },
			{ transaction, returning: false },
		);
	}
}

export async function* readRulebookFile(
	{ models }: Database,
	rulebookId: string,
): AsyncGenerator<Buffer> {
	const pieces = await models.RulebookPiece.count({ where: { rulebookId } });
	for (let position = 0; position < pieces; position++) {
		const piece = await models.RulebookPiece.findOne({
			where: { rulebookId, position },
			rejectOnEmpty: notFound("Rulebook"),
		});
		yield piece.bytes;
	}
}
