import { uniq } from "es-toolkit";
import { parseDecimal } from "../../../csv/number-cells";
import { stripNumberMark } from "../../../csv/score-cells";
import { parseFlag } from "../../../csv/word-cells";
import { WINNER_MARK } from "../parse-player";
import { parsePlayers, SIDE_SEPARATOR } from "../parse-players";
import {
	findParticipant,
	upsertParticipant,
	type DetailField,
	type NamedParticipant,
} from "../participants";
import { parseRank } from "../verdicts";

const TEXT_SEPARATORS = [/[;|\n]/, /,\s/, /,/, /[/+&]/];
const NUMBER_SEPARATORS = [
	/[;|/\n]/,
	/,\s/,
	/,/,
	/\s(?:[-–]|to|vs\.?)\s|(?<=\d)[-–:]/,
	/\s+/,
	/\+/,
];
const SIDE_SEPARATORS = [SIDE_SEPARATOR, /[;|\n]/, /,/, /\//];
const NAME_WITH_NUMBER = /^(.*\p{L})\s*(-?\d[\d.,]*)$/u;
export const ORDINAL = /^\d+(st|nd|rd|th|er?)$/i;
const BRACKETED_ORDINAL = /\((\d+)(?:st|nd|rd|th)\)$/i;

/** True for a number with a mark that `parseMarkedScore` and `parseRank` discard. */
export function hasRemark(cell: string): boolean {
	return stripNumberMark(cell) !== cell && !ORDINAL.test(cell);
}

/** "52", "19+22", "52f", "52 (2nd)", or "52*" for a winner. Null for text and for an ordinal. */
export function parseMarkedScore(
	cell: string,
): Pick<NamedParticipant, "score" | "rank" | "isWinner"> | null {
	if (ORDINAL.test(cell)) return null;
	const score = stripNumberMark(cell.replace(WINNER_MARK, "").trim());
	if (!/^[-−(]?\d[^\p{L}]*$/u.test(score) && parseDecimal(score) === null)
		return null;
	const rank = BRACKETED_ORDINAL.exec(cell)?.[1];
	if (rank) return { score, rank: Number(rank) };
	return WINNER_MARK.test(cell) ? { score, isWinner: true } : { score };
}

function setValue(
	side: NamedParticipant[],
	field: DetailField,
	text: string,
): void {
	const value = text.trim();
	if (!value) return;
	// A team's total is the sum of its players' scores, so its score is stored once.
	for (const participant of field === "score" ? side.slice(0, 1) : side) {
		if (field === "rank" || field === "turnOrder")
			participant[field] = parseRank(value);
		else if (field === "isNewPlayer")
			participant.isNewPlayer = parseFlag(value) === true;
		else if (field === "score")
			Object.assign(participant, parseMarkedScore(value) ?? { score: value });
		else participant[field] = value;
	}
}

function splitValues(
	cell: string,
	field: DetailField,
	count: number,
): string[] | undefined {
	const list = /^\[.*\]$/.test(cell)
		? cell.slice(1, -1).replace(/(?<=^|,\s?)["']|["'](?=,|$)/g, "")
		: cell;
	if (count === 1) return [list.replace(/\n+/g, ", ")];
	const isNumeric = field === "score" || field === "rank";
	for (const separator of isNumeric ? NUMBER_SEPARATORS : TEXT_SEPARATORS) {
		const values = list.split(separator);
		// "9 turns" is not two scores.
		const isProse = separator.test(" ") && /\p{L}{3}/u.test(list);
		if (values.length === count && !isProse) return values;
	}
	return undefined;
}

/** "Ana: 52; Ben: 40" and "Ana52+Ben40". Returns false if `cell` has another form. */
function assignNamedScores(
	participants: NamedParticipant[],
	cell: string,
): boolean {
	if (!/\p{L}/u.test(cell)) return false;
	const players = parsePlayers(cell).map((player) => {
		const [, name = "", score] = NAME_WITH_NUMBER.exec(player.name) ?? [];
		return !player.score && findParticipant(participants, name)
			? { ...player, name, score }
			: player;
	});
	const isScoreList =
		players.every(({ score }) => score) &&
		(players.some(({ name }) => findParticipant(participants, name)) ||
			(participants.length === 0 && players.length > 1));
	if (isScoreList)
		for (const player of players) upsertParticipant(participants, player);
	return isScoreList;
}

/** Gives each of `sides` one of the values in `cell`. Returns false if the counts do not match. */
function assignToSides(
	sides: NamedParticipant[][],
	field: DetailField,
	cell: string,
): boolean {
	const values = splitValues(cell, field, sides.length);
	if (!values) return false;
	sides.forEach((side, index) => setValue(side, field, values[index] ?? ""));
	return true;
}

/** "Ana,Ben;Cleo,Dev" with "1;2" is two teams. Returns false if no separator gives one side for each value. */
function assignToTeams(
	participants: NamedParticipant[],
	namesCell: string,
	field: DetailField,
	cell: string,
): boolean {
	for (const separator of SIDE_SEPARATORS) {
		const texts = namesCell.split(separator);
		if (texts.length < 2) continue;
		const remaining = [...participants];
		const sides = texts.map((text) =>
			remaining.splice(0, parsePlayers(text).length),
		);
		if (!assignToSides(sides, field, cell)) continue;
		sides.forEach((members, index) => {
			if (members.length > 1)
				for (const member of members) member.team ??= `Team ${index + 1}`;
		});
		return true;
	}
	return false;
}

/** "10-8" beside "Team A" and "Team B". Returns false unless everyone is in a team, and `cell` has a value for each. */
export function assignToNamedTeams(
	participants: NamedParticipant[],
	field: DetailField,
	cell: string,
): boolean {
	if (!participants.every(({ team }) => team)) return false;
	const sides = uniq(participants.map(({ team }) => team)).map((name) =>
		participants.filter(({ team }) => team === name),
	);
	return sides.length > 1 && assignToSides(sides, field, cell);
}

/**
 * Distributes `cell` over the `participants` parsed from `namesCell`: by name, by position or by team.
 * With `isOneSide`, a single value applies to them all. Returns false if the counts do not match.
 */
export function assignValues(
	participants: NamedParticipant[],
	field: DetailField,
	cell: string,
	{
		namesCell = "",
		isOneSide = false,
	}: { namesCell?: string; isOneSide?: boolean },
): boolean {
	if (field === "score" && assignNamedScores(participants, cell)) return true;
	if (participants.length === 0) return false;
	const individuals = participants.map((participant) => [participant]);
	if (assignToSides(individuals, field, cell)) return true;
	if (assignToTeams(participants, namesCell, field, cell)) return true;
	if (!isOneSide) return false;
	// Players who share a cell without being a team are tied.
	const isTeam = participants.every(({ team }) => team);
	for (const side of isTeam ? [participants] : individuals)
		setValue(side, field, cell);
	return true;
}
