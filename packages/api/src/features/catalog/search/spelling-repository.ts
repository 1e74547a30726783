import {
	createPattern,
	type SearchPattern,
} from "@lidlift/core/search/search-patterns";
import type { SearchTerms } from "@lidlift/core/search/search-terms";
import { oneSlipAway } from "@lidlift/core/search/slips";
import type { Database } from "@lidlift/db/database";

const MAX_WORDS = 12;
const MAX_CORRECTED = 3;
const MAX_SPELLINGS = 20;
const MAX_KEYS = 24;

/** Some word in the catalog begins with `guess`. */
const IS_KNOWN =
	"coalesce((SELECT word FROM game_words WHERE word >= guess ORDER BY word LIMIT 1) ^@ guess, false)";

function canCorrect(text: string): boolean {
	return text.length >= 3 && text.length <= 48 && /\p{L}/u.test(text);
}

/** Trigrams find what is two or more slips away, but cost more, so they come second. */
async function findSpellings(db: Database, word: string): Promise<string[]> {
	// Too many words begin with what is left when a short one loses a letter.
	const guesses = oneSlipAway(word).filter(
		(guess) => guess.length >= Math.min(word.length, 4),
	);
	const rows = await db.query<{ guess: string }>(
		`WITH near AS (
			SELECT guess FROM unnest($guesses::text[]) AS guess WHERE ${IS_KNOWN} LIMIT ${MAX_SPELLINGS}
		)
		SELECT guess FROM near
		UNION ALL (
			SELECT word FROM game_words
			WHERE length($word) > 5 AND NOT EXISTS (SELECT FROM near JOIN game_words ON word = guess)
				AND word % $word AND similarity(word, $word) >= 0.4
			ORDER BY word <-> $word LIMIT 4
		)`,
		{ word, guesses },
	);
	return rows.length > 0 ? [...new Set(rows.map((row) => row.guess))] : [word];
}

/** The words that no game has. If each is real ("ticket to rode"), any may be the wrong one. */
async function findSuspects(
	db: Database,
	words: string[],
	orAny: boolean,
): Promise<string[]> {
	const unknown = await db.query<{ guess: string }>(
		`SELECT guess FROM unnest($words::text[]) AS guess WHERE NOT ${IS_KNOWN}`,
		{ words },
	);
	const suspects =
		unknown.length === 0 && orAny ? words : unknown.map((row) => row.guess);
	return suspects.filter(canCorrect).slice(0, MAX_CORRECTED);
}

/** The keys of whole names that are one slip away. This also catches a slip in "of", or on the space bar. */
export async function findNearNames(
	db: Database,
	key: string,
): Promise<string[]> {
	if (!canCorrect(key)) return [];
	const rows = await db.query<{ key: string }>(
		`SELECT name_key AS key FROM game_names
		WHERE name_key = ANY ((SELECT $guesses::text[])::text[]) ORDER BY weight DESC LIMIT 3`,
		{ guesses: oneSlipAway(key) },
	);
	return rows.map((row) => row.key);
}

/** What the person may have meant, going by the names and words that games really have. */
export async function correctTypos(
	db: Database,
	typed: SearchTerms,
): Promise<SearchPattern> {
	const words = typed.words.slice(0, MAX_WORDS);
	const nearNames = await findNearNames(db, typed.key);
	const corrections = new Map<string, string[]>();
	for (const suspect of await findSuspects(db, words, nearNames.length === 0)) {
		corrections.set(suspect, await findSpellings(db, suspect));
	}
	const spellings = words.map((word) => corrections.get(word) ?? [word]);
	if (nearNames.length > 0) return createPattern(spellings, nearNames);
	const keys = spellings.reduce(
		(starts, ways) =>
			starts
				.flatMap((start) => ways.map((way) => start + way))
				.slice(0, MAX_KEYS),
		[""],
	);
	return createPattern(spellings, keys);
}
