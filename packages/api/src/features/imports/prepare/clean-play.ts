import { day, id } from "@lidlift/core/field-schemas";
import type {
	SourceGame,
	SourceParticipant,
	SourcePlay,
} from "@lidlift/core/imports/batch";
import { limits } from "@lidlift/core/limits";
import {
	getParticipantDetails,
	getPlayDetails,
} from "@lidlift/core/plays/fields";
import { parseScore } from "@lidlift/core/plays/parse-score";
import {
	participantFields,
	PLAIN_SCORE,
	playFields,
	type Participant,
} from "@lidlift/core/plays/schemas";
import { totalOf } from "@lidlift/core/plays/scores";
import { formatCount } from "@lidlift/core/words";
import type { Summary } from "../summary";
import { orUnknown, type CleanGame } from "./clean-game";
import { cleanTags } from "./clean-item";
import { cleanInstant, cleanName, cleanText } from "./clean-text";

/** With no guest name, the participant is the importer. */
export type CleanParticipant = Omit<Participant, "id" | "profileId">;

export interface CleanPlay extends Required<
	Omit<SourcePlay, "game" | "expansions" | "participants">
> {
	game: CleanGame;
	expansions: CleanGame[];
	participants: CleanParticipant[];
}

function cleanParticipants(
	participants: SourceParticipant[],
	notes: string[],
	summary: Summary,
): CleanParticipant[] {
	// Someone who played two hands is linked to only one of them.
	const mine = participants.find((participant) => participant.who === "me");
	return participants.map((participant) => {
		const name = cleanName(participant.name);
		const scores = new Map<string, number>();
		const typed =
			participant.categoryScores ??
			new Map([[PLAIN_SCORE, participant.score ?? ""]]);
		for (const [category, score] of typed) {
			const parsed =
				typeof score === "number" && Math.abs(score) <= limits.score
					? ({ kind: "score", value: score } as const)
					: parseScore(String(score));
			if (parsed.kind === "score")
				scores.set(cleanName(category) ?? PLAIN_SCORE, parsed.value);
			if (parsed.kind === "unreadable") {
				notes.push(
					`${participant === mine ? "My" : `${name ?? "A guest"}'s`} score: ${score}`,
				);
				summary.remark(
					"Scores that are no number or sum went into their plays' notes.",
				);
			}
		}
		const categoryScores = Object.fromEntries(scores);
		return {
			// With the spread first, V8 creates new hidden classes for every object, which doubles the time to parse a file.
			categoryScores,
			...getParticipantDetails(participant),
			guestId:
				participant.who === "guest" && name
					? orUnknown(id, participant.guestId)
					: null,
			guestName: participant === mine ? null : (name ?? "Anonymous"),
			isAnonymous:
				participant !== mine && (participant.who !== "guest" || !name),
			team: cleanName(participant.team),
			role: cleanName(participant.role),
			rank: participant.rank
				? orUnknown(participantFields.shape.rank, participant.rank)
				: null,
			turnOrder: participant.turnOrder
				? orUnknown(participantFields.shape.turnOrder, participant.turnOrder)
				: null,
			total: totalOf(categoryScores),
		};
	});
}

function findExcess({
	participants,
	categories,
	expansions,
}: CleanPlay): string | undefined {
	if (participants.length > limits.playersPerPlay)
		return `${limits.playersPerPlay} players`;
	if (categories.length > limits.categoriesPerPlay)
		return `${limits.categoriesPerPlay} score categories`;
	if (expansions.length > limits.expansionsPerPlay)
		return `${limits.expansionsPerPlay} expansions`;
	return undefined;
}

/** Gives nothing, and says why, for a play that can't be kept. */
export function cleanPlay(
	play: SourcePlay,
	gameOf: (game: SourceGame) => CleanGame | undefined,
	summary: Summary,
): CleanPlay | undefined {
	const game = gameOf(play.game);
	if (!game) return undefined;
	const lines = play.notes ? [play.notes] : [];
	const participants = cleanParticipants(play.participants, lines, summary);
	const notes = lines.join("\n");
	if (notes.length > limits.playNotesLength)
		summary.remark(
			`Play notes were cut to ${formatCount(limits.playNotesLength)} characters.`,
		);
	const playedOn = orUnknown(day, play.playedOn);
	if (!playedOn)
		summary.remark("Plays with no date are kept, at the end of your history.");

	const listed =
		play.categories?.flatMap((category) => cleanName(category) ?? []) ?? [];
	const clean: CleanPlay = {
		keys: play.keys,
		...getPlayDetails(play),
		game,
		playedOn,
		loggedAt: cleanInstant(play.loggedAt),
		durationMin: orUnknown(
			playFields.shape.durationMin,
			Math.round(play.durationMin ?? 0),
		),
		place: cleanName(play.place),
		variant: cleanName(play.variant),
		tags: cleanTags(play.tags ?? [], summary),
		notes: cleanText(notes, limits.playNotesLength) || null,

		categories: [
			...new Set(
				listed.concat(
					participants.flatMap((participant) =>
						Object.keys(participant.categoryScores),
					),
				),
			),
		],
		expansions:
			play.expansions?.flatMap((expansion) => gameOf(expansion) ?? []) ?? [],
		roundOf: play.roundOf ?? null,
		photo: play.photo ?? null,
		participants,
	};
	const excess = findExcess(clean);
	if (!excess) return clean;
	summary.skip(`A play with more than ${excess}`, game.name);
	return undefined;
}
