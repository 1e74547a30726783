import { uniqBy } from "es-toolkit";
import { newlyTagged } from "@lidlift/core/plays/play-records";
import type { Play } from "@lidlift/core/plays/schemas";
import {
	insertPlays,
	updatePlays,
	type StoredPlay,
} from "../../plays/repository";
import type { ChunkScope } from "../chunk-scope";
import { isCorrectable } from "../corrections/correct-play";
import { findCorrectedPlays } from "../corrections/find-corrected-plays";
import {
	offerPlayCorrections,
	type MatchedPlay,
} from "../corrections/offer-corrections";
import type { CleanPlay } from "../prepare/clean-play";
import { isContentKey } from "../prepare/prepare-batch";
import {
	ALREADY_IN_HISTORY,
	CORRECTED_PLAY,
	DELETED_PLAY,
	EDITED_PLAY,
} from "../skip-reasons";
import { fillPlay } from "./fill-play";
import { findTwins } from "./find-twins";
import { receivePlays } from "./receive-plays";
import {
	readCreatingJobIds,
	readKeyedPlays,
	saveKeyedPlays,
	saveUndoSnapshots,
	type KeyedPlay,
} from "./repository";
import {
	loadPlayerAligner,
	resolveImportedGuests,
} from "./resolve-imported-guests";

interface ExistingPlay extends MatchedPlay {
	/** An earlier import has a key of the source's play. */
	isReimport: boolean;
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
	const keyed = await readKeyedPlays(scope, keys);
	const playIds = [...keyed.values()].map(({ playId }) => playId);
	for (const playId of playIds) scope.claimedPlayIds.add(playId);
	for (const jobId of (await readCreatingJobIds(scope, playIds)).values()) {
		const job = scope.earlierJobs.get(jobId ?? "");
		if (job) job.unchangedPlayCount += 1;
	}
}

/** Fills the blanks of plays that the user already has, and offers corrections for their other differences. */
async function updateExistingPlays(
	scope: ChunkScope,
	existingPlays: ExistingPlay[],
): Promise<void> {
	if (existingPlays.length === 0) return;
	const alignPlayers = await loadPlayerAligner(scope);
	const originals: StoredPlay[] = [];
	const filledPlays: StoredPlay[] = [];
	const matches: MatchedPlay[] = [];
	for (const existing of uniqBy(existingPlays, ({ stored }) => stored.id)) {
		const { stored, sourceKey, isReimport } = existing;
		const source = alignPlayers(existing.source, stored);
		// A match by similarity changes nothing until the user confirms it.
		const filled = sourceKey
			? undefined
			: fillPlay(stored, omitNotesIfTagged(scope, stored, source), {
					isReimport,
				});
		matches.push({ stored: filled ?? stored, source, sourceKey });
		if (!filled) continue;
		originals.push(stored);
		filledPlays.push(filled);
	}
	if (filledPlays.length > 0)
		scope.summary.remark(
			"Missing details were filled in on plays that you already had.",
		);
	await updatePlays(scope.db, await resolveImportedGuests(scope, filledPlays));
	await saveUndoSnapshots(scope, originals);
	await offerPlayCorrections(scope, matches);
}

/** Adds one chunk's new plays, and updates those that the user already has. */
export async function importPlays(
	scope: ChunkScope,
	plays: CleanPlay[],
): Promise<void> {
	const arrivals = await receivePlays(scope, plays);
	const unknown = arrivals.filter(({ held }) => !held);
	const { twins, sameDayPlays } = await findTwins(
		scope,
		unknown.map(({ play, newKeys }) => ({ play, keys: newKeys })),
	);
	const correctedPlays = await findCorrectedPlays(
		scope,
		unknown
			.filter(
				({ play, newKeys }) => !twins.has(play) && newKeys.some(isContentKey),
			)
			.map(({ play }) => play),
		sameDayPlays,
	);

	const newPlays: Play[] = [];
	const existingPlays: ExistingPlay[] = [];
	const keyed: KeyedPlay[] = [];
	for (const { source, play, newKeys, held } of arrivals) {
		const corrected = correctedPlays.get(play);
		const stored = held ?? twins.get(play) ?? corrected;
		// A corrected row's key stays free, because the row may yet be added as a separate play.
		if (!corrected)
			keyed.push(
				...newKeys.map((key) => ({
					key,
					playId: (stored ?? play).id,
					made: !stored,
				})),
			);
		if (!stored) {
			newPlays.push(play);
			scope.counts.plays += 1;
		} else if (stored.deleted) {
			scope.summary.skip(DELETED_PLAY, source.game.name);
		} else if (corrected && !isCorrectable(corrected)) {
			scope.summary.skip(EDITED_PLAY, source.game.name);
		} else {
			scope.summary.skip(
				corrected ? CORRECTED_PLAY : ALREADY_IN_HISTORY,
				source.game.name,
			);
			existingPlays.push({
				stored,
				source: play,
				sourceKey: corrected && newKeys[0],
				isReimport: held !== undefined,
			});
		}
	}
	await insertPlays(scope.db, await resolveImportedGuests(scope, newPlays));
	await saveKeyedPlays(scope, keyed);
	await updateExistingPlays(scope, existingPlays);
}
