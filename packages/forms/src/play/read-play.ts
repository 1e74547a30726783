import { deriveResult } from "@lidlift/core/plays/derive-result";
import { parseScore } from "@lidlift/core/plays/parse-score";
import type { Result } from "@lidlift/core/plays/results";
import { isRoundSheet } from "@lidlift/core/plays/round-sheet";
import type { Participant, Play } from "@lidlift/core/plays/schemas";
import { PLAIN_SCORE, totalOf } from "@lidlift/core/plays/scores";
import { uniteTags } from "@lidlift/core/shelf/tags";
import { countStartedRows, hasRowScores, usesTypedTotal } from "./cells";
import {
	toResultChoice,
	type ParticipantValues,
	type PlayValues,
} from "./play-values";

/** The parts of a play that its form decides. */
export type EnteredPlay = Omit<
	Play,
	"createdBy" | "loggedAt" | "roundOf" | "photoUrl"
>;

function readScores(
	values: PlayValues,
	seat: ParticipantValues,
): [string, number][] {
	if (values.rule === "noPoints") return [];
	const [categories, texts] = usesTypedTotal(seat)
		? [[PLAIN_SCORE], [seat.typedTotal]]
		: [values.categories, seat.scores];
	return categories.flatMap((category, row) => {
		const parsed = parseScore(texts[row] ?? "");
		return parsed.kind === "score" ? [[category.trim(), parsed.value]] : [];
	});
}

/** The totals and winners, as the form stands. */
export function readResult(values: PlayValues): Result {
	const participants = values.seats.map((seat) => {
		const { scores, typedTotal, role, ...fields } = seat;
		const categoryScores = Object.fromEntries(readScores(values, seat));
		return {
			...fields,
			role: role.trim() || null,
			isWinner: false,
			categoryScores,
			total: totalOf(categoryScores),
		};
	});
	const { rule, unfinished } = values;
	return deriveResult(
		{ rule, unfinished, nobodyWon: false, participants },
		toResultChoice(values),
	);
}

export function readParticipants(values: PlayValues): Participant[] {
	return readResult(values).participants;
}

/** Leaves out the rounds that were not played, and a default sheet on which only totals were entered. */
function readCategories(values: PlayValues): string[] {
	const { seats, hasCustomCategories } = values;
	const names = values.categories.map((category) => category.trim());
	const isSheetUsed = seats.some(hasRowScores);
	const rows =
		isSheetUsed && isRoundSheet(names)
			? names.slice(0, countStartedRows(values))
			: names;
	if (!seats.some(usesTypedTotal)) return rows;
	return isSheetUsed || hasCustomCategories
		? [...new Set([...rows, PLAIN_SCORE])]
		: [PLAIN_SCORE];
}

function readMinutes(duration: string): number | null {
	if (duration.trim() === "") return null;
	return /^\s*\d+\s*$/.test(duration) ? Number(duration) : NaN;
}

export function readTags({ tags, typedTag }: PlayValues): string[] {
	return typedTag.trim() ? uniteTags(tags, [typedTag.trim()]) : tags;
}

export function readPlay(values: PlayValues): EnteredPlay {
	return {
		id: values.id,
		gameId: values.game.id,
		playedOn: values.playedOn,
		durationMin: readMinutes(values.duration),
		place: values.place.trim() || null,
		notes: values.notes.trim() ? values.notes : null,
		rule: values.rule,
		unfinished: values.unfinished,
		nobodyWon: values.winners === "nobody",
		categories: readCategories(values),
		hasCustomCategories: values.hasCustomCategories,
		variant: values.variant.trim() || null,
		tags: readTags(values),
		campaignId: values.campaignId,
		expansionIds: values.expansions.map((expansion) => expansion.id),
		participants: readParticipants(values),
	};
}
