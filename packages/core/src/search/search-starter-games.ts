import { parseLinkedId } from "../csv/number-cells";
import type { Game } from "../games/schemas";
import { getStarterId } from "../games/starter-id";
import {
	findStarterGame,
	STARTER_ENTRIES_BY_ID,
	type GameLibrary,
} from "../starter/starter-games";
import {
	ALTERNATE_NAME_FACTOR,
	rankNames,
	type IndexedName,
} from "./rank-names";
import {
	createPattern,
	listPatterns,
	type SearchPattern,
} from "./search-patterns";
import { removeStopWords, searchTerms, type SearchTerms } from "./search-terms";
import { oneSlipAway } from "./slips";

/** Too many words are one edit away from a shorter one. */
const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 24;

interface NameIndex {
	names: IndexedName[];
	/** Every prefix of every word. */
	prefixes: Set<string>;
}

let nameIndex: NameIndex | undefined;

function buildNameIndex(): NameIndex {
	const names = [...STARTER_ENTRIES_BY_ID].flatMap(([gameId, entry]) =>
		[entry.name, ...entry.alternateNames].map((name, index) => ({
			...searchTerms(name),
			gameId,
			weight: entry.popularity * (index === 0 ? 1 : ALTERNATE_NAME_FACTOR),
		})),
	);
	const prefixes = new Set<string>();
	for (const word of new Set(names.flatMap(({ words }) => words))) {
		for (let end = MIN_CORRECTED_LENGTH; end <= word.length; end++)
			prefixes.add(word.slice(0, end));
	}
	return { names, prefixes };
}

function correctTypos({ prefixes }: NameIndex, words: string[]): SearchPattern {
	const spellings = words.map((word) =>
		word.length >= MIN_CORRECTED_LENGTH && word.length <= MAX_CORRECTED_LENGTH
			? oneSlipAway(word).filter((spelling) => prefixes.has(spelling))
			: [word],
	);
	const likeliestKey = words
		.map((word, index) => spellings[index]?.[0] ?? word)
		.join("");
	return createPattern(spellings, [likeliestKey]);
}

/** Tries `terms` as typed, then with typos corrected. */
function findStarterIds(index: NameIndex, terms: SearchTerms): string[] {
	if (!terms.key) return [];
	const starterIds = rankNames(index.names, listPatterns(terms));
	return starterIds.length > 0
		? starterIds
		: rankNames(index.names, [correctTypos(index, terms.words)]);
}

function searchByName(text: string): string[] {
	nameIndex ??= buildNameIndex();
	const terms = searchTerms(text);
	const starterIds = findStarterIds(nameIndex, terms);
	return starterIds.length > 0
		? starterIds
		: findStarterIds(nameIndex, removeStopWords(terms));
}

/** Searches the starter list for a name or a BoardGameGeek link, with no server. */
export function searchStarterGames(text: string, library: GameLibrary): Game[] {
	const externalId = parseLinkedId(text);
	const starterIds = externalId
		? [getStarterId({ name: "", externalId })]
		: searchByName(text);
	return starterIds.flatMap((id) => findStarterGame(id, library) ?? []);
}
