import { newlyTagged } from "@lidlift/core/plays/play-records";
import type { Play } from "@lidlift/core/plays/schemas";
import { createEditStore } from "../../../edit-store";
import { resolveGuests } from "../../guests/service";
import {
	insertPlays,
	updatePlays,
	type StoredPlay,
} from "../../plays/repository";
import type { ChunkScope } from "../chunk-scope";
import type { CleanPlay } from "../prepare/clean-play";
import { ALREADY_IN_HISTORY, DELETED_PLAY } from "../skip-reasons";
import { fillPlay } from "./fill-play";
import { findTwins } from "./find-twins";
import { receivePlays } from "./receive-plays";
import { readKeyedPlays, saveKeyedPlays, type KeyedPlay } from "./repository";

async function saveUndoSnapshots(
	{ db, jobId, summary }: ChunkScope,
	plays: StoredPlay[],
): Promise<void> {
	if (plays.length === 0) return;
	summary.remark(
		"Missing details were filled in on plays that you already had.",
	);
	await db.models.FilledPlay.bulkCreate(
		plays.map((before) => ({ playId: before.id, jobId, before })),
		{ ignoreDuplicates: true, returning: false, transaction: db.transaction },
	);
}

/** Tagged friends can read a play's notes, and notes from another app were not written for them. */
function omitNotesIfTagged(
	{ summary }: ChunkScope,
	existing: Play,
	imported: Play,
): Play {
	const wouldFillNotes = imported.notes !== null && existing.notes === null;
	if (!wouldFillNotes || newlyTagged(existing).length === 0) return imported;
	summary.remark(
		"Notes were not added to plays in which you tagged friends, because they would see them.",
	);
	return { ...imported, notes: null };
}

/** Sets aside the plays that rows further down already stand for, so that no new row above is taken for one of them. */
export async function claimKeyedPlays(
	scope: ChunkScope,
	keys: string[],
): Promise<void> {
	for (const { playId } of (await readKeyedPlays(scope, keys)).values())
		scope.claimedPlayIds.add(playId);
}

/** Adds one chunk's new plays, and fills blanks in those that the person already has. */
export async function importPlays(
	scope: ChunkScope,
	plays: CleanPlay[],
): Promise<void> {
	const arrivals = await receivePlays(scope, plays);
	const unknown = arrivals.filter(({ held }) => !held);
	const twins = await findTwins(
		scope,
		unknown.map(({ play, newKeys }) => ({ play, keys: newKeys })),
	);

	const newPlays: Play[] = [];
	const filledPlays: StoredPlay[] = [];
	const unfilled = new Map<string, StoredPlay>();
	const keyed: KeyedPlay[] = [];
	for (const { source, play, newKeys, held = twins.get(play) } of arrivals) {
		keyed.push(
			...newKeys.map((key) => ({
				key,
				playId: (held ?? play).id,
				made: !held,
			})),
		);
		if (!held) {
			newPlays.push(play);
			scope.counts.plays += 1;
			continue;
		}
		scope.summary.skip(
			held.deleted ? DELETED_PLAY : ALREADY_IN_HISTORY,
			source.game.name,
		);
		const filled =
			!held.deleted &&
			!unfilled.has(held.id) &&
			fillPlay(held, omitNotesIfTagged(scope, held, play));
		if (!filled) continue;
		filledPlays.push(filled);
		unfilled.set(held.id, held);
	}
	const { db, viewer, jobId } = scope;
	const edit = { store: createEditStore(db), viewer };
	const options = { adoptsId: true, importJobId: jobId };
	await insertPlays(db, await resolveGuests(edit, newPlays, options));
	await updatePlays(db, await resolveGuests(edit, filledPlays, options));
	await saveKeyedPlays(scope, keyed);
	await saveUndoSnapshots(scope, [...unfilled.values()]);
}
