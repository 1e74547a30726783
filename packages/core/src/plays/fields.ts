import type { References } from "../collections/references";
import type { Participant, Play } from "./schemas";

export const PLAY_REFERENCES: References = {
	gameId: "games",
	expansionIds: "games",
	campaignId: "campaigns",
};

/** The plain fields of a play: those that edits, imports and the archive copy without a rule of their own. */
export const PLAY_DEFAULTS = {
	durationMin: null,
	place: null,
	notes: null,
	rule: "highest",
	unfinished: false,
	nobodyWon: false,
	categories: [],
	hasCustomCategories: false,
	variant: null,
	tags: [],
	campaignId: null,
} satisfies Partial<Play>;
export type PlayDetails = Pick<Play, keyof typeof PLAY_DEFAULTS>;

/** The plain fields of a participant. */
export const PARTICIPANT_DEFAULTS = {
	team: null,
	isWinner: false,
	rank: null,
	role: null,
	turnOrder: null,
	isStartPlayer: false,
	isNewPlayer: false,
} satisfies Partial<Participant>;
export type ParticipantDetails = Pick<
	Participant,
	keyof typeof PARTICIPANT_DEFAULTS
>;

function pickFields<Fields extends object>(
	defaults: Fields,
	source: Partial<Fields>,
): Fields {
	const fields = { ...defaults };
	for (const field in defaults)
		fields[field] = source[field] ?? defaults[field];
	return fields;
}

/** The plain fields of `source`, with defaults for those that it lacks. */
export function getPlayDetails(source: Partial<PlayDetails>): PlayDetails {
	return pickFields<PlayDetails>(PLAY_DEFAULTS, source);
}

export function getParticipantDetails(
	source: Partial<ParticipantDetails>,
): ParticipantDetails {
	return pickFields<ParticipantDetails>(PARTICIPANT_DEFAULTS, source);
}
