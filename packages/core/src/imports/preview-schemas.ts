import { z } from "zod";
import { day, id } from "../field-schemas";
import { gameFacts } from "../games/schemas";
import { shelfStatus } from "../shelf/schemas";
import { importCounts, importSource } from "./job-schemas";
import { mapping, numberMeaning } from "./mapping-schemas";

/** What must be settled before a file can be imported. */
const importProblem = z.object({
	code: z.enum([
		"no_name_column",
		"no_game",
		"no_rows",
		"ambiguous_dates",
		"ambiguous_numbers",
		"ambiguous_plays",
		"ambiguous_winners",
		"unknown_player",
	]),
	message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblem>;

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
	/** Words in the winner column that may or may not be people. */
	uncertainWinners: z.array(z.string()),
	/** Games with no known rule, in which only the scores show who won. */
	gamesWithoutRule: z.array(z.string()),
	problem: importProblem.nullable(),
});
export type SheetOutline = z.infer<typeof sheetOutline>;

const previewGame = gameFacts.extend({
	status: shelfStatus.nullable(),
	rating: z.number().nullable(),
});
export type PreviewGame = z.infer<typeof previewGame>;

const previewPlay = z.object({
	name: z.string(),
	playedOn: day.nullable(),
	unfinished: z.boolean(),
	nobodyWon: z.boolean(),
	/** The participants. Installed apps read them under this name. */
	seats: z.array(
		z.object({
			/** Null for the person importing. */
			guestName: z.string().nullable(),
			total: z.number().nullable(),
			isWinner: z.boolean(),
			rank: z.int().nullable(),
			role: z.string().nullable(),
		}),
	),
});
export type PreviewPlay = z.infer<typeof previewPlay>;

const previewPerson = z.object({
	name: z.string(),
	isMe: z.boolean(),
	playCount: z.int(),
	winCount: z.int(),
});
export type PreviewPerson = z.infer<typeof previewPerson>;

export const importPreview = z.object({
	uploadId: id,
	name: z.string(),
	source: importSource,
	/** Rows, before they are matched with each other and with the shelf. */
	counts: importCounts,
	/** The first few of each. */
	games: z.array(previewGame),
	plays: z.array(previewPlay),
	/** After merges, by play count descending, up to MAX_LISTED_PEOPLE. */
	people: z.array(previewPerson),
	/** The first plays under each possible meaning of the players' numbers. Empty if they are plainly scores. */
	readings: z.array(
		z.object({ numbers: numberMeaning, plays: z.array(previewPlay) }),
	),
	/** A workbook's non-empty sheets. */
	worksheets: z.array(z.object({ name: z.string(), rowCount: z.int() })),
	problem: importProblem.nullable(),
	remarks: z.array(z.string()),
	/** Null for a file that needs no mapping. */
	sheet: sheetOutline.nullable(),
});
export type ImportPreview = z.infer<typeof importPreview>;
