import { memoizeByIdentity } from "../memoize-by-identity";
import { foldName } from "../names";
import type { Game } from "./schemas";

type NamedGame = Pick<
	Game,
	"id" | "name" | "originalName" | "isExpansion" | "baseGameIds"
>;

/** A name as normalized words without a leading article. */
interface Title {
	text: string;
	/** "Dune: Imperium – Rise of Ix" has three. */
	segments: string[];
}

interface TitleIndex {
	/** Base games by their whole title. */
	byTitle: Map<string, Set<string>>;
	/** Base games by their title without its edition, as "galaxy trucker" for "Galaxy Trucker (Second Edition)". */
	byEditionlessTitle: Map<string, Set<string>>;
	/** Base games by their title's first segment. */
	bySeries: Map<string, Set<string>>;
	expansionTitles: Set<string>;
}

const SEPARATOR = /:\s|\s[–—-]\s/;
const EDITION_SUFFIX =
	/ (\S+ (anniversary )?edition|(the )?board game|(the )?big box)$/;
const ADD_ON_WORD = /\b(promos?|packs?|expansions?|maps?|set)\b/;

const listTitles = memoizeByIdentity(
	({ name, originalName }: NamedGame): Title[] =>
		(originalName ? [originalName, name] : [name]).map((title) => {
			const segments = title
				.replace(/^(the|an?)\s+/i, "")
				.split(SEPARATOR)
				.map(foldName);
			return { text: segments.join(" "), segments };
		}),
);

function indexTitles(games: readonly NamedGame[]): TitleIndex {
	const index: TitleIndex = {
		byTitle: new Map(),
		byEditionlessTitle: new Map(),
		bySeries: new Map(),
		expansionTitles: new Set(),
	};
	for (const game of games) {
		const addGame = (ids: Map<string, Set<string>>, key = "") =>
			ids.set(key, (ids.get(key) ?? new Set<string>()).add(game.id));
		for (const { text, segments } of listTitles(game)) {
			if (game.isExpansion) {
				index.expansionTitles.add(text);
				continue;
			}
			addGame(index.byTitle, text);
			addGame(index.byEditionlessTitle, text.replace(EDITION_SUFFIX, ""));
			addGame(index.bySeries, segments[0]);
		}
	}
	return index;
}

/** The proper prefixes of `text` that end at a word and have at least `minLength` characters, longest first. */
function listPrefixes(text: string, minLength: number): string[] {
	return [...text.matchAll(/ /g)]
		.map(({ index }) => text.slice(0, index))
		.filter((prefix) => prefix.length >= minLength)
		.reverse();
}

function findCandidates(
	{ text, segments }: Title,
	index: TitleIndex,
): ReadonlySet<string> | undefined {
	const [series = "", subtitle = ""] = segments;
	const subtitledName = `${series} ${subtitle}`;
	// "Dune: Imperium – Rise of Ix" belongs to "Dune: Imperium", and never to "Dune".
	const isForSubtitledGame =
		segments.length > 2 &&
		!ADD_ON_WORD.test(subtitle) &&
		!index.expansionTitles.has(subtitledName);
	const minLength = isForSubtitledGame ? series.length + 1 : series.length;

	for (const prefix of listPrefixes(text, subtitle ? minLength : 1)) {
		const ids =
			index.byTitle.get(prefix) ?? index.byEditionlessTitle.get(prefix);
		if (ids) return ids;
	}
	return isForSubtitledGame ? undefined : index.bySeries.get(series);
}

/** Maps the id of each expansion with no known base game to the one of `games` that its name points to. An ambiguous name gets none. */
export function inferBaseGames(
	games: readonly NamedGame[],
): Map<string, string> {
	const baseIds = new Map<string, string>();
	const expansions = games.filter(
		(game) => game.isExpansion && game.baseGameIds.length === 0,
	);
	if (expansions.length === 0) return baseIds;

	const index = indexTitles(games);
	for (const expansion of expansions) {
		const [baseId] =
			listTitles(expansion)
				.map((title) => findCandidates(title, index))
				.find((ids) => ids?.size === 1) ?? [];
		if (baseId) baseIds.set(expansion.id, baseId);
	}
	return baseIds;
}
