import { newlyTagged } from "@lidlift/core/plays/play-records";
import type { Play } from "@lidlift/core/plays/schemas";
import type { CleanPlay } from "../prepare/clean-play";
import { ALREADY_IN_HISTORY, DELETED_PLAY } from "../skip-reasons";
import type { Turn } from "../turn";
import { fillPlay } from "./fill-play";
import { findTwins } from "./find-twins";
import type { HeldPlay } from "./held-plays";
import { saveKeyedPlays, type KeyedPlay } from "./play-keys";
import { receivePlays } from "./receive-plays";
import { insertPlays, updatePlays } from "./save-plays";

async function keepForUndo(
	{ db, jobId, summary }: Turn,
	plays: HeldPlay[],
): Promise<void> {
	if (plays.length === 0) return;
	summary.remark(
		"Missing details were filled in on plays that you already had.",
	);
	await db.query(
		`INSERT INTO filled_plays (play_id, job_id, before)
		SELECT (play ->> 'id')::uuid, $jobId, play FROM jsonb_array_elements($plays) play ON CONFLICT DO NOTHING`,
		{ jobId, plays: JSON.stringify(plays) },
	);
}

/** Tagged friends can read a play's notes, and notes from another app were not written for them. */
function omitNotesIfTagged(
	{ summary }: Turn,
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

/** Adds one chunk's new plays, and fills blanks in those that the person already has. */
export async function importPlays(
	turn: Turn,
	plays: CleanPlay[],
): Promise<void> {
	const arrivals = await receivePlays(turn, plays);
	const unknown = arrivals.filter(({ held }) => !held);
	const twins = await findTwins(
		turn,
		unknown.map(({ play, newKeys }) => ({ play, keys: newKeys })),
	);

	const newPlays: Play[] = [];
	const filledPlays: Play[] = [];
	const unfilled = new Map<string, HeldPlay>();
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
			turn.counts.plays += 1;
			continue;
		}
		turn.summary.skip(
			held.deleted ? DELETED_PLAY : ALREADY_IN_HISTORY,
			source.game.name,
		);
		const filled =
			!held.deleted &&
			!unfilled.has(held.id) &&
			fillPlay(held, omitNotesIfTagged(turn, held, play));
		if (!filled) continue;
		filledPlays.push(filled);
		unfilled.set(held.id, held);
	}
	await insertPlays(turn.db, newPlays);
	await updatePlays(turn.db, filledPlays);
	await saveKeyedPlays(turn, keyed);
	await keepForUndo(turn, [...unfilled.values()]);
}
