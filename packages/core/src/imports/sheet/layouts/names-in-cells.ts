import type { CsvRow } from "../../../csv/read-table";
import {
	findRemarkCells,
	parseNewWinners,
	parseWinnerNames,
} from "../match-winners";
import {
	findParticipant,
	markWinners,
	parsePlayers,
	upsertParticipant,
	type NamedParticipant,
	type PlayDraft,
} from "../participants";
import type { RowReader } from "../row-reader";
import { parseVerdict } from "../verdicts";
import { assignValues, hasRemark } from "./assign-values";
import {
	findPlayerSlots,
	getSlotLabel,
	SLOT_FIELDS,
	type PlayerSlot,
	type SlotField,
} from "./player-slots";
import { ScoreCategories } from "./score-categories";

const MAX_MULTI_PLAYER_SHARE = 0.25;
const SLOT_REFERENCE = /^(p|player|team)?[\s_]*(\d|[a-h])$/i;

/** Players' names are in cells: a list, numbered columns, a column for each rank, or a row for each player. */
export class NamesInCells {
	readonly isRowPerPlayer: boolean;
	private readonly categories: ScoreCategories;
	private readonly remarkCells: Set<string>;
	private readonly slots: PlayerSlot[];
	private readonly sharedIndexes: Map<SlotField, number[]>;
	/** In a winner column that has a 2 and no 0, a 1 is "Player 1" rather than "yes". */
	private readonly hasNumberedWinners: boolean;

	constructor(private readonly reader: RowReader) {
		({ slots: this.slots, sharedIndexes: this.sharedIndexes } =
			findPlayerSlots(reader));
		const playerCells = reader.getSampleValues("player");
		const winnerCells = reader.getSampleValues("winner");
		// A row-per-player log may still name a few teams ("Ana & Ben") in one cell.
		const lists = playerCells.filter((value) => parsePlayers(value).length > 1);
		this.isRowPerPlayer =
			this.slots.length === 1 &&
			reader.has("player") &&
			lists.length <= playerCells.length * MAX_MULTI_PLAYER_SHARE;
		this.hasNumberedWinners =
			winnerCells.includes("2") && !winnerCells.includes("0");
		this.remarkCells = findRemarkCells(winnerCells);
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
				return players.map((player) =>
					upsertParticipant(draft.participants, player),
				);
			draft.participants.push(...players);
			return players;
		});
		for (const [field, indexes] of this.sharedIndexes) {
			const cells = indexes.map((index) => this.reader.getCell(row, index));
			const cell = cells.join("\n").trimEnd();
			if (field === "winner")
				for (const result of cells.filter(Boolean))
					this.readSharedResult(result, sides, draft);
			else if (cell && !assignValues(draft.participants, field, cell, {}))
				draft.unassigned.push({ field, cell });
		}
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
			: parsePlayers(namesCell);
		if (isWinnerSlot && namesCell) draft.results.push(namesCell);
		for (const [index, player] of players.entries()) {
			if (slot.isRankedList && players.length > 1) player.rank = index + 1;
			if (slot.rank) player.rank = slot.rank;
			if (slot.team) player.team = slot.team;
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

	private readWinners(row: CsvRow, slot: PlayerSlot): NamedParticipant[] {
		const { reader } = this;
		const cell = reader.getCell(row, slot.index);
		// Under "Winning player names", or ahead of a named runner-up, even an unusual word is a name.
		const holdsNames =
			/names?$/i.test(reader.getHeading(slot.index)) ||
			this.slots.some(
				({ rank, index }) => rank === 2 && reader.getCell(row, index),
			);
		if (holdsNames && !parseVerdict(cell)) return parseWinnerNames(cell);
		return this.remarkCells.has(cell) ? [] : parseNewWinners(cell);
	}

	private readSharedResult(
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
		const isNamed = ({ label, side }: PlayerSlot): boolean =>
			side
				? [side, side.charAt(0)].includes(cell.toLowerCase())
				: isReference && label === getSlotLabel(cell);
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
