// Longer text is prose, and a number inside it is not the cell's value.
const LONGEST_CELL = 60;
const GROUPED_THOUSANDS = /^-?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const HOURS = /^(h|st(d|u)|uur|uren|or[ae]|tim|godz|ч|時間|小时)/;
const OPEN_ENDED =
	/\d\s*\+|\d\s*(or more|and up|ou plus|oder mehr)|^(ab|from|dès) /;

const AGE =
	/\b(ages?|alter)\W*\d+\s*\+?|\d+\s*\+?\s*(years?|yrs|jahren?|ans)\b/g;
const TRAILING_BRACKETS = /(?<=\d[^(]*)\(.*\p{L}.*/u;
// "45/60" is two alternatives, so only halves, thirds and quarters are fractions.
const FRACTION = /\b(?:(\d+)[\s-]+)?([1-3])[/⁄]([2-4])(?!\d)/g;
const DAYS = /^(days?|tage?n?|jours?|d[ií]as?|giorn[oi]|dag(en)?)$/;
const MINUTES_PER_DAY = 24 * 60;

function plain(cell: string | undefined): string {
	const text = cell?.trim() ?? "";
	if (text.length > LONGEST_CELL) return "";
	return text
		.normalize("NFKC")
		.toLowerCase()
		.replace(/[−‐–—]/g, "-")
		.replace(/^'|^="(.*)"$/, "$1");
}

/** "7.5", "7,5", "1.234,5", "1 234". A lone point or comma is the decimal mark. */
export function parseDecimal(cell: string | undefined): number | null {
	const digits = plain(cell)
		.replace(/(?<=\d)[ '’](?=\d{3})/g, "")
		.replace(/[.,](?=\d{3}[.,])/g, "")
		.replace(",", ".");
	return /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d\d?)?$/.test(digits)
		? Number(digits)
		: null;
}

/** A count, year or id: "1,234", "1.234" and "1234.0" are all 1234. */
export function parseWhole(cell = ""): number | null {
	// Nearly every score and id is written this way.
	if (/^\d{1,15}$/.test(cell)) return Number(cell);
	const text = plain(cell);
	const value = parseDecimal(
		GROUPED_THOUSANDS.test(text) ? text.replace(/[.,]/g, "") : text,
	);
	return Number.isInteger(value) ? value : null;
}

/** "2-4", "2 to 4 players", "2, 3, 4", "2". "4+" has no upper end, and 0 is unknown. */
export function parseRange(cell: string | undefined): {
	min: number | null;
	max: number | null;
} {
	const text = plain(cell).replace(TRAILING_BRACKETS, "").replace(AGE, "");
	const counts = (text.match(/\d+/g) ?? []).map(Number).filter(Boolean);
	if (counts.length === 0) return { min: null, max: null };
	const isOpen = counts.length === 1 && OPEN_ENDED.test(text);
	return { min: Math.min(...counts), max: isOpen ? null : Math.max(...counts) };
}

function replaceFractions(cell = ""): string {
	// Normalization would turn "1½" into "11⁄2".
	return plain(cell.replace(/[¼½¾]/g, " $&")).replace(
		FRACTION,
		(_, whole = "0", numerator, denominator) =>
			(Number(whole) + numerator / denominator).toFixed(2),
	);
}

/** "45", "45-60 m", "1.5 hours", "1 1/2 hours", "2 days", "1h30", "1:30". A range gives its upper end, and 0 is unknown. */
export function parseMinutes(
	cell: string | undefined,
	bareUnit: "minutes" | "hours" = "minutes",
): number | null {
	const bareMinutes =
		bareUnit === "minutes"
			? (parseWhole(cell) ?? 0)
			: (parseDecimal(cell) ?? 0) * 60;
	if (bareMinutes > 0) return Math.round(bareMinutes) || null;

	const bounds = replaceFractions(cell).split(
		/[-/~]|\s(?:to|bis|à|a|tot|or)\s/,
	);
	const upperBound = bounds.filter((bound) => /\d/.test(bound)).at(-1) ?? "";
	const clock = /(\d+):(\d\d)/.exec(upperBound);
	if (clock) return Number(clock[1]) * 60 + Number(clock[2]) || null;

	const [first, second] = upperBound.matchAll(/(\d*[.,]?\d+)[\s+]*(\p{L}*)/gu);
	const [, amount, unit] = first ?? [];
	if (DAYS.test(unit ?? ""))
		return Math.round((parseDecimal(amount) ?? 0) * MINUTES_PER_DAY) || null;
	const isHours = unit ? HOURS.test(unit) : bareUnit === "hours";
	const minutes = isHours
		? (parseDecimal(amount) ?? 0) * 60 + (parseDecimal(second?.[1]) ?? 0)
		: (parseWhole(amount) ?? parseDecimal(amount) ?? 0);
	return Math.round(minutes) || null;
}

/** The id in a link to a game's page on BoardGameGeek. */
export function parseLinkedId(cell: string | undefined): number | null {
	const link =
		/(?:boardgamegeek\.com|bgg\.cc)\/(?:boardgame(?:expansion)?|thing|game)\/(\d{1,9})\b/i.exec(
			cell ?? "",
		);
	return link ? Number(link[1]) : null;
}
