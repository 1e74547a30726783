import { foldName } from "../../names";
import { parsePlayers, parseTeam } from "./parse-players";
import { findParticipant, type NamedParticipant } from "./participants";
import { isLikelyPersonName } from "./person-names";
import { parseVerdict } from "./verdicts";

const MAX_RESULT_LENGTH = 1_000;
const COMMENT =
	/\((?![-−]?\d+\))[^)]*\)?|\s(?:wins?|won|tied?|by|on|with|after|-\s\D)\b.*|[!?]+$/giu;
/** "Ana or Ben?" and "Ana vs Ben" name no winner. */
const ALTERNATIVES = /^[^(]*\s(or|vs\.?)\s/;
const TIE_LABEL = /^(?:tied?|draw)\b(?: between)?\W*(.*?)\)?$/i;

/** The names in a winner's cell, without comments: "Dora (tiebreak)", "Ana won by 3", "Tie: Ana, Ben". */
export function parseWinnerNames(cell: string): NamedParticipant[] {
	if (ALTERNATIVES.test(cell)) return [];
	return (
		parseTeam(cell) ??
		parsePlayers(
			cell
				.slice(0, MAX_RESULT_LENGTH)
				.replace(TIE_LABEL, "$1")
				.replace(COMMENT, ""),
		)
	);
}

/** True for "Ana 52, Ben 40" and "Ana > Ben", which list a loser too. */
export function hasDifferentResults(players: NamedParticipant[]): boolean {
	return (["score", "rank"] as const).some(
		(field) =>
			new Set(players.flatMap((player) => player[field] ?? [])).size > 1,
	);
}

/** For a log that names its winners nowhere else. Empty unless `cell` holds only people's names. */
export function parseNewWinners(cell: string): NamedParticipant[] {
	const winners = parseWinnerNames(cell);
	const isPerson = ({ name }: NamedParticipant): boolean =>
		parseVerdict(name) === null && isLikelyPersonName(name.replace(/\d+$/, ""));
	return winners.every(isPerson) && !hasDifferentResults(winners)
		? winners
		: [];
}

/** By full name, or else by a beginning or a word that only one participant has: "Ben" for "Ben Smith". */
export function matchName(
	participants: NamedParticipant[],
	name: string,
): NamedParticipant | undefined {
	// "Ana-military" says how Ana won.
	const exactMatch =
		findParticipant(participants, name) ??
		findParticipant(participants, name.replace(/-\p{Ll}{5,}$/u, ""));
	if (exactMatch) return exactMatch;
	const text = foldName(name);
	const matches = participants.filter((participant) => {
		const fullName = foldName(participant.name);
		return (
			fullName.startsWith(text) ||
			fullName.endsWith(` ${text}`) ||
			(text.startsWith(`${fullName} `) && isLikelyPersonName(name))
		);
	});
	return matches.length === 1 ? matches[0] : undefined;
}

function matchSide(
	participants: NamedParticipant[],
	name: string,
): NamedParticipant[] {
	const getKey = (text: string): string =>
		foldName(text).replace(/^(the|team) | team$/, "");
	const key = getKey(name);
	return participants.filter(({ team, role }) =>
		[team, role].some((side) => side && getKey(side) === key),
	);
}

/** The participants whom `cell` names, directly or by team or role. Empty unless every name in it matches. */
export function matchWinners(
	participants: NamedParticipant[],
	cell: string,
): NamedParticipant[] {
	const exactMatch = findParticipant(participants, cell);
	if (exactMatch) return [exactMatch];
	const side = matchSide(participants, cell);
	if (side.length > 0) return side;

	const players = parseWinnerNames(cell);
	const matches = players.map(({ name, score, rank }) => {
		const participant = matchName(participants, name);
		if (!participant) return matchSide(participants, name);
		participant.score ||= score;
		participant.rank ??= rank;
		return [participant];
	});
	if (hasDifferentResults(players)) return [];
	return matches.every((match) => match.length > 0) ? matches.flat() : [];
}
