import { duplicatePlayer } from "../edits/errors";
import { writeFields, type TimestampTracker } from "../edits/field-timestamps";
import { invalid } from "../http/api-error";
import { limits } from "../limits";
import { getParticipantDetails } from "./fields";
import type { Participant, ScoreChanges } from "./schemas";
import { totalOf, type CategoryScores } from "./scores";
import { playerKey, profilePlayer, type Player } from "./seats";

type ParticipantInput = Partial<Omit<Participant, "total">> & {
	id: string;
	scoreChanges?: ScoreChanges;
};

/** The timestamp field of a participant's player. The name is stored, so it must not change. */
export function getPlayerField(participantId: string): string {
	return `${participantId}:occupant`;
}

/** The timestamp field of one score. */
export function getScoreField(participantId: string, category: string): string {
	return `${participantId}:score:${category}`;
}

function parsePlayer(input: ParticipantInput): Player | undefined {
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

export function buildParticipant(input: ParticipantInput): Participant {
	const player = parsePlayer(input);
	if (!player) throw invalid("Each player needs a name");
	const { id, categoryScores = {} } = input;
	const total = totalOf(categoryScores);
	return {
		id,
		...player,
		...getParticipantDetails(input),
		categoryScores,
		total,
	};
}

/** Each category has its own timestamp, so concurrent edits of different categories both apply. */
function mergeScores(
	stored: CategoryScores,
	{ id, categoryScores, scoreChanges }: ParticipantInput,
	timestamps: TimestampTracker,
): CategoryScores {
	const replacesAll =
		categoryScores && timestamps.claim(`${id}:categoryScores`);
	const removals = Object.keys(stored).map((name) => [name, null] as const);
	const changes: ScoreChanges = {
		...(replacesAll && { ...Object.fromEntries(removals), ...categoryScores }),
		...scoreChanges,
	};
	const scores = new Map(Object.entries(stored));
	for (const [category, score] of Object.entries(changes)) {
		if (!timestamps.claim(getScoreField(id, category))) continue;
		if (score === null) scores.delete(category);
		else scores.set(category, score);
	}
	return Object.fromEntries(scores);
}

function changeParticipant(
	participant: Participant,
	input: ParticipantInput,
	timestamps: TimestampTracker,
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
	const scores = mergeScores(participant.categoryScores, input, timestamps);
	const changed = writeFields(participant, fields, timestamps, `${id}:`);
	const player = parsePlayer(input);
	// A device that has not synced since a profile left the play still sends that profile's id.
	const isStale = participant.isAnonymous && player?.profileId;
	const replacesPlayer =
		player && !isStale && timestamps.claim(getPlayerField(participant.id));
	return {
		...changed,
		...(replacesPlayer && player),
		categoryScores: scores,
		total: totalOf(scores),
	};
}

export function changeParticipants(
	participants: readonly Participant[],
	inputs: readonly ParticipantInput[],
	removedIds: readonly string[],
	timestamps: TimestampTracker,
): Participant[] {
	const byId = new Map(
		participants.map((participant) => [participant.id, participant]),
	);
	for (const input of inputs) {
		const participant = byId.get(input.id);
		if (participant)
			byId.set(
				participant.id,
				changeParticipant(participant, input, timestamps),
			);
		// An input with no player is a change to a participant that has since been removed.
		else if (parsePlayer(input) && timestamps.claim(input.id))
			byId.set(input.id, buildParticipant(input));
	}
	for (const id of removedIds) if (timestamps.claim(id)) byId.delete(id);
	return [...byId.values()];
}

function listDuplicateParticipants(
	participants: readonly Participant[],
): Participant[] {
	const seen = new Set<string>();
	return participants.filter((participant) => {
		const key = playerKey(participant);
		if (key === null) return false;
		const isRepeat = seen.has(key);
		seen.add(key);
		return isRepeat;
	});
}

/** An imported play may already have two participants with one name, and stays editable. */
export function validateParticipants(
	participants: readonly Participant[],
	before: readonly Participant[] = [],
): void {
	if (participants.length > limits.playersPerPlay)
		throw invalid(`A play can have at most ${limits.playersPerPlay} players`);
	if (
		new Set(participants.map((participant) => participant.id)).size <
		participants.length
	)
		throw invalid("Each player needs an id of their own");
	const repeat =
		listDuplicateParticipants(participants)[
			listDuplicateParticipants(before).length
		];
	if (repeat) throw duplicatePlayer(repeat.guestName ?? "Someone");
}
