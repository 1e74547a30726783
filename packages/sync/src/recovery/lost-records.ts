import { collections } from "@lidlift/core/collection-registry";
import { listReferencedIds } from "@lidlift/core/collections/references";
import type { Library } from "@lidlift/core/library";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { SET_NAMES, type SetName } from "@lidlift/core/sync/record-sets";
import { EDIT_FORMAT, type Known, type QueuedEdit } from "../queue/queued-edit";
import type { LocalLibrary } from "../reducer/local-library";
import { createOverlay } from "../reducer/overlay";
import { listCachedRecords } from "../snapshot/pages";
import { buildLibrary } from "../snapshot/snapshot";
import type { Rollback } from "../snapshot/snapshot-keeper";
import { planEdits } from "./plan-edits";

/** A record as this device had it before the server was restored from an older backup. */
export interface LostRecord {
	set: SetName;
	data: object;
	/** When the server was first known to have it. Writes after that win over it. */
	stamp: number;
	known: Known;
}

/** Those of plays and shelf entries. */
const DEFAULT_REFERENCES = {
	gameId: "games",
	expansionIds: "games",
	"participants.profileId": "people",
};

function getKnown(set: SetName, data: object, library: Library): Known {
	const { references = DEFAULT_REFERENCES } =
		collections.find(({ name }) => name === set) ?? {};
	const gameIds =
		set === "account"
			? Object.values(library.account.gameRedirects ?? {})
			: listReferencedIds(
					data,
					set === "games" ? { id: "games" } : references,
					"games",
				);
	return {
		games: gameIds.flatMap((id) => library.games.get(id) ?? []),
		people: listReferencedIds(data, references, "people").flatMap(
			(id) => library.people.get(id) ?? [],
		),
	};
}

function listCandidates(
	set: SetName,
	before: LocalLibrary,
	after: Library,
): readonly object[] {
	const { profile, gameRedirects = {} } = before.account;
	if (set === "plays") return before.plays;
	if (set === "account") {
		// The other redirects are copies and merges, which only the server makes.
		const links = Object.entries(gameRedirects).filter(
			([, toId]) => before.games.get(toId)?.isManual === false,
		);
		return [{ gameRedirects: Object.fromEntries(links) }];
	}
	// If the restore undid a change of household, only the user's own additions belong on their shelf.
	if (getShelfId(profile) !== getShelfId(after.account.profile)) {
		if (set === "removed") return [];
		if (set === "shelf")
			return [...before.shelf.values()].filter(
				({ addedBy }) => addedBy === profile.id,
			);
	}
	return [...before[set].values()];
}

/** The records that reached this device after the backup, or that `acknowledged` edits wrote, and that the server lacks. */
export function findLostRecords(
	{ before, after, backupAt }: Rollback,
	acknowledged: readonly QueuedEdit[],
): LostRecord[] {
	if (before.pulledAt < backupAt) return [];
	const cachedLibrary = buildLibrary(before);
	const oldLibrary = createOverlay(cachedLibrary)(cachedLibrary, acknowledged);
	const newLibrary = buildLibrary(after);
	const latestTimestamp = acknowledged.at(-1)?.stamp ?? before.pulledAt;
	return SET_NAMES.flatMap((set) => {
		const pullTimes = new Map(
			listCachedRecords(before.sets[set]).map(([, data, pulledAt]) => [
				data,
				pulledAt,
			]),
		);
		return listCandidates(set, oldLibrary, newLibrary).flatMap((data) => {
			const stamp = pullTimes.get(data) ?? latestTimestamp;
			const isLost =
				stamp >= backupAt && planEdits(set, data, newLibrary).length > 0;
			return isLost
				? { set, data, stamp, known: getKnown(set, data, oldLibrary) }
				: [];
		});
	});
}

/** The edits that send `lostRecords` again, leaving out what `library` has regained from another device. */
export function planRecovery(
	lostRecords: readonly LostRecord[],
	library: Library,
	newId: () => string,
): QueuedEdit[] {
	const { profile } = library.account;
	const earliestTimestamp = lostRecords.reduce(
		(earliest, { stamp }) => Math.min(earliest, stamp),
		Infinity,
	);
	return lostRecords.flatMap(({ set, data, stamp, known }) => {
		// The queue is ordered by timestamp, and a record must be created before the edits that reference it.
		const creationTimestamp =
			earliestTimestamp - SET_NAMES.length + SET_NAMES.indexOf(set);
		return planEdits(set, data, library).map(
			({ name, input }) =>
				({
					format: EDIT_FORMAT,
					id: newId(),
					profileId: profile.id,
					shelfId: getShelfId(profile),
					stamp: name.startsWith("create") ? creationTimestamp : stamp,
					name,
					input,
					known,
					outcome: { state: "waiting" },
				}) as QueuedEdit,
		);
	});
}
