import type {
	ImportBatch,
	SourceGame,
	SourceItem,
	SourcePlay,
} from "@lidlift/core/imports/batch";
import { guestKey } from "@lidlift/core/plays/seats";
import { deriveId } from "../derive-id";
import { LISTED_TWICE, OFF_THE_SHELF } from "../skip-reasons";
import { Summary, type SummaryParts } from "../summary";
import { cleanGame, type CleanGame } from "./clean-game";
import { cleanItem, type CleanItem } from "./clean-item";
import { cleanPlay, type CleanPlay } from "./clean-play";

/** Stands before the key of a play that has no id in its source. */
export const ROW_KEY = "row:";

export interface CleanBatch {
	items: CleanItem[];
	plays: CleanPlay[];
	summary: SummaryParts;
}

/** Owned copies come first, so that a game is owned if any copy is. */
function prepareItems(items: SourceItem[], summary: Summary): CleanItem[] {
	const seen = new Set<string>();
	return ["owned", "wishlist", null]
		.flatMap((status) => items.filter((item) => item.status === status))
		.flatMap((rough) => {
			const game = cleanGame(rough.game, summary);
			if (!game) return [];
			const item = cleanItem(rough, game, summary);
			if (item.status || item.rating || item.favorite || item.privateNote) {
				seen.add(game.identity);
				return item;
			}
			summary.skip(
				seen.has(game.identity) ? LISTED_TWICE : OFF_THE_SHELF,
				game.name,
			);
			return [];
		});
}

function storableKey(key: string): string {
	return /^[\w:.-]{1,100}$/.test(key)
		? key
		: `${key.split(":", 1)[0]}:${deriveId(key)}`;
}

/** Notes, the order of columns and the choice of "me" can all change without making it another play. */
function contentKey(
	rough: SourcePlay,
	{ game, playedOn, seats }: CleanPlay,
): string {
	const players = seats.map(
		({ total }, index) =>
			`${guestKey(rough.seats[index]?.name ?? "")} ${total}`,
	);
	return ROW_KEY + deriveId(game.nameKey, playedOn, players.sort());
}

function preparePlays(plays: SourcePlay[], summary: Summary): CleanPlay[] {
	const games = new Map<string, CleanGame | undefined>();
	function gameOf(rough: SourceGame): CleanGame | undefined {
		const text = JSON.stringify(rough);
		const game = games.get(text) ?? cleanGame(rough, summary);
		games.set(text, game);
		return game;
	}

	const repeats = new Map<string, number>();
	const start = Date.now() - plays.length;
	return plays.flatMap((rough, index) => {
		const play = cleanPlay(rough, gameOf, summary);
		if (!play) return [];
		play.loggedAt ??= new Date(start + index).toISOString();
		play.roundOf &&= storableKey(play.roundOf);
		play.keys = [...new Set(play.keys.map(storableKey))];
		if (play.keys.length === 0) {
			// Two equal rows are two plays.
			const key = contentKey(rough, play);
			repeats.set(key, (repeats.get(key) ?? 0) + 1);
			play.keys = [`${key}:${repeats.get(key)}`];
		}
		return play;
	});
}

/** Brings a reader's rough values within our limits, and notes what that cost. */
export function prepareBatch({
	items = [],
	plays = [],
	skipped = [],
	remarks = [],
}: ImportBatch): CleanBatch {
	const summary = new Summary();
	for (const { reason, name } of skipped) summary.skip(reason, name);
	for (const sentence of remarks) summary.remark(sentence);
	return {
		items: prepareItems(items, summary),
		plays: preparePlays(plays, summary),
		summary: summary.parts(),
	};
}
