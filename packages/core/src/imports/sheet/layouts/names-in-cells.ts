import type { CsvRow } from "../../../csv/read-table";
import { guestKey } from "../../../guests/guest-index";
import { foldName } from "../../../names";
import { canMean } from "../headings";
import { parseNewWinners, parseWinnerNames } from "../match-winners";
import { parsePlayers } from "../parse-players";
import {
	findParticipant,
	markWinners,
	upsertParticipant,
	type NamedParticipant,
	type PlayDraft,
} from "../participants";
import type { RowReader } from "../row-reader";
import { parseVerdict } from "../verdicts";
import { assignToNamedTeams, assignValues, hasRemark } from "./assign-values";
import { createPlayerParser } from "./create-player-parser";
import {
	findLabelledSlots,
	findPlayerSlots,
	SIDE_HEADING,
	SLOT_FIELDS,
	type PlayerSlot,
	type SlotField,
} from "./player-slots";
import { ScoreCategories } from "./score-categories";

const MAX_MULTI_PLAYER_SHARE = 0.25;
const SLOT_REFERENCE = /^(p|player|team)?[\s_]*(\d|[a-h])$/i;
const EMPTY_SLOT = /^(x|[Nn]one|[Nn]obody|[Ee]mpty)$/;
const TIE_MARK = /\s*\(tied?\)/i;

/** True if `cell` is words of the slot's heading, or the initial of a heading such as "White". */
function namesSide({ side }: PlayerSlot, cell: string): boolean {
	if (!side) return false;
	const text = foldName(cell);
	return text.length > 1
		? ` ${side} `.includes(` ${text} `)
		: SIDE_HEADING.test(side) && side.charAt(0) === text;
}

/** A name that another column repeats is the same person, unless it is a placeholder or the two have different scores. */
function addToPlay(
	participants: NamedParticipant[],
	player: NamedParticipant,
): NamedParticipant {
	const { score } = findParticipant(participants, player.name) ?? {};
	const hasOtherScore = score && player.score && score !== player.score;
	if (player.who !== "anonymous" && !hasOtherScore)
		return upsertParticipant(participants, player);
	participants.push(player);
	return player;
}

/** Players' names are in cells: a list, numbered columns, a column for each rank, or a row for each player. */
export class NamesInCells {
	readonly isRowPerPlayer: boolean;
	private readonly isRowPerTeam: boolean;
	/** Among winners such as "A" and "M", "L" is an initial rather than a loss. */
	private readonly hasInitials: boolean;
	private readonly categories: ScoreCategories;
	private readonly parseCell: (cell: string) => NamedParticipant[];
	private readonly slots: PlayerSlot[];
	private readonly sharedIndexes: Map<SlotField, number[]>;
	/** In a winner column that has a 2 and no 0, a 1 is "Player 1" rather than "yes". */
	private readonly hasNumberedWinners: boolean;
	/** True if the headings are factions, by which the winner column names the players. */
	private readonly hasRoleHeadings: boolean;

	/** `nonPersonKeys` are the `guestKey`s of the words in a winner column that are not people. */
	constructor(
		private readonly reader: RowReader,
		private readonly nonPersonKeys: ReadonlySet<string>,
	) {
		({ slots: this.slots, sharedIndexes: this.sharedIndexes } =
			findPlayerSlots(reader));
		const playerCells = reader.getSampleValues("player");
		const winnerCells = reader.getSampleValues("winner");
		this.parseCell = createPlayerParser(reader);
		// A row-per-player log may still name a few teams ("Ana & Ben") in one cell.
		const lists = playerCells.filter(
			(value) => this.parseCell(value).length > 1,
		);
		this.isRowPerTeam =
			this.slots.length === 1 &&
			canMean(reader.headings("player").join(), "team");
		this.isRowPerPlayer =
			this.slots.length === 1 &&
			reader.has("player") &&
			(this.isRowPerTeam ||
				lists.length <= playerCells.length * MAX_MULTI_PLAYER_SHARE);
		this.hasInitials = winnerCells.some(
			(cell) =>
				/^\p{L}$/u.test(cell) && !/[td]/i.test(cell) && !parseVerdict(cell),
		);
		this.hasNumberedWinners =
			winnerCells.includes("2") && !winnerCells.includes("0");
		this.hasRoleHeadings = this.slots.some(
			(slot) =>
				!slot.team &&
				!SIDE_HEADING.test(slot.side ?? "") &&
				winnerCells.some((cell) => namesSide(slot, cell)),
		);
		this.categories = new ScoreCategories(reader);
	}

	readRow(row: CsvRow): PlayDraft {
		const draft: PlayDraft = {
			participants: [],
			results: [],
			unassigned: [],
			notes: [],
		};
		const sides = this.slots.map((slot) => {
			const players = this.readSlot(row, slot, draft);
			// Within one cell, a repeated name is a second person.
			if (draft.participants.length > 0)
				return players.map((player) => addToPlay(draft.participants, player));
			draft.participants.push(...players);
			return players;
		});
		for (const [field, indexes] of this.sharedIndexes) {
			const cells = indexes.map((index) => this.reader.getCell(row, index));
			const cell = cells.join("\n").trimEnd();
			if (field === "winner")
				for (const result of cells.filter(Boolean))
					this.readSharedResult(row, result, sides, draft);
			else if (
				cell &&
				!assignValues(draft.participants, field, cell, {}) &&
				!assignToNamedTeams(draft.participants, field, cell)
			)
				draft.unassigned.push({ field, cell });
		}
		this.readLosers(row, sides, draft);
		const [player] = draft.participants;
		if (player && this.isRowPerPlayer) this.categories.addRow(row, player);
		return draft;
	}

	private readSlot(
		row: CsvRow,
		slot: PlayerSlot,
		draft: PlayDraft,
	): NamedParticipant[] {
		const namesCell = this.reader.getCell(row, slot.index);
		const isWinnerSlot = slot.field === "winner";
		const players = isWinnerSlot
			? this.readWinners(row, slot)
			: this.parseCell(namesCell.replace(TIE_MARK, "").replace(EMPTY_SLOT, ""));
		if (isWinnerSlot && namesCell) draft.results.push(namesCell);
		for (const [index, player] of players.entries()) {
			if (slot.isRankedList && players.length > 1) player.rank ??= index + 1;
			if (slot.isWinnerFirst && index === 0) player.isWinner = true;
			if (slot.rank) player.rank = this.readRank(row, slot);
			if (player.rank === 1 && TIE_MARK.test(namesCell)) player.isWinner = true;
			if (slot.team) player.team = slot.team;
			if (this.isRowPerTeam && players.length > 1) player.team = namesCell;
			if (this.hasRoleHeadings)
				player.role = this.reader.getHeading(slot.index);
		}
		const isOneSide =
			this.isRowPerPlayer || isWinnerSlot || this.slots.length > 1;
		for (const field of SLOT_FIELDS) {
			const index = slot.detailIndexes[field];
			const cell = index === undefined ? "" : this.reader.getCell(row, index);
			// Formulas fill an unused slot with zeros.
			if (!cell || (players.length === 0 && cell === "0")) continue;
			if (field === "winner")
				readOwnResult(cell, isOneSide ? players : [], draft);
			else if (!assignValues(players, field, cell, { namesCell, isOneSide }))
				draft.unassigned.push({ field, cell });
			else if (hasRemark(cell)) draft.notes.push(`${namesCell}: ${cell}`);
		}
		return players;
	}

	/** Where a row names its losers but no winner, the others of more than two may not all have won, so the cell is kept. */
	private readLosers(
		row: CsvRow,
		sides: NamedParticipant[][],
		draft: PlayDraft,
	): void {
		if (draft.results.length > 0 || this.slots.length < 2) return;
		this.slots.forEach(({ index, namesLosers }, slotIndex) => {
			const cell = namesLosers && this.reader.getCell(row, index);
			if (!cell) return;
			for (const loser of sides[slotIndex] ?? []) loser.isWinner ??= false;
			if (draft.participants.some(({ isWinner }) => isWinner === undefined))
				draft.notes.push(`${this.reader.getHeading(index)}: ${cell}`);
		});
	}

	/** Adjacent ranks whose cells are both marked "(tie)" share the better one. */
	private readRank(row: CsvRow, slot: PlayerSlot): number | undefined {
		const isTied = ({ index }: PlayerSlot): boolean =>
			TIE_MARK.test(this.reader.getCell(row, index));
		const better = this.slots.find(
			({ rank }) => rank && rank + 1 === slot.rank,
		);
		return better && isTied(slot) && isTied(better)
			? this.readRank(row, better)
			: slot.rank;
	}

	private readWinners(row: CsvRow, slot: PlayerSlot): NamedParticipant[] {
		const { reader } = this;
		const cell = reader.getCell(row, slot.index);
		if (this.hasInitials && /^\p{L}$/u.test(cell)) return parsePlayers(cell);
		// Under "Winning player names", or ahead of a named runner-up, even an unusual word is a name.
		const holdsNames =
			slot.holdsOnlyNames ||
			this.slots.some(
				({ rank, index }) => rank === 2 && reader.getCell(row, index),
			);
		if (holdsNames && !parseVerdict(cell)) return parseWinnerNames(cell);
		const winners = parseNewWinners(cell);
		return winners.some(({ name }) => this.nonPersonKeys.has(guestKey(name)))
			? []
			: winners;
	}

	private readSharedResult(
		row: CsvRow,
		cell: string,
		sides: NamedParticipant[][],
		draft: PlayDraft,
	): void {
		const isReference =
			SLOT_REFERENCE.test(cell) &&
			(cell.length > 1 ||
				(/\d/.test(cell)
					? this.hasNumberedWinners
					: this.slots.some(({ team }) => team)));
		const labelledSlots = isReference
			? findLabelledSlots(this.slots, cell)
			: [];
		const isNamed = (slot: PlayerSlot): boolean =>
			labelledSlots.includes(slot) ||
			namesSide(slot, cell) ||
			this.reader.getCell(row, slot.index) === cell;
		const winners = this.slots.flatMap((slot, index) =>
			isNamed(slot) ? (sides[index] ?? []) : [],
		);
		if (winners.length > 0) markWinners(winners);
		else draft.results.push(cell);
	}
}

/** "Won" and "Lost" apply to `side`. Anything else, such as a name, is the whole play's result. */
function readOwnResult(
	cell: string,
	side: NamedParticipant[],
	draft: PlayDraft,
): void {
	const verdict = findParticipant(side, cell) ? null : parseVerdict(cell);
	if (side.length === 0 || (verdict !== "won" && verdict !== "lost"))
		draft.results.push(cell);
	else for (const player of side) player.isWinner = verdict === "won";
}
