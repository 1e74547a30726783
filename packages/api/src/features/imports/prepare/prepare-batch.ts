import { mapValues } from "es-toolkit";
import { guestKey } from "@lidlift/core/guests/guest-index";
import type {
	ImportBatch,
	SourceGame,
	SourceItem,
	SourcePlay,
	SourceRecord,
} from "@lidlift/core/imports/batch";
import { PeopleResolver } from "@lidlift/core/imports/people";
import { limits } from "@lidlift/core/limits";
import { deriveId } from "../derive-id";
import { createOccurrenceCounter } from "../occurrence-counter";
import {
	LISTED_TWICE,
	OFF_THE_SHELF,
	PLAY_LISTED_TWICE,
} from "../skip-reasons";
import type { Summary } from "../summary";
import { cleanGame, type CleanGame } from "./clean-game";
import { cleanItem, type CleanItem } from "./clean-item";
import { cleanPlay, type CleanPlay } from "./clean-play";
import { resolveGuestRecords } from "./resolve-guest-records";

/** Stands before the key of a play that has no id in its source. */
export const ROW_KEY = "row:";

/** True for a key that changes when its play is corrected in the source. BG Catalog's includes the game and date. */
export function isContentKey(key: string): boolean {
	return key.startsWith(ROW_KEY) || key.startsWith("bgcatalog:");
}

export interface CleanRecord extends Omit<SourceRecord, "games"> {
	games: Record<string, CleanGame | undefined>;
}

interface CleanBatch {
	records: CleanRecord[];
	items: CleanItem[];
	plays: CleanPlay[];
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
			if (
				item.status ||
				item.rating ||
				item.favorite ||
				item.privateNote ||
				item.tags.length > 0 ||
				item.copies.length > 0 ||
				// In our own export, this row alone has the manual game's facts.
				game.isManual
			) {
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

/** Notes, the order of columns, merged names and the choice of "me" can all change without making it another play. */
function contentKey(
	rough: SourcePlay,
	{ game, playedOn, participants }: CleanPlay,
): string {
	const players = participants.map(
		({ total }, index) =>
			`${guestKey(rough.participants[index]?.name ?? "")} ${total}`,
	);
	// `join` creates a flat string. With `+`, each of a million keys would retain its parts.
	return [ROW_KEY, deriveId(game.nameKey, playedOn, players.sort())].join("");
}

/** Brings the batches of one source within our limits, and notes in `summary` what that cost. */
export class BatchPreparer {
	private readonly games = new Map<string, CleanGame | undefined>();
	/** The plays of an app's backup share their game objects, which then need no serializing. */
	private readonly gamesBySource = new Map<SourceGame, CleanGame | undefined>();
	private readonly countKey = createOccurrenceCounter();
	/** Plays without a timestamp get consecutive milliseconds, which keep their order and all lie in the past. */
	private nextLoggedAt = Date.now() - limits.importRows;
	private readonly timestampCounts = new Map<number, number>();
	private readonly people: PeopleResolver;
	private readonly stepMs: number;

	constructor(
		private readonly summary: Summary,
		{ people = new PeopleResolver(), isNewestFirst = false } = {},
	) {
		this.people = people;
		this.stepMs = isNewestFirst ? -1 : 1;
	}

	prepareBatch({
		items,
		plays = [],
		records = [],
		skipped = [],
		remarks = [],
	}: ImportBatch): CleanBatch {
		for (const { reason, name } of skipped) this.summary.skip(reason, name);
		for (const sentence of remarks) this.summary.remark(sentence);
		return {
			items: items ? prepareItems(items, this.summary) : [],
			plays: plays.flatMap((play) => this.preparePlay(play) ?? []),
			records: resolveGuestRecords(records, this.people).map((record) => ({
				...record,
				games: mapValues(record.games ?? {}, this.prepareGame),
			})),
		};
	}

	private readonly prepareGame = (
		source: SourceGame,
	): CleanGame | undefined => {
		const sharedGame = this.gamesBySource.get(source);
		if (sharedGame) return sharedGame;
		const json = JSON.stringify(source);
		const game = this.games.get(json) ?? cleanGame(source, this.summary);
		if (!this.games.has(json)) this.gamesBySource.set(source, game);
		this.games.set(json, game);
		return game;
	};

	/** History breaks a tie by id, so each repeat of a timestamp moves by a millisecond to keep the source's order. */
	private getOrderedTimestamp(loggedAt: string | null): string {
		if (!loggedAt)
			return new Date((this.nextLoggedAt += this.stepMs)).toISOString();
		const time = Date.parse(loggedAt);
		const repeatCount = this.timestampCounts.get(time) ?? 0;
		this.timestampCounts.set(time, repeatCount + 1);
		return repeatCount === 0
			? loggedAt
			: new Date(time + repeatCount * this.stepMs).toISOString();
	}

	private preparePlay(source: SourcePlay): CleanPlay | undefined {
		const resolved = this.people.resolvePlay(source);
		const play = cleanPlay(resolved, this.prepareGame, this.summary);
		if (!play) return undefined;
		play.loggedAt = this.getOrderedTimestamp(play.loggedAt);
		play.roundOf &&= storableKey(play.roundOf);
		play.keys = [...new Set(play.keys.map(storableKey))];
		if (play.keys.length === 0) {
			// Two equal rows are two plays.
			const key = contentKey(source, play);
			play.keys = [`${key}:${this.countKey(key)}`];
		} else if (Math.max(...play.keys.map((key) => this.countKey(key))) > 1) {
			this.summary.skip(PLAY_LISTED_TWICE, play.game.name);
			return undefined;
		}
		this.people.countPlay(resolved);
		return play;
	}
}
