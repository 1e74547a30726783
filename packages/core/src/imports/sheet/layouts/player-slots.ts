import { foldName } from "../../../names";
import type { Field } from "../../mapping-schemas";
import { canMean } from "../headings";
import { parseNewWinners } from "../match-winners";
import { isPersonField } from "../person-headings";
import { separateWords } from "../person-names";
import type { RowReader } from "../row-reader";
import { parseRank, parseVerdict } from "../verdicts";
import { hasNumberedPlayers, hasUnnamedScores } from "./unnamed-scores";

export const SLOT_FIELDS = [
	"team",
	"rank",
	"score",
	"role",
	"turnOrder",
	"isNewPlayer",
	"winner",
] as const;
export type SlotField = (typeof SLOT_FIELDS)[number];

/** A column of players' names, with the columns that describe those players. */
export interface PlayerSlot {
	index: number;
	field: Field;
	labels: string[];
	/** False for a winner column, whose cells can be remarks, unless its heading says "names". */
	holdsOnlyNames: boolean;
	/** From a heading such as "2nd place". */
	rank: number | undefined;
	/** True for a heading such as "Finishing order", whose cells list the players from first to last. */
	isRankedList: boolean;
	/** True for a heading such as "Players (winner first)". */
	isWinnerFirst: boolean;
	/** True for a heading such as "Loser". */
	namesLosers: boolean;
	/** From a heading such as "Team B". */
	team: string | undefined;
	/** A lower-case heading such as "white" or "red team", by which a result can name the slot. */
	side: string | undefined;
	detailIndexes: Partial<Record<SlotField, number>>;
}

export const SIDE_HEADING = /^(white|black|home|away)$/i;
const RANKED_LIST = /ranking|ranked|standings|placements|placings|finish/;
const WINNER_FIRST = /\bwinner (listed )?first\b/;
const NUMBER_WORDS = ["one", "two", "three", "four", "five", "six"];
const MEDAL_WORDS = ["gold", "silver", "bronze"];
const RANK_WORDS = /runner|plac|platz|rank|pos/;
const ORDINAL_WORDS =
	/\d(st|nd|rd|th)|^\d (er|eme|[eoa])\b|^(first|second|third|\w+th|gold|silver|bronze)\b/;
/** "First player" is the one who starts. */
const UNRANKED_WORDS = /player|joueur|seat|first name/;
const PARTNER_HEADING = /partner|teammate/i;
/** The importer's team, in a log that names their partners. */
export const OWN_TEAM = "Team 1";
const LOSERS = /^(losers?|verlierer|perdants?)$/;
const NON_WINNERS = /\b(losers?|losing|others?|last|verlierer|perdants?)\b/;

function getWords(heading: string): string[] {
	return (
		foldName(separateWords(heading)).match(/\d+(?:st|nd|rd|th)?|\p{L}+/gu) ?? []
	);
}

/** ["2"] for "Player 2" and "2nd place", ["b"] for "Team B", ["b", "1"] for "PlayerB1" and "Player 1 (Team B)". */
export function getSlotLabels(heading: string): string[] {
	const teamFirstHeading = heading.replace(/(.+)(\bteam \w\b)/i, "$2 $1");
	return getWords(teamFirstHeading).flatMap((word) => {
		if (word === "runner") return "2";
		const number =
			parseRank(word) ??
			Math.max(NUMBER_WORDS.indexOf(word), MEDAL_WORDS.indexOf(word)) + 1;
		if (number) return String(number);
		return /^[a-h]$/.test(word) ? word : [];
	});
}

export function namesPartners(reader: RowReader): boolean {
	return reader
		.headings("opponent")
		.some((heading) => PARTNER_HEADING.test(heading));
}

/** "red" for "Red 1", "red_score" and "Red team". */
export function getFirstWord(heading: string): string | undefined {
	return getWords(heading)[0];
}

function findTeam(
	reader: RowReader,
	field: Field,
	heading: string,
): string | undefined {
	if (field === "opponent" && namesPartners(reader))
		return PARTNER_HEADING.test(heading) ? OWN_TEAM : "Team 2";
	if (field !== "player" || reader.indexesOf(field).length < 2)
		return undefined;
	const [label, memberLabel] = getSlotLabels(heading);
	if (memberLabel || getWords(heading).includes("team"))
		return label ? `Team ${label.toUpperCase()}` : heading;
	const side = getFirstWord(heading);
	const sides = reader.headings(field).map(getFirstWord);
	const memberCount = sides.filter((other) => other === side).length;
	return !canMean(heading, field) &&
		memberCount > 1 &&
		memberCount < sides.length
		? `Team ${side}`
		: undefined;
}

function createSlot(
	reader: RowReader,
	field: Field,
	index: number,
): PlayerSlot {
	const heading = reader.columns[index]?.heading ?? "";
	const words = getWords(heading).join(" ");
	const isWinnerFirst = WINNER_FIRST.test(words);
	// Here "first" numbers no slot.
	const labels = isWinnerFirst ? [] : getSlotLabels(heading);
	const isRanked =
		RANK_WORDS.test(words) ||
		canMean(heading, "rank") ||
		(ORDINAL_WORDS.test(words) && !UNRANKED_WORDS.test(words));
	return {
		index,
		field,
		labels: isRanked ? labels.slice(0, 1) : labels,
		holdsOnlyNames: field !== "winner" || /names?$/.test(words),
		rank: (isRanked && Number(labels[0])) || undefined,
		isRankedList:
			field === "player" && labels.length === 0 && RANKED_LIST.test(words),
		isWinnerFirst,
		namesLosers: LOSERS.test(words),
		team: isRanked ? undefined : findTeam(reader, field, heading),
		side: (!canMean(heading, field) && words) || undefined,
		detailIndexes: {},
	};
}

/** The slots that `text` refers to by label: "Score 2" to "Player 2", and "Team A" to "PlayerA1" and "PlayerA2". */
export function findLabelledSlots(
	slots: PlayerSlot[],
	text: string,
): PlayerSlot[] {
	const [label, memberLabel] = getSlotLabels(text);
	return slots.filter(
		({ labels }) =>
			label &&
			labels[0] === label &&
			(!memberLabel || (labels[1] ?? memberLabel) === memberLabel),
	);
}

/** A winner column names players of its own only if the other columns leave the winner out. */
function listSlots(reader: RowReader): PlayerSlot[] {
	const createSlots = (field: Field): PlayerSlot[] =>
		reader.indexesOf(field).map((index) => createSlot(reader, field, index));
	const players = createSlots("player");
	const omitsWinner =
		(players.length === 0 && !reader.mapping.columns.some(isPersonField)) ||
		(!players.some(({ rank }) => rank === 1) &&
			players.some(
				({ rank, index }) =>
					rank ||
					!reader.mapping.headerRow ||
					NON_WINNERS.test(getWords(reader.getHeading(index)).join(" ")),
			));
	const hasRanks = players.some(({ rank }) => rank);
	const winners = createSlots("winner").filter(
		({ index }) =>
			omitsWinner &&
			reader.columns[index]?.values.some((value) =>
				hasRanks ? !parseVerdict(value) : parseNewWinners(value).length > 0,
			),
	);
	if (hasRanks)
		for (const winner of winners)
			Object.assign(winner, { rank: 1, labels: ["1"] });
	return [...players, ...winners, ...createSlots("opponent")].sort(
		(a, b) => a.index - b.index,
	);
}

/** For each of `indexes`, the slot that it describes: by label ("Score 2"), else by order, else the adjacent one. */
function findOwners(
	reader: RowReader,
	slots: PlayerSlot[],
	indexes: number[],
): (PlayerSlot | undefined)[] {
	const labelled = indexes.map((index) => {
		const heading = reader.columns[index]?.heading ?? "";
		return /opp|their/i.test(heading)
			? slots.find(({ field }) => field === "opponent")
			: (findLabelledSlots(slots, heading)[0] ??
					slots.find(
						({ side }) => side && getFirstWord(side) === getFirstWord(heading),
					));
	});
	if (labelled.every(Boolean)) return labelled;
	if (indexes.length === slots.length) return slots;
	const [firstIndex = 0] = indexes;
	if (slots.length < 2 || indexes.length < 2) return [];
	const isRightToLeft =
		(slots[0]?.rank ?? 0) > (slots.at(-1)?.rank ?? Infinity);
	const precedesNames =
		isRightToLeft || slots.every(({ index }) => index > firstIndex);
	const adjacent = indexes.map(
		(index, position) =>
			labelled[position] ??
			(precedesNames
				? slots.find((slot) => slot.index > index)
				: slots.filter((slot) => slot.index < index).at(-1)),
	);
	return new Set(adjacent).size === adjacent.length ? adjacent : [];
}

/** `sharedIndexes` are the columns that belong to no single slot, such as one list of scores for all players. */
export function findPlayerSlots(reader: RowReader): {
	slots: PlayerSlot[];
	sharedIndexes: Map<SlotField, number[]>;
} {
	const slots = listSlots(reader);
	const sharedIndexes = new Map<SlotField, number[]>();
	for (const field of SLOT_FIELDS) {
		if (
			field === "score" &&
			(hasUnnamedScores(reader) || hasNumberedPlayers(reader))
		)
			continue;
		const indexes = reader
			.indexesOf(field)
			.filter((index) => !slots.some((slot) => slot.index === index));
		const owners = findOwners(reader, slots, indexes);
		// In "Player, Opponent, Result", the result is the player's.
		const subject =
			reader.has("opponent") && field !== "score"
				? slots.find((slot) => slot.field === "player")
				: undefined;
		indexes.forEach((index, position) => {
			const owner = owners[position] ?? subject;
			if (owner) owner.detailIndexes[field] ??= index;
			else
				sharedIndexes.set(field, [...(sharedIndexes.get(field) ?? []), index]);
		});
	}
	return { slots, sharedIndexes };
}
