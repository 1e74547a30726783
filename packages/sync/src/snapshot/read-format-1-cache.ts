import {
	PARTICIPANT_DEFAULTS,
	PLAY_DEFAULTS,
} from "@lidlift/core/plays/fields";
import type { Play } from "@lidlift/core/plays/schemas";
import type { ProfileStorage } from "../storage/profile-storage";
import { createPage, type Page } from "./pages";
import type { Snapshot } from "./snapshot";
import { readCacheEntry } from "./snapshot-cache";

interface Format1Index {
	parts: Record<string, string>;
	months: { month: string; digest: string; count: number }[] | null;
	pulledAt: number;
}

const PREFIX = "cache/1/";
const PLAYS_PER_PAGE = 1000;

function addDefaults(play: Play): Play {
	const participants = play.participants.map((participant) => ({
		...PARTICIPANT_DEFAULTS,
		...participant,
	}));
	return { ...PLAY_DEFAULTS, ...play, participants };
}

export function readFormat1Index(
	storage: ProfileStorage,
): Promise<Format1Index | undefined> {
	return readCacheEntry(storage, `${PREFIX}index`);
}

/** Reads the cache of version 1.0: first the snapshot without its plays, then the complete one. */
export async function readFormat1Cache(
	storage: ProfileStorage,
	onSnapshot: (snapshot: Snapshot) => void,
): Promise<void> {
	const index = await readFormat1Index(storage);
	if (!index) return;
	const { parts, months, pulledAt } = index;

	async function readPart<Data = unknown[]>(
		name: string,
	): Promise<Data | undefined> {
		const key = `${PREFIX}${name}/${parts[name]}`;
		return (await readCacheEntry<{ data: Data }>(storage, key))?.data;
	}

	// The server has none of these versions, so the first pull replaces every record.
	const toPages = (records: unknown[]): Page[] => [
		createPage(records.map((record, index) => [index + 1, record, pulledAt])),
	];

	const [account, shelf, personal, games, people] = await Promise.all([
		readPart<object>("account"),
		readPart<Record<"items" | "keptAside" | "removed", unknown[]>>("shelf"),
		readPart("personal"),
		readPart("games"),
		readPart("people"),
	]);
	if (!account || !shelf || !personal || !games || !people) return;
	const sets = {
		account: toPages([account]),
		games: toPages(games),
		people: toPages(people),
		shelf: toPages(shelf.items),
		keptAside: toPages(shelf.keptAside),
		removed: toPages(shelf.removed),
		personal: toPages(personal),
	};
	const snapshot: Snapshot = { sets, etag: null, pulledAt, restoredAt: 0 };
	onSnapshot(snapshot);
	if (!months) return;

	const plays: Play[] = [];
	for (const { month, digest, count } of months)
		for (let page = 0; page * PLAYS_PER_PAGE < count; page++) {
			const key = `${PREFIX}plays/${month}/${digest}/${page}`;
			const pagePlays = await readCacheEntry<Play[]>(storage, key);
			if (!pagePlays) return;
			plays.push(...pagePlays.map(addDefaults));
		}
	onSnapshot({ ...snapshot, sets: { ...sets, plays: toPages(plays) } });
}
