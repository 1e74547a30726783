import {
	trackTimestamps,
	writeFields,
	type TimestampTracker,
} from "../edits/field-timestamps";
import { invalid } from "../http/api-error";
import type { CheckedInput } from "../http/define-route";
import { limits } from "../limits";
import { applyCategoryRenames, updateCategoryNames } from "./category-renames";
import {
	BY_SCORES,
	deriveResult,
	dropStaleRanks,
	getResultChoice,
	transferChoice,
} from "./derive-result";
import { getPlayDetails } from "./fields";
import {
	buildParticipant,
	changeParticipants,
	validateParticipants,
} from "./participant-records";
import type { playRoutes } from "./routes";
import { TOO_MANY_CATEGORIES, type Play } from "./schemas";
import { profilePlayer } from "./seats";

export type PlayInput = CheckedInput<typeof playRoutes.createPlay>["body"];
export type PlayChange = CheckedInput<typeof playRoutes.updatePlay>["body"];

const DEPARTED = { profileId: null, guestName: "Anonymous", isAnonymous: true };

/** Adds each key of a participant's `categoryScores` to `categories`, as all of them count towards the total. */
function addScoredCategories(play: Play): Play {
	const scored = play.participants.flatMap((seat) =>
		Object.keys(seat.categoryScores),
	);
	const categories = [...new Set([...play.categories, ...scored])];
	// The request schema limits each participant's categories, not their union.
	if (categories.length > limits.categoriesPerPlay)
		throw invalid(TOO_MANY_CATEGORIES);
	return { ...play, categories };
}

/** `newId` makes the ids that the input leaves out. */
export function buildPlay(
	input: PlayInput,
	logger: { profileId: string; stamp: number },
	newId: () => string,
): Play {
	if (input.playedOn === null && !input.loggedAt)
		throw invalid("A play needs a date");
	const participants = input.participants.map((seat) =>
		buildParticipant({ ...seat, id: seat.id ?? newId() }),
	);
	validateParticipants(participants);
	const play = addScoredCategories({
		id: input.id ?? newId(),
		createdBy: logger.profileId,
		gameId: input.gameId,
		playedOn: input.playedOn,
		loggedAt: new Date(input.loggedAt ?? logger.stamp).toISOString(),
		...getPlayDetails(input),
		expansionIds: input.expansionIds ?? [],
		roundOf: input.roundOf ?? null,
		photoUrl: null,
		participants,
	});
	if (play.nobodyWon || hasExplicitWinners(input)) return play;
	const winnerIds = participants.flatMap(({ id, rank }) =>
		rank === 1 ? id : [],
	);
	return deriveResult(
		play,
		winnerIds.length > 0 ? { source: "manual", winnerIds } : BY_SCORES,
	);
}

/** A request with `isWinner` is stored as it was sent. */
function hasExplicitWinners({
	participants = [],
}: PlayInput | PlayChange): boolean {
	return participants.some(({ isWinner }) => isWinner !== undefined);
}

/** Equal for two versions of a play unless a value that determines the result differs. */
function serializeResultInputs({
	rule,
	unfinished,
	nobodyWon,
	participants,
}: Play): string {
	const seats = participants.map(({ id, team, total, rank }) => [
		id,
		team,
		total,
		rank,
	]);
	return JSON.stringify([rule, unfinished, nobodyWon, seats]);
}

/** Derives the result of `merged`, which is `stored` with the other fields of `change` applied. */
function mergeResult(
	stored: Play,
	merged: Play,
	change: PlayChange,
	timestamps: TimestampTracker,
): Play {
	if (!change.result && hasExplicitWinners(change)) {
		timestamps.claim("result");
		return merged;
	}
	let choice =
		change.result && timestamps.claim("result") ? change.result : null;
	if (!choice && merged.nobodyWon !== stored.nobodyWon)
		choice = merged.nobodyWon ? getResultChoice(merged) : BY_SCORES;
	if (
		!choice &&
		serializeResultInputs(merged) === serializeResultInputs(stored)
	)
		return merged;

	const play = deriveResult(
		merged,
		choice ??
			transferChoice(
				getResultChoice(stored),
				stored.participants,
				merged.participants,
			),
	);
	const setsRanks = change.participants?.some(({ rank }) => rank);
	return setsRanks ? play : { ...play, participants: dropStaleRanks(play) };
}

/** `timestamps` covers the play's fields and those of its participants. */
export function changePlay(
	stored: Play,
	requestedChange: PlayChange,
	timestamps: TimestampTracker = trackTimestamps(),
): Play {
	const play = applyCategoryRenames(stored, requestedChange, timestamps);
	const change = updateCategoryNames(requestedChange, play, timestamps.stamps);
	const {
		participants = [],
		removedParticipantIds = [],
		renamedCategories,
		previousCategories,
		result,
		...fields
	} = change;
	const seats = changeParticipants(
		play.participants,
		participants,
		removedParticipantIds,
		timestamps,
	);
	validateParticipants(seats, play.participants);
	const merged = addScoredCategories({
		...writeFields(play, fields, timestamps),
		participants: seats,
	});
	return mergeResult(play, merged, change, timestamps);
}

/** The people whom a write tags, and who must therefore be the logger's friends now. */
export function newlyTagged(play: Play, before?: Play): string[] {
	const seated = new Set(before?.participants.map((seat) => seat.profileId));
	return play.participants.flatMap(({ profileId }) =>
		profileId && profileId !== play.createdBy && !seated.has(profileId)
			? profileId
			: [],
	);
}

/** The play as the others see it once a tagged person has removed themselves. */
export function leavePlay(play: Play, profileId: string): Play {
	const participants = play.participants.map((seat) =>
		seat.profileId === profileId ? { ...seat, ...DEPARTED } : seat,
	);
	return { ...play, participants };
}

/** The play once a friend has accepted a guest's seat in it. */
export function takeSeat(
	play: Play,
	seatId: string | undefined,
	profileId: string,
): Play {
	const participants = play.participants.map((seat) =>
		seat.id === seatId ? { ...seat, ...profilePlayer(profileId) } : seat,
	);
	return { ...play, participants };
}
