import { day, id } from "@lidlift/core/field-schemas";
import { formatCount } from "@lidlift/core/formats";
import type {
	SourceGame,
	SourceParticipant,
	SourcePlay,
} from "@lidlift/core/imports/batch";
import { limits } from "@lidlift/core/limits";
import { memoizeByText } from "@lidlift/core/memoize-by-text";
import { getPlayDetails } from "@lidlift/core/plays/fields";
import { parseScore } from "@lidlift/core/plays/parse-score";
import {
	participantFields,
	playFields,
	type Participant,
} from "@lidlift/core/plays/schemas";
import { PLAIN_SCORE, totalOf } from "@lidlift/core/plays/scores";
import type { Summary } from "../summary";
import { orUnknown, type CleanGame } from "./clean-game";
import { cleanTags } from "./clean-item";
import { cleanInstant, cleanName, cleanText } from "./clean-text";

/** With no guest name, the participant is the importer. Default values are omitted, which keeps the spool small. */
export type CleanParticipant = Pick<
	Participant,
	"guestName" | "categoryScores" | "total"
> &
	Partial<Omit<Participant, "id" | "profileId">>;

export interface CleanPlay extends Required<
	Omit<SourcePlay, "game" | "expansions" | "participants">
> {
	game: CleanGame;
	expansions: CleanGame[];
	participants: CleanParticipant[];
}

const cleanDay = memoizeByText((text) => orUnknown(day, text));
const cleanId = memoizeByText((text) => orUnknown(id, text));

/** Calls `onUnreadable` for each score that is no number or sum. */
function cleanScores(
	{ score: plainScore, categoryScores }: SourceParticipant,
	onUnreadable: (score: string | number) => void,
): Participant["categoryScores"] {
	const scores: [string, number][] = [];
	const sources = categoryScores ?? [[PLAIN_SCORE, plainScore ?? ""] as const];
	for (const [category, score] of sources) {
		const parsed =
			typeof score === "number" && Math.abs(score) <= limits.score
				? ({ kind: "score", value: score } as const)
				: parseScore(String(score));
		if (parsed.kind === "score")
			scores.push([cleanName(category) ?? PLAIN_SCORE, parsed.value]);
		if (parsed.kind === "unreadable") onUnreadable(score);
	}
	return Object.fromEntries(scores);
}

function cleanParticipants(
	participants: SourceParticipant[],
	notes: string[],
	summary: Summary,
): CleanParticipant[] {
	const schemas = participantFields.shape;
	// Someone who played two hands is linked to only one of them.
	const me = participants.find(({ who }) => who === "me");
	return participants.map((source) => {
		const name = cleanName(source.name);
		const isNamedGuest = source.who === "guest" && name !== null;
		const categoryScores = cleanScores(source, (score) => {
			notes.push(
				`${source === me ? "My" : `${name ?? "A guest"}'s`} score: ${score}`,
			);
			summary.remark(
				"Scores that are no number or sum went into their plays' notes.",
			);
		});
		return {
			guestName: source === me ? null : (name ?? "Anonymous"),
			categoryScores,
			total: totalOf(categoryScores),
			guestId: (isNamedGuest && cleanId(source.guestId ?? "")) || undefined,
			isAnonymous: (source !== me && !isNamedGuest) || undefined,
			isWinner: source.isWinner || undefined,
			isStartPlayer: source.isStartPlayer || undefined,
			isNewPlayer: source.isNewPlayer || undefined,
			team: cleanName(source.team) ?? undefined,
			role: cleanName(source.role) ?? undefined,
			rank: orUnknown(schemas.rank, source.rank) ?? undefined,
			turnOrder: orUnknown(schemas.turnOrder, source.turnOrder) ?? undefined,
		} satisfies Record<keyof CleanParticipant, unknown>;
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
	const playedOn = cleanDay(play.playedOn ?? "");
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
