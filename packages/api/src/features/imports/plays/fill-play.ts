import { isDeepStrictEqual } from "node:util";
import { isDecided } from "@lidlift/core/plays/results";
import {
	PLAIN_SCORE,
	type Participant,
	type Play,
} from "@lidlift/core/plays/schemas";
import type { StoredPlay } from "../../plays/repository";
import { counterpart } from "./likeness";

const DETAILS = [
	"durationMin",
	"place",
	"notes",
	"expansionIds",
	"variant",
	"campaignId",
	"tags",
] as const;

/** The fields that `fillPlay` writes, in groups whose values depend on each other. */
export const FILLED_FIELD_GROUPS: (keyof Play)[][] = [
	...DETAILS.map((field) => [field]),
	["participants", "categories", "rule", "nobodyWon"],
];

function isBlank(value: Play[(typeof DETAILS)[number]]): boolean {
	return Array.isArray(value) ? value.length === 0 : value === null;
}

function fillSeat(
	seat: Participant,
	other: Participant,
	takesResult: boolean,
): Participant {
	// A score sheet spells out a plain total, and says nothing else.
	const isPlain = Object.keys(seat.categoryScores).every(
		(category) => category === PLAIN_SCORE,
	);
	const takesScores =
		seat.total === null || (isPlain && seat.total === other.total);
	return {
		...seat,
		team: seat.team ?? other.team,
		role: seat.role ?? other.role,
		rank:
			seat.rank ??
			(takesResult || seat.isWinner === other.isWinner ? other.rank : null),
		turnOrder: seat.turnOrder ?? other.turnOrder,
		isStartPlayer: seat.isStartPlayer || other.isStartPlayer,
		isNewPlayer: seat.isNewPlayer || other.isNewPlayer,
		...(takesResult && { isWinner: other.isWinner }),
		...(takesScores && {
			categoryScores: other.categoryScores,
			total: other.total,
		}),
	};
}

function fillScoreSheet(held: Play, source: Play): Partial<Play> {
	const isEmpty = held.participants.length === 0;
	const takesResult =
		!isDecided(held) &&
		(isEmpty ||
			source.participants.every(
				(seat) => !seat.isWinner || counterpart(seat, held),
			));
	const participants = isEmpty
		? source.participants
		: held.participants.map((seat) => {
				const other =
					counterpart(seat, held) === seat && counterpart(seat, source);
				return other ? fillSeat(seat, other, takesResult) : seat;
			});
	const scoredIn = (seats: Participant[]) =>
		new Set(seats.flatMap((seat) => Object.keys(seat.categoryScores)));
	const [before, after] = [scoredIn(held.participants), scoredIn(participants)];
	const categories = new Set([
		...held.categories.filter(
			(category) => after.has(category) || !before.has(category),
		),
		...source.categories.filter((category) => after.has(category)),
	]);
	return {
		participants,
		categories: [...categories],
		rule: held.rule === "highest" ? source.rule : held.rule,
		nobodyWon: takesResult ? source.nobodyWon : held.nobodyWon,
	};
}

/** The play with its blanks filled from the source, or nothing if that adds nothing. An edit is never overwritten. */
export function fillPlay(
	held: StoredPlay,
	source: Play,
): StoredPlay | undefined {
	const blanks = DETAILS.filter(
		(field) => isBlank(held[field]) && !held.stamps[field],
	);
	const isEdited = Object.keys(held.stamps).length > 0;
	const filled = {
		...held,
		...Object.fromEntries(blanks.map((field) => [field, source[field]])),
		...(!isEdited && fillScoreSheet(held, source)),
	};
	return isDeepStrictEqual(filled, held) ? undefined : filled;
}
