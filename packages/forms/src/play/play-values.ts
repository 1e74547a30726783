import type { z } from "zod";
import type { Day } from "@lidlift/core/days";
import type { Game } from "@lidlift/core/games/schemas";
import {
	getResultChoice,
	type ResultChoice,
} from "@lidlift/core/plays/derive-result";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { formatScore, scoreIn } from "@lidlift/core/plays/scores";
import { toPlayer } from "@lidlift/core/plays/seats";
import {
	getSheetCategories,
	type ScoreSheet,
} from "@lidlift/core/score-sheets/usual-sheet";
import type { participantValues, playValues } from "./schemas";

export type ParticipantValues = z.infer<typeof participantValues>;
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

export function toParticipantValues(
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
