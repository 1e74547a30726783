import type { z } from "zod";
import { today } from "@lidlift/core/days";
import { parseScore } from "@lidlift/core/plays/parse-score";
import { playFields } from "@lidlift/core/plays/schemas";
import { usesTypedTotal } from "./cells";
import type { PlayValues } from "./play-values";
import { readPlay } from "./read-play";

type Part =
	"playedOn" | "duration" | "scores" | "place" | "notes" | "variant" | "tags";

/** A message for each part of the form that is wrong. */
export type PlayProblems = Partial<Record<Part, string>>;

function problemWith(shape: z.ZodType, value: unknown): string | undefined {
	return shape.safeParse(value).error?.issues[0]?.message;
}

export function findCategoryProblem(categories: string[]): string | undefined {
	const names = categories.map((category) => category.trim());
	const repeat = names.find((name, row) => names.indexOf(name) < row);
	return (
		problemWith(playFields.shape.categories, names) ??
		(repeat && `Two categories are named ${repeat}`)
	);
}

function findScoreProblem(values: PlayValues): string | undefined {
	if (values.rule === "noPoints") return undefined;
	const unreadable = values.seats
		.flatMap((seat) => (usesTypedTotal(seat) ? seat.typedTotal : seat.scores))
		.find((typed) => parseScore(typed).kind === "unreadable");
	return (
		unreadable &&
		`“${unreadable}” is not a score. Type a number up to a billion, or a sum such as 12+7−3.`
	);
}

/** Checks the form with the server's own field rules. Undefined when it can be saved. */
export function findProblems(values: PlayValues): PlayProblems | undefined {
	const play = readPlay(values);
	const { playedOn, durationMin, place, notes, variant, tags } =
		playFields.shape;
	const problems: PlayProblems = {
		playedOn:
			problemWith(playedOn.nullable(), play.playedOn) ??
			(play.playedOn && play.playedOn > today()
				? "That date is in the future. Choose today or earlier."
				: undefined),
		duration: problemWith(durationMin, play.durationMin),
		scores: findCategoryProblem(values.categories) ?? findScoreProblem(values),
		place: problemWith(place, play.place),
		notes: problemWith(notes, play.notes),
		variant: problemWith(variant, play.variant),
		tags: problemWith(tags, play.tags),
	};
	return Object.values(problems).some(Boolean) ? problems : undefined;
}
