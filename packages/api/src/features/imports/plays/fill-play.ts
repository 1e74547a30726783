import { isDeepStrictEqual } from "node:util";
import { mapValues } from "es-toolkit";
import {
	PARTICIPANT_DEFAULTS,
	type ParticipantDetails,
} from "@lidlift/core/plays/fields";
import { isDecided } from "@lidlift/core/plays/results";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { PLAIN_SCORE } from "@lidlift/core/plays/scores";
import type { StoredPlay } from "../../plays/repository";
import { hasRedundantNotes } from "./has-redundant-notes";
import { counterpart } from "./likeness";
import { pairParticipants } from "./pair-participants";

export const DETAILS = [
	"durationMin",
	"place",
	"notes",
	"expansionIds",
	"variant",
	"campaignId",
	"tags",
] as const;

/** The fields that `fillPlay` and `correctPlay` write, except the game, in groups whose values depend on each other. */
export const FILLED_FIELD_GROUPS: (keyof Play)[][] = [
	...DETAILS.map((field) => [field]),
	["playedOn"],
	["unfinished"],
	["participants", "categories", "rule", "nobodyWon"],
];

const NON_SHEET_STAMPS: string[] = [...DETAILS, "playedOn", "photo", "deleted"];

export function isBlank(value: Play[(typeof DETAILS)[number]]): boolean {
	return Array.isArray(value) ? value.length === 0 : value === null;
}

export function hasPlainScore({ categoryScores }: Participant): boolean {
	return Object.keys(categoryScores).every(
		(category) => category === PLAIN_SCORE,
	);
}

/** The score sheet's rows once `participants` replace those of `stored`. */
export function mergeCategories(
	stored: Play,
	source: Play,
	participants: Participant[],
): string[] {
	const listScored = (players: Participant[]) =>
		new Set(
			players.flatMap(({ categoryScores }) => Object.keys(categoryScores)),
		);
	const [before, after] = [
		listScored(stored.participants),
		listScored(participants),
	];
	return [
		...new Set([
			...stored.categories.filter(
				(category) => after.has(category) || !before.has(category),
			),
			...source.categories.filter((category) => after.has(category)),
		]),
	];
}

/** Takes each plain field from the version of a participant that `selectVersion` returns for it. */
export function mergeParticipantDetails(
	selectVersion: (field: keyof ParticipantDetails) => ParticipantDetails,
): ParticipantDetails {
	return mapValues(
		PARTICIPANT_DEFAULTS,
		(_, field) => selectVersion(field)[field],
	) as ParticipantDetails;
}

function fillParticipant(
	participant: Participant,
	other: Participant,
	takesResult: boolean,
	takesStartPlayer: boolean,
): Participant {
	// A score sheet spells out a plain total, and says nothing else.
	const takesScores =
		participant.total === null ||
		(hasPlainScore(participant) && participant.total === other.total);
	return {
		...participant,
		...mergeParticipantDetails((field) =>
			participant[field] ? participant : other,
		),
		isWinner: (takesResult ? other : participant).isWinner,
		rank:
			participant.rank ??
			(takesResult || participant.isWinner === other.isWinner
				? other.rank
				: null),
		isStartPlayer: takesStartPlayer
			? other.isStartPlayer
			: participant.isStartPlayer,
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
				(participant) =>
					!participant.isWinner || counterpart(participant, held),
			));
	const pairs = pairParticipants(held, source);
	const takesStartPlayer = !held.participants.some(
		({ isStartPlayer }) => isStartPlayer,
	);
	const participants = isEmpty
		? source.participants
		: held.participants.map((participant) => {
				const other = pairs.get(participant);
				// Without a unique name, only an equal result shows that the two are one player.
				const isSamePlayer =
					counterpart(participant, held) === participant ||
					(other?.total === participant.total &&
						other.isWinner === participant.isWinner);
				return other && isSamePlayer
					? fillParticipant(participant, other, takesResult, takesStartPlayer)
					: participant;
			});
	return {
		participants,
		categories: mergeCategories(held, source, participants),
		rule: held.rule === "highest" ? source.rule : held.rule,
		nobodyWon: takesResult ? source.nobodyWon : held.nobodyWon,
	};
}

/** The play with its blanks filled from the source, or nothing if that adds nothing. An edit is never overwritten. */
export function fillPlay(
	held: StoredPlay,
	source: Play,
	{ isReimport }: { isReimport: boolean },
): StoredPlay | undefined {
	const blanks = DETAILS.filter(
		(field) => isBlank(held[field]) && !held.stamps[field],
	);
	const isSheetEdited = Object.keys(held.stamps).some(
		(key) => !NON_SHEET_STAMPS.includes(key),
	);
	const filled = {
		...held,
		...Object.fromEntries(blanks.map((field) => [field, source[field]])),
		...(!isSheetEdited && fillScoreSheet(held, source)),
	};
	if (isReimport && !held.stamps.notes && hasRedundantNotes(filled, source))
		filled.notes = source.notes;
	return isDeepStrictEqual(filled, held) ? undefined : filled;
}
