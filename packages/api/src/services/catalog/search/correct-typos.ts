import type { Database } from "@lidlift/db/database";
import type { SearchPattern } from "./search-catalog";

const MOST_WORDS = 12;
const MOST_CORRECTED = 4;
const MOST_SPELLINGS = 20;
const MOST_KEYS = 24;

/** Some word in the catalog begins with `guess`. */
const IS_KNOWN =
	"coalesce((SELECT word FROM game_words WHERE word >= guess ORDER BY word LIMIT 1) ^@ guess, false)";

/** The likelier slips first: letters swapped, one too many, one missing, one wrong. */
function oneSlipAway(word: string): string[] {
	const letters = [...word];
	const alphabet = [...new Set([..."abcdefghijklmnopqrstuvwxyz", ...letters])];
	const spliced = (at: number, count: number, ...added: string[]): string =>
		letters.toSpliced(at, count, ...added).join("");
	const places = [...letters.keys()];
	const guesses = [
		...places.map((at) =>
			spliced(at, 2, ...letters.slice(at, at + 2).reverse()),
		),
		// Too many words begin with what is left of a short one.
		...(letters.length > 4 ? places.map((at) => spliced(at, 1)) : []),
		...places.flatMap((at) => alphabet.map((letter) => spliced(at, 0, letter))),
		...places.flatMap((at) => alphabet.map((letter) => spliced(at, 1, letter))),
	];
	return [...new Set([word, ...guesses])];
}

async function spellingsOf(db: Database, word: string): Promise<string[]> {
	const rows = await db.query<{ guess: string }>(
		`(SELECT guess FROM unnest($guesses::text[]) AS guess WHERE ${IS_KNOWN} LIMIT ${MOST_SPELLINGS})
		UNION ALL
		(SELECT word FROM game_words
		WHERE length($word) > 5 AND word % $word AND similarity(word, $word) >= 0.4
		ORDER BY word <-> $word LIMIT 4)`,
		{ word, guesses: oneSlipAway(word) },
	);
	return rows.length > 0 ? [...new Set(rows.map((row) => row.guess))] : [word];
}

/** The words that no game has. If each is real ("ticket to rode"), any may be the wrong one. */
async function findSuspects(db: Database, words: string[]): Promise<string[]> {
	const unknown = await db.query<{ guess: string }>(
		`SELECT guess FROM unnest($words::text[]) AS guess WHERE NOT ${IS_KNOWN}`,
		{ words },
	);
	return (unknown.length > 0 ? unknown.map((row) => row.guess) : words)
		.filter(
			(word) => word.length >= 3 && word.length <= 24 && /\p{L}/u.test(word),
		)
		.slice(0, MOST_CORRECTED);
}

/** What the person may have meant, going by the words that games really have. */
export async function correctTypos(
	db: Database,
	typedWords: string[],
): Promise<SearchPattern> {
	const words = typedWords.slice(0, MOST_WORDS);
	const corrections = new Map<string, string[]>();
	for (const suspect of await findSuspects(db, words)) {
		corrections.set(suspect, await spellingsOf(db, suspect));
	}
	const spellings = words.map((word) => corrections.get(word) ?? [word]);
	const keys = spellings.reduce(
		(starts, ways) =>
			starts
				.flatMap((start) => ways.map((way) => start + way))
				.slice(0, MOST_KEYS),
		[""],
	);
	return { spellings, keys };
}
