import { seatedTwice } from "../edits/errors";
import { writeFields, type Ledger } from "../edits/field-timestamps";
import { invalid } from "../http/api-error";
import { limits } from "../limits";
import { getParticipantDetails } from "./fields";
import type { Participant, ScoreChanges } from "./schemas";
import { totalOf, type CategoryScores } from "./scores";
import { playerKey, profilePlayer, type Player } from "./seats";

type SeatInput = Partial<Omit<Participant, "total">> & {
	id: string;
	scoreChanges?: ScoreChanges;
};

/** The stamp that covers who sits in a seat. */
export function occupantField(seatId: string): string {
	return `${seatId}:occupant`;
}

/** The timestamp field of one score. */
export function getScoreField(participantId: string, category: string): string {
	return `${participantId}:score:${category}`;
}

function occupantOf(input: SeatInput): Player | undefined {
	const { profileId, guestId = null, guestName, isAnonymous = false } = input;
	if (profileId && guestName)
		throw invalid("A player is a friend or a guest, not both");
	if (profileId) return profilePlayer(profileId);
	if (!guestName) return undefined;
	return {
		profileId: null,
		guestId: isAnonymous ? null : guestId,
		guestName,
		isAnonymous,
	};
}

export function buildSeat(input: SeatInput): Participant {
	const occupant = occupantOf(input);
	if (!occupant) throw invalid("Each player needs a name");
	const { id, categoryScores = {} } = input;
	const total = totalOf(categoryScores);
	return {
		id,
		...occupant,
		...getParticipantDetails(input),
		categoryScores,
		total,
	};
}

/** Each category has its own timestamp, so concurrent edits of different categories both apply. */
function mergeScores(
	stored: CategoryScores,
	{ id, categoryScores, scoreChanges }: SeatInput,
	ledger: Ledger,
): CategoryScores {
	const replacesAll = categoryScores && ledger.claim(`${id}:categoryScores`);
	const removals = Object.keys(stored).map((name) => [name, null] as const);
	const changes: ScoreChanges = {
		...(replacesAll && { ...Object.fromEntries(removals), ...categoryScores }),
		...scoreChanges,
	};
	const scores = new Map(Object.entries(stored));
	for (const [category, score] of Object.entries(changes)) {
		if (!ledger.claim(getScoreField(id, category))) continue;
		if (score === null) scores.delete(category);
		else scores.set(category, score);
	}
	return Object.fromEntries(scores);
}

function changeSeat(
	seat: Participant,
	input: SeatInput,
	ledger: Ledger,
): Participant {
	const {
		id,
		profileId,
		guestId,
		guestName,
		isAnonymous,
		categoryScores,
		scoreChanges,
		...fields
	} = input;
	const scores = mergeScores(seat.categoryScores, input, ledger);
	const changed = writeFields(seat, fields, ledger, `${id}:`);
	const occupant = occupantOf(input);
	// A device that has not heard of someone's leaving still names them in their old seat.
	const isStale = seat.isAnonymous && occupant?.profileId;
	const takesSeat =
		occupant && !isStale && ledger.claim(occupantField(seat.id));
	return {
		...changed,
		...(takesSeat && occupant),
		categoryScores: scores,
		total: totalOf(scores),
	};
}

export function changeSeats(
	seats: readonly Participant[],
	inputs: readonly SeatInput[],
	removedIds: readonly string[],
	ledger: Ledger,
): Participant[] {
	const byId = new Map(seats.map((seat) => [seat.id, seat]));
	for (const input of inputs) {
		const seat = byId.get(input.id);
		if (seat) byId.set(seat.id, changeSeat(seat, input, ledger));
		// With nobody named, it is a change to a seat that has since been removed.
		else if (occupantOf(input) && ledger.claim(input.id))
			byId.set(input.id, buildSeat(input));
	}
	for (const id of removedIds) if (ledger.claim(id)) byId.delete(id);
	return [...byId.values()];
}

function repeatedSeats(seats: readonly Participant[]): Participant[] {
	const seen = new Set<string>();
	return seats.filter((seat) => {
		const key = playerKey(seat);
		if (key === null) return false;
		const isRepeat = seen.has(key);
		seen.add(key);
		return isRepeat;
	});
}

/** An imported play may already seat two namesakes, and stays editable. */
export function checkSeats(
	seats: readonly Participant[],
	before: readonly Participant[] = [],
): void {
	if (seats.length > limits.playersPerPlay)
		throw invalid(`A play can have at most ${limits.playersPerPlay} players`);
	if (new Set(seats.map((seat) => seat.id)).size < seats.length)
		throw invalid("Each player needs an id of their own");
	const repeat = repeatedSeats(seats)[repeatedSeats(before).length];
	if (repeat) throw seatedTwice(repeat.guestName ?? "Someone");
}
