import { randomUUID } from "node:crypto";
import { PHOTO_SIDE } from "@lidlift/core/photos/routes";
import type { Database } from "@lidlift/db/database";
import { revisePlay } from "../plays/repository";
import { decodePhoto } from "./decode-photo";

/** Gives a play this picture, upright, reduced and without its location. The caller has checked the right to. */
export async function storePhoto(
	database: Database,
	playId: string,
	source: Buffer | string,
): Promise<void> {
	const pixels = await decodePhoto(source, PHOTO_SIDE);
	const jpeg = await pixels.jpeg({ quality: 82 }).toBuffer();
	await database.inTransaction(async (db) => {
		await db.models.PlayPhoto.upsert(
			{ playId, jpeg },
			{ transaction: db.transaction, returning: false },
		);
		await revisePlay(db, playId, { photoId: randomUUID() });
	});
}
