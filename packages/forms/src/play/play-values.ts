import { z } from "zod";
import type { Day } from "@lidlift/core/days";
import { game, type Game } from "@lidlift/core/games/schemas";
import {
	getResultChoice,
	type ResultChoice,
} from "@lidlift/core/plays/derive-result";
import {
	playRule,
	type Participant,
	type Play,
} from "@lidlift/core/plays/schemas";
import { formatScore, scoreIn } from "@lidlift/core/plays/scores";
import { toPlayer } from "@lidlift/core/plays/seats";
import {
	getSheetCategories,
	type ScoreSheet,
} from "@lidlift/core/score-sheets/usual-sheet";

// A field with a default is missing from the drafts that 1.0 stored.

export const participantValues = z.object({
	id: z.string(),
	profileId: z.string().nullable(),
	/** Missing from a draft that 1.0 stored, and null for a guest who is new. */
	guestId: z.string().nullish(),
	guestName: z.string().nullable(),
	isAnonymous: z.boolean(),
	team: z.string().nullable(),
	/** As typed, one for each category. */
	scores: z.array(z.string()),
	/** A total typed in place of `scores`. It counts only while they are all blank. */
	typedTotal: z.string().default(""),
	rank: z.number().nullable().default(null),
	role: z.string().default(""),
	turnOrder: z.number().nullable().default(null),
	isStartPlayer: z.boolean().default(false),
	isNewPlayer: z.boolean().default(false),
});
export type ParticipantValues = z.infer<typeof participantValues>;

/** What the form holds. It takes anything that can be typed, since it also reads a stored draft. */
export const playValues = z.object({
	id: z.string(),
	game,
	playedOn: z.string().nullable(),
	duration: z.string(),
	/** When the running timer stood at zero. A clock time needs no ticking, so it outlives the app. */
	timerStartedAt: z.number().nullable(),
	/** The exact elapsed time of a stopped timer, which `duration` rounds. */
	timerElapsedMs: z.number().nullable().default(null),
	place: z.string(),
	variant: z.string().default(""),
	tags: z.array(z.string()).default([]),
	/** A tag that is typed and not yet added. It is saved too. */
	typedTag: z.string().default(""),
	notes: z.string(),
	rule: playRule,
	unfinished: z.boolean(),
	categories: z.array(z.string()),
	hasCustomCategories: z.boolean().default(false),
	seats: z.array(participantValues),
	/** "byScore" follows the rule. Anything else is the person's own word; a list holds seat ids. */
	winners: z.union([
		z.enum(["byScore", "everyone", "nobody"]),
		z.array(z.string()),
	]),
	/** True if the `winners` list holds only while they have the best total. */
	isTieBreak: z.boolean().default(false),
	expansions: z.array(game),
	campaignId: z.string().nullable().default(null),
});
export type PlayValues = z.infer<typeof playValues>;

/** One thing that a person does to the form. */
export type PlayStep = (values: PlayValues) => Partial<PlayValues>;

export function blankValues(
	id: string,
	game: Game,
	sheet: ScoreSheet,
	playedOn: Day,
): PlayValues {
	return {
		id,
		game,
		...sheet,
		playedOn,
		duration: "",
		timerStartedAt: null,
		timerElapsedMs: null,
		place: "",
		variant: "",
		tags: [],
		typedTag: "",
		hasCustomCategories: false,
		notes: "",
		unfinished: false,
		seats: [],
		winners: "byScore",
		isTieBreak: false,
		expansions: [],
		campaignId: null,
	};
}

export function valuesOfPlay(
	play: Play,
	game: Game,
	expansions: Game[],
): PlayValues {
	const categories = getSheetCategories(play);
	return {
		id: play.id,
		game,
		playedOn: play.playedOn,
		duration: String(play.durationMin ?? ""),
		timerStartedAt: null,
		timerElapsedMs: null,
		place: play.place ?? "",
		variant: play.variant ?? "",
		tags: play.tags,
		campaignId: play.campaignId,
		typedTag: "",
		notes: play.notes ?? "",
		rule: play.rule,
		unfinished: play.unfinished,
		categories,
		hasCustomCategories: play.hasCustomCategories,
		seats: play.participants.map((participant) =>
			toParticipantValues(participant, categories),
		),
		...toWinnerValues(getResultChoice(play)),
		expansions,
	};
}

function toParticipantValues(
	participant: Participant,
	categories: string[],
): ParticipantValues {
	const { id, team, rank, role, turnOrder, isStartPlayer, isNewPlayer, total } =
		participant;
	const scores = categories.map((category) => {
		const score = scoreIn(participant.categoryScores, category);
		return score === null ? "" : formatScore(score);
	});
	return {
		id,
		...toPlayer(participant),
		team,
		scores,
		typedTotal:
			total === null || scores.some(Boolean) ? "" : formatScore(total),
		rank,
		role: role ?? "",
		turnOrder,
		isStartPlayer,
		isNewPlayer,
	};
}

type WinnerValues = Pick<PlayValues, "winners" | "isTieBreak">;

export function toWinnerValues({
	source,
	winnerIds,
}: ResultChoice): WinnerValues {
	const isTieBreak = source === "tieBreak";
	if (source === "tieBreak" || source === "manual")
		return { winners: winnerIds, isTieBreak };
	return { winners: source === "scores" ? "byScore" : source, isTieBreak };
}

export function toResultChoice({
	winners,
	isTieBreak,
}: WinnerValues): ResultChoice {
	return Array.isArray(winners)
		? { source: isTieBreak ? "tieBreak" : "manual", winnerIds: winners }
		: { source: winners === "byScore" ? "scores" : winners, winnerIds: [] };
}
