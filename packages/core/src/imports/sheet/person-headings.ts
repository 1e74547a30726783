import { uniqBy } from "es-toolkit";
import { guestKey } from "../../guests/guest-index";
import type { Field } from "../mapping-schemas";
import { canMean } from "./headings";
import { matchName, parseNewWinners } from "./match-winners";
import type { NamedParticipant } from "./participants";

/** Each field of one person's column, with the field that the rest of its heading names. */
export const PERSON_FIELDS = [
	["playerScore", "score"],
	["playerRank", "rank"],
	["playerResult", "winner"],
	["playerRole", "role"],
] as const;
export type PersonField = (typeof PERSON_FIELDS)[number][0];

const MAX_HEADING_LENGTH = 80;
const WORD_BOUNDARY = /[\s:_-]+|\.(?=\S)|(?<=\p{Ll}{2})(?=\p{Lu}\p{L})/gu;

export function isPersonField(field: Field | null): field is PersonField {
	return PERSON_FIELDS.some(([personField]) => personField === field);
}

/** Every way to cut `heading` into a name and a label, in either order. Longer labels come first. */
export function splitHeading(
	heading: string,
): { name: string; label: string }[] {
	if (heading.length > MAX_HEADING_LENGTH) return [];
	const text = heading.replace(/['’]s\b|[()]/g, " ").trim();
	return [...text.matchAll(WORD_BOUNDARY)]
		.flatMap(({ 0: boundary, index }) => {
			const start = text.slice(0, index);
			const end = text.slice(index + boundary.length);
			return [
				{ name: start, label: end },
				{ name: end, label: start },
			];
		})
		.filter(({ name, label }) => name && label)
		.sort((a, b) => b.label.length - a.label.length);
}

/** "Ana", "Ana's score", "rank_ana", "Score (Ana)", "A-total". `field` is undefined for a bare name. */
export function parsePersonHeading(heading: string): {
	name: string;
	field?: PersonField;
} {
	for (const { name, label } of splitHeading(heading)) {
		const [field] =
			PERSON_FIELDS.find(([, meaning]) =>
				canMean(label.replace(/^wins$/i, "win"), meaning),
			) ?? [];
		if (field) return { name, field };
	}
	return { name: heading.replace(/ played\??$/i, "") };
}

/** The distinct people whom the cells of a winner column name. */
export function listWinners(cells: string[]): NamedParticipant[] {
	return uniqBy(cells.flatMap(parseNewWinners), ({ name }) => guestKey(name));
}

/** Returns "Ana" for "A" if only she among `winners` has that initial, and otherwise `name`. */
export function expandInitial(
	name: string,
	winners: NamedParticipant[],
): string {
	return name.length === 1 ? (matchName(winners, name)?.name ?? name) : name;
}
