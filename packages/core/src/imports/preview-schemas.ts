import { z } from "zod";
import { day, id } from "../field-schemas";
import { gameFacts } from "../games/schemas";
import { shelfStatus } from "../shelf/schemas";
import { importCounts, importSource } from "./job-schemas";
import { mapping } from "./mapping-schemas";

const sheetOutline = z.object({
	mapping,
	columns: z.array(
		z.object({ heading: z.string(), examples: z.array(z.string()) }),
	),
	/** The rows that could be the header. */
	openingRows: z.array(z.object({ number: z.int(), text: z.string() })),
	/** A date that can be read two ways, and both readings. */
	ambiguousDate: z
		.object({ text: z.string(), dayFirst: day, monthFirst: day })
		.nullable(),
	/** Most frequent first. */
	playerNames: z.array(z.string()),
	/** What must be settled before the file can be imported. */
	problem: z
		.object({
			code: z.enum(["no_name_column", "ambiguous_dates", "no_rows"]),
			message: z.string(),
		})
		.nullable(),
});
export type SheetOutline = z.infer<typeof sheetOutline>;

const previewGame = gameFacts.extend({
	status: shelfStatus.nullable(),
	rating: z.int().nullable(),
});
export type PreviewGame = z.infer<typeof previewGame>;

const previewPlay = z.object({
	name: z.string(),
	playedOn: day.nullable(),
	seats: z.array(
		z.object({
			/** Null for the person importing. */
			guestName: z.string().nullable(),
			total: z.number().nullable(),
			isWinner: z.boolean(),
		}),
	),
});
export type PreviewPlay = z.infer<typeof previewPlay>;

export const importPreview = z.object({
	uploadId: id,
	name: z.string(),
	source: importSource,
	/** Rows, before they are matched with each other and with the shelf. */
	counts: importCounts,
	/** The first few of each. */
	games: z.array(previewGame),
	plays: z.array(previewPlay),
	remarks: z.array(z.string()),
	/** Null for a file that needs no mapping. */
	sheet: sheetOutline.nullable(),
});
export type ImportPreview = z.infer<typeof importPreview>;
