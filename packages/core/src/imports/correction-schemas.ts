import { z } from "zod";
import { id } from "../field-schemas";

const changedValue = z.union([z.string(), z.number()]).nullable();

const fieldChange = z.object({
	/** In the user's words, such as "Ben's score". */
	label: z.string(),
	before: changedValue,
	after: changedValue,
	/** The values are ISO dates, which the device formats. */
	isDate: z.boolean().optional(),
});
export type FieldChange = z.infer<typeof fieldChange>;

const correctionDescription = z.object({
	kind: z.enum(["play", "game"]),
	gameName: z.string(),
	playedOn: z.string().nullable(),
	changes: z.array(fieldChange),
	/** More than `changes` has, for a very large play. */
	changeCount: z.int(),
});
export type CorrectionDescription = z.infer<typeof correctionDescription>;

export const correction = correctionDescription.extend({
	id,
	/** "outdated": the record was edited or deleted since, or a later import has a newer correction. */
	state: z.enum(["pending", "applied", "added", "dismissed", "outdated"]),
	/** The source has no id for the play, so it may be another play instead of a correction. */
	canAdd: z.boolean(),
});
export type Correction = z.infer<typeof correction>;

export const correctionDecision = z.object({
	action: z.enum(["apply", "dismiss", "add"]),
	/** By default, every pending correction. A dismissed one can still be applied or added by its id. */
	ids: z.array(id).max(500).optional(),
});
export type CorrectionDecision = z.infer<typeof correctionDecision>;
