import { createLastCopyError } from "@lidlift/core/edits/errors";
import type { Edit } from "../edits/apply-once";
import { visiblePlays } from "../visibility/repository";
import { removeSelfFromPlay } from "./leave-play";
import { setPlayDeleted } from "./service";

/** Removes `playId` from the viewer's history. Throws 409 unless `keptPlayId` remains in it. */
export async function removeDuplicatePlay(
	edit: Edit,
	playId: string,
	keptPlayId: string,
): Promise<void> {
	const { db, viewer } = edit;
	// Locking both rows in id order serializes two loggers who each keep the other's copy.
	const plays = await db.models.Play.findAll({
		attributes: ["id", "createdBy"],
		where: { id: [playId, keptPlayId] },
		order: ["id"],
		transaction: db.transaction,
		lock: true,
	});
	const [keptPlay] = await db.query(
		visiblePlays("AND p.id = $keptPlayId AND p.id <> $playId"),
		{ viewerId: viewer.id, playId, keptPlayId },
	);
	if (!keptPlay) throw createLastCopyError();

	const isOwnPlay = plays.some(
		({ id, createdBy }) => id === playId && createdBy === viewer.id,
	);
	if (isOwnPlay) await setPlayDeleted(edit, playId, true);
	else await removeSelfFromPlay(edit, playId);
}
