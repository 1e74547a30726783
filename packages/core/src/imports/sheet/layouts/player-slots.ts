import { foldName } from "../../../names";
import type { Field } from "../../mapping-schemas";
import { parseNewWinners } from "../match-winners";
import { isPersonField } from "../person-headings";
import { separateWords } from "../person-names";
import type { RowReader } from "../row-reader";
import { parseRank, parseVerdict } from "../verdicts";

export const SLOT_FIELDS = ["team", "rank", "score", "role", "winner"] as const;
export type SlotField = (typeof SLOT_FIELDS)[number];

/** A column of players' names, with the columns that describe those players. */
export interface PlayerSlot {
	index: number;
	field: Field;
	/** "2" for "Player 2" and "2nd place", "b" for "Team B". */
	label: string | undefined;
	/** From a heading such as "2nd place". */
	rank: number | undefined;
	/** True for a heading such as "Finishing order", whose cells list the players from first to last. */
	isRankedList: boolean;
	/** From a heading such as "Team B". */
	team: string | undefined;
	/** A lower-case heading such as "white" or "home", by which a result can name the slot. */
	side: string | undefined;
	detailIndexes: Partial<Record<SlotField, number>>;
}

export const SIDE_HEADING = /^(white|black|home|away)$/i;
const RANKED_LIST = /ranking|ranked|standings|placements|placings|finish/;
const NUMBER_WORDS = ["one", "two", "three", "four", "five", "six"];
const NON_WINNERS = /\b(losers?|losing|others?|last|verlierer|perdants?)\b/;

function getWords(heading: string): string[] {
	return (
		foldName(separateWords(heading)).match(/\d+(?:st|nd|rd|th)?|\p{L}+/gu) ?? []
	);
}

export function getSlotLabel(heading: string): string | undefined {
	for (const word of getWords(heading)) {
		const number =
			word === "runner"
				? 2
				: (parseRank(word) ?? NUMBER_WORDS.indexOf(word) + 1);
		if (number) return String(number);
		if (/^[a-h]$/.test(word)) return word;
	}
	return undefined;
}

function createSlot(
	reader: RowReader,
	field: Field,
	index: number,
): PlayerSlot {
	const heading = reader.getHeading(index);
	const words = getWords(heading).join(" ");
	const label = getSlotLabel(heading);
	const isRanked =
		/\d(st|nd|rd|th)|^(first|second|third|\w+th)\b|runner|plac|platz|rank|pos/.test(
			words,
		);
	const team =
		field === "player" &&
		reader.indexesOf(field).length > 1 &&
		/^team /.test(words) &&
		label;
	return {
		index,
		field,
		label,
		rank: (isRanked && Number(label)) || undefined,
		isRankedList: field === "player" && !label && RANKED_LIST.test(words),
		team: team ? `Team ${team.toUpperCase()}` : undefined,
		side: SIDE_HEADING.test(words) ? words : undefined,
		detailIndexes: {},
	};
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
			Object.assign(winner, { rank: 1, label: "1" });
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
		const heading = reader.getHeading(index);
		const label = getSlotLabel(heading);
		return /opp|their/i.test(heading)
			? slots.find(({ field }) => field === "opponent")
			: slots.find((slot) => label && slot.label === label);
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
