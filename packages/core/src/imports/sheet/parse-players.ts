import { limits } from "../../limits";
import { startsWithGivenName } from "./given-names";
import { parsePlayer } from "./parse-player";
import type { NamedParticipant } from "./participants";

const MAX_PART_COUNT = 2 * limits.playersPerPlay;

// A comma before a digit is a decimal mark, except before "2nd", and a plus sign before one is part of a sum. Nothing separates inside brackets.
const NAME_SEPARATOR =
	/(?:[;|/\n&、]|,(?!\d)|,(?=\d\d?(?:st|nd|rd|th)\b)|\+(?=\s*\p{L})|\s(?:and|und|et|y|vs\.?)\s)(?<!\([^()]{0,60})/iu;
export const SIDE_SEPARATOR = /\svs\.?\s/i;
/** "Ana > Ben". An arrow can be the order of play, and angle brackets hold an address or markup. */
const RANK_SEPARATOR = />(?<![-=]>|<[^>]{0,200}>)/;
const TIE_SEPARATOR = /=(?=\s*\p{L})/gu;
const SCORE_SEPARATOR = /(?<=\s\d+) (?:[-–] )?(?=\p{Lu})/u;

const TEAM_AND_MEMBERS = /^([^(]+) \(([^()]+)\)$/;
const FACING_SCORES = /^(\p{L}\D*) (\d+) ?[-–:] ?(\d+) (\p{L}\D*)$/u;
const NAME_THEN_SCORE = /^\p{L}\D* \d+$/u;
const SCORE_THEN_NAME = /^(-?\d+) (\p{Lu}\D*)$/u;
const LIST_SYNTAX = /^[\s["']+|[\s\]"']+$/g;

/** "Spies (Ana, Ben)". Undefined for other text. */
export function parseTeam(text: string): NamedParticipant[] | undefined {
	const [, team, list] = TEAM_AND_MEMBERS.exec(text) ?? [];
	const members = list ? parsePlayers(list) : [];
	return members.length > 1 &&
		members.some(({ name }) => startsWithGivenName(name)) &&
		!startsWithGivenName(text)
		? members.map((member) => ({ ...member, team }))
		: undefined;
}

/** Splits "Ana 52-40 Ben" and "Ana 52 Ben 40", in which only the scores separate the players. */
function splitAtScores(text: string): string[] {
	const [, first, firstScore, secondScore, second] =
		FACING_SCORES.exec(text) ?? [];
	if (second) return [`${first} ${firstScore}`, `${second} ${secondScore}`];
	const parts = text.split(SCORE_SEPARATOR);
	return parts.every((part) => NAME_THEN_SCORE.test(part)) ? parts : [text];
}

/** One text for each player, with any score after the name. */
function splitList(cell: string): string[] {
	const parts = cell
		.split(NAME_SEPARATOR, MAX_PART_COUNT)
		.map((part) => part.trim().slice(0, limits.nameLength))
		.map((part) =>
			cell.startsWith("[") ? part.replace(LIST_SYNTAX, "") : part,
		)
		.filter(Boolean);
	if (parts.length === 1) return parts.flatMap(splitAtScores);
	// "Ana, 2 Others" has no scores.
	return parts.every((part) => SCORE_THEN_NAME.test(part))
		? parts.map((part) => part.replace(SCORE_THEN_NAME, "$2 $1"))
		: parts;
}

function parseList(cell: string, isPartOfList = false): NamedParticipant[] {
	const parts = splitList(cell);
	const isList = isPartOfList || parts.length > 1;
	return parts.flatMap((part) => parseTeam(part) ?? parsePlayer(part, isList));
}

/** "Ana > Ben = Cy". Undefined for other text. */
function parseRanking(cell: string): NamedParticipant[] | undefined {
	const groups = cell.split(RANK_SEPARATOR, MAX_PART_COUNT);
	if (groups.length < 2 || !groups.every((group) => /\p{L}/u.test(group)))
		return undefined;
	return groups.flatMap((group, index) =>
		parseList(group.replace(TIE_SEPARATOR, ";"), true).map((player) => ({
			...player,
			rank: index + 1,
		})),
	);
}

/** "Ana & Cy vs Ben & Di". Undefined for other text. */
function parseSides(cell: string): NamedParticipant[] | undefined {
	const sides = cell.split(SIDE_SEPARATOR, MAX_PART_COUNT);
	if (sides.length < 2 || cell.includes("(")) return undefined;
	return sides.flatMap((side, index) => {
		const members = parseList(side, true);
		return members.length > 1
			? members.map((member) => ({ ...member, team: `Team ${index + 1}` }))
			: members;
	});
}

/** "Ana, Ben", "Ana+Ben", "Ana (42) & Ben (37)", "Ana: 42; Ben: 37", "['Ana', 'Ben']", a ranking, or sides. */
export function parsePlayers(cell: string): NamedParticipant[] {
	return parseRanking(cell) ?? parseSides(cell) ?? parseList(cell);
}
