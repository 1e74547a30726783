import type { CopyStatus } from "../copies/collection";
import { nameKey } from "../names";
import type { ShelfStatus } from "../shelf/schemas";
import { parseDecimal } from "./number-cells";

const NOTHING =
	/^([-–—?]*|#?n\/a|#(div\/0|value|ref|num)!|na|null|nan|tbd|unknown|unrated|not rated)$/i;
const DITTO_MARK =
	/^(["“”„″〃^↑]|''|""|[-–—] ?(["“”„]|''|\|\||\/\/) ?[-–—]|dit?to|idem|same( as above)?|s\. ?o\.)$/i;
const YES =
	/^(y|yes|true|x|j|ja|wahr|waar|oui|vrai|si|sim|vero|verdadero|tak|да|[✓✔✅☑★⭐♥❤🏆*]\ufe0f?)$/u;
const NO =
	/^(n|no|false|nein|nee|nej|falsch|onwaar|non|faux|nao|falso|nie|нет|[✗✘❌☐])$/u;

const PREVIOUSLY_OWNED =
	/prev|former|nolonger|sold|traded|gaveaway|givenaway|verkauft|verkocht|vend[ui]/;
const NEVER_OWNED = /notown|unown|wanttoplay|^played/;
const OFFERED =
	/(to|for|will)(sell|sale|trade|swap)|selling|zuverkaufen|avendre|tekoop/;
const WISHED =
	/wish|want|tobuy|order|wunsch|bestellt|souhait|envie|dese[aoj]|desider|verlang/;
const OWNED =
	/own|have|collection|shelf|trade|besitz|vorhanden|sammlung|possed|tengo|bezit/;

// BoardGameGeek's "Want in trade" is a wish, and matches none of these.
const COPY_STATUS_WORDS: [CopyStatus, RegExp][] = [
	[
		"forTrade",
		/for(sale|trade|swap)|to(sell|trade|swap)|selling|zuverkaufen|zumtausch|avendre|aechanger|enventa|invendita|tekoop/,
	],
	["preordered", /order|bestellt|precommand/],
	["previouslyOwned", PREVIOUSLY_OWNED],
];

const DIFFICULTIES = new Map(
	[
		"light veryeasy verylight",
		"mediumlight lightmedium easy low leicht einfach facile facil",
		"medium moderate mittel moyen medio media",
		"mediumheavy hard high difficult complex schwer difficile dificil",
		"heavy veryhard veryheavy expert",
	].flatMap((words, index) =>
		words.split(" ").map((word) => [word, index + 1] as const),
	),
);

/** People write "?", "-" or "n/a" where they have nothing to say. */
export function saysNothing(cell: string): boolean {
	return NOTHING.test(cell);
}

/** True for a mark or a word that stands for the cell above. */
export function isDittoMark(cell: string): boolean {
	return DITTO_MARK.test(cell);
}

/** Yes or no in several languages, a tick, or a count. */
export function parseFlag(cell: string): boolean | null {
	const count = parseDecimal(cell);
	if (count !== null) return count > 0;
	const word = nameKey(cell);
	return YES.test(word) ? true : NO.test(word) ? false : null;
}

export function parseCopyStatus(cell: string): CopyStatus | null {
	const words = nameKey(cell);
	if (words.startsWith("not")) return null;
	return (
		COPY_STATUS_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? null
	);
}

export function parseStatus(cell: string): ShelfStatus | "neither" | null {
	const kinds = cell.split(/[,;|]/).map((part) => {
		const words = nameKey(part);
		const copyStatus = parseCopyStatus(part);
		if (copyStatus === "forTrade") return "owned";
		if (
			copyStatus === "previouslyOwned" ||
			NEVER_OWNED.test(words) ||
			NO.test(words)
		)
			return "neither";
		if (OFFERED.test(words)) return "owned";
		if (WISHED.test(words)) return "wishlist";
		return OWNED.test(words) || YES.test(words) ? "owned" : null;
	});
	return (
		(["owned", "wishlist", "neither"] as const).find((kind) =>
			kinds.includes(kind),
		) ?? null
	);
}

/** "4", "4/5" or "★★★★", as a share of the top mark. */
function parseShare(cell: string, topMark: number): number | null {
	const stars = cell.match(/[★⭐]/g)?.length;
	const [mark, top] = cell
		.replace(/[★⭐]\ufe0f?|stars?/gi, "")
		.split(/\/|out of/i);
	const value = parseDecimal(mark);
	const share =
		value === null
			? stars && stars / (stars > 5 ? 10 : 5)
			: value / (parseDecimal(top) ?? topMark);
	return share !== undefined && share >= 0 && share <= 1 ? share : null;
}

function scale(share: number | null, topMark: number): number | null {
	return share === null ? null : Number((share * topMark).toFixed(6));
}

/** Out of 10, from a column whose marks go up to `topMark`. */
export function parseRating(cell: string, topMark: number): number | null {
	return scale(parseShare(cell, topMark), 10);
}

export function parseDifficulty(cell: string): number | null {
	return (
		scale(parseShare(cell, 5), 5) ?? DIFFICULTIES.get(nameKey(cell)) ?? null
	);
}

export function saysExpansion(cell: string): boolean {
	return (
		parseFlag(cell) ??
		/e[xs]pans|erweiterung|extension|uitbreiding|dodatek/i.test(cell)
	);
}
