import {
	dropStaleRanks,
	transferChoice,
} from "@lidlift/core/plays/derive-result";
import type { Result } from "@lidlift/core/plays/results";
import {
	toResultChoice,
	toWinnerValues,
	type PlayStep,
	type PlayValues,
} from "./play-values";
import { readResult } from "./read-play";

function hasChanged(
	before: Result,
	after: Result,
	field: "team" | "total" | "isWinner",
): boolean {
	return after.participants.some((participant) => {
		const previous = before.participants.find(
			({ id }) => id === participant.id,
		);
		return previous && previous[field] !== participant[field];
	});
}

/** Returns the fields that `step` changes, and the chosen winners and ranks that must change with them. */
export function applyStep(
	values: PlayValues,
	step: PlayStep | Partial<PlayValues>,
): Partial<PlayValues> {
	const changes = { ...(typeof step === "function" ? step(values) : step) };
	if (!changes.seats && !changes.winners) return changes;

	const before = readResult(values);
	if (!changes.winners && Array.isArray(values.winners)) {
		const { participants } = readResult({ ...values, ...changes });
		const choice = transferChoice(
			toResultChoice(values),
			before.participants,
			participants,
		);
		Object.assign(changes, toWinnerValues(choice));
	}

	const seats = changes.seats ?? values.seats;
	if (seats.every(({ rank }) => rank === null)) return changes;
	const after = readResult({ ...values, ...changes });
	const hasResultChanged =
		hasChanged(before, after, "total") || hasChanged(before, after, "isWinner");
	const areRanksStale =
		hasChanged(before, after, "team") ||
		(hasResultChanged && dropStaleRanks(after) !== after.participants);
	return areRanksStale
		? { ...changes, seats: seats.map((seat) => ({ ...seat, rank: null })) }
		: changes;
}
