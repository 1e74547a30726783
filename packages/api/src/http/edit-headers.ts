import type { Request } from "express";
import { z } from "zod";
import { id } from "@lidlift/core/field-schemas";
import { invalid } from "@lidlift/core/http/api-error";
import { editHeaders } from "@lidlift/core/http/headers";
import type { EditMarks } from "../features/edits/apply-once";

export const editHeaderSchema = z
	.object({
		[editHeaders.id]: id.describe(
			"Idempotency key: a repeated request returns the first result",
		),
		[editHeaders.stamp]: z.coerce
			.number()
			.int()
			.min(0)
			.describe(
				"Time of the edit in Unix milliseconds. The latest write to a field wins",
			),
		[editHeaders.shelfId]: id.describe(
			"The household or profile whose shelf the edit is for",
		),
		[editHeaders.baseNoteHash]: z.coerce
			.number()
			.int()
			.min(0)
			.describe(
				"FNV-1a hash of the note that the edit replaces. A different stored text is kept as a replaced note",
			),
	})
	.partial();

export function readEditHeaders(request: Request): EditMarks {
	const { data, error } = editHeaderSchema.safeParse(
		Object.fromEntries(
			Object.values(editHeaders).map((name) => [name, request.get(name)]),
		),
	);
	if (error)
		throw invalid(`The ${error.issues[0]?.path.join()} header is not valid`);
	return {
		id: data[editHeaders.id],
		stamp: data[editHeaders.stamp],
		shelfId: data[editHeaders.shelfId],
		baseNoteHash: data[editHeaders.baseNoteHash],
	};
}
