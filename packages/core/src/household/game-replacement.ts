import { mergeStamps, type Stamps } from "../edits/field-timestamps";
import type { GameEditScope } from "../games/edit-scope";
import { refuseOverlongNote } from "../games/game-records";
import {
	mergePersonalData,
	type RatingChoice,
} from "../games/merge-personal-data";
import type { GameRedirects } from "../games/redirects";
import { byGameId } from "../index-rows";
import type { PersonalGameData } from "../shelf/schemas";
import { mergeTrackedItems, type TrackedItem } from "./tracked-items";

/** Replaces manual games by other games in one household's records: a link, a merge of duplicates or a copy for an edit. */
export interface GameReplacement {
	redirects: GameRedirects;
	scope: GameEditScope;
	stamp: number;
	/** Set for a link, the one replacement that a person asks for. */
	requester?: { profileId: string; keepRating?: RatingChoice };
}

/** Takes one owner's `records`, and returns those to write under the replacements' ids. */
function redirectRecords<Row extends { gameId: string }>(
	records: readonly Row[],
	redirects: GameRedirects,
	mergeRecords: (target: Row, source: Row) => Row,
): Row[] {
	const stored = byGameId(records);
	const written = new Map<string, Row>();
	for (const source of records) {
		const gameId = redirects[source.gameId];
		if (!gameId) continue;
		const target = written.get(gameId) ?? stored.get(gameId);
		written.set(
			gameId,
			target ? mergeRecords(target, source) : { ...source, gameId },
		);
	}
	return [...written.values()];
}

export function redirectShelfItems<Item extends TrackedItem>(
	items: readonly Item[],
	{ redirects, stamp }: GameReplacement,
): Item[] {
	return redirectRecords(items, redirects, (target, source) =>
		mergeTrackedItems(target, source, stamp),
	);
}

/** Throws if the requester's merged note is too long. Another person's is no reason to refuse, and is kept whole. */
export function redirectPersonalData<
	Row extends PersonalGameData & { stamps: Stamps },
>(
	profileId: string,
	rows: readonly Row[],
	{ redirects, requester }: GameReplacement,
): Row[] {
	const request = requester?.profileId === profileId ? requester : undefined;
	return redirectRecords(rows, redirects, (target, source) => {
		const merged = mergePersonalData(target, source, request?.keepRating);
		if (request) refuseOverlongNote(merged);
		const stamps = mergeStamps(target.stamps, source.stamps);
		return { ...target, ...merged, stamps };
	});
}
