import { z } from "zod";
import { shortText } from "../field-schemas";
import { shelfStatus } from "../shelf/schemas";

export const GAME_FIELDS = [
	"name",
	"bggId",
	"year",
	"players",
	"minPlayers",
	"maxPlayers",
	"minutes",
	"hours",
	"difficulty",
	"rating",
	"stars",
	"favorite",
	"tags",
	"note",
	"status",
	"owned",
	"wishlist",
	"expansion",
	"added",
] as const;

export const PLAY_FIELDS = [
	"name",
	"bggId",
	"date",
	"player",
	"score",
	"winner",
	"playerScore",
	"opponent",
	"myScore",
	"winnerScore",
	"rank",
	"team",
	"minutes",
	"hours",
	"place",
	"note",
	"playId",
	"quantity",
	"unfinished",
] as const;

const field = z.enum([...GAME_FIELDS, ...PLAY_FIELDS]);
export type Field = z.infer<typeof field>;

/** These can come from several columns; every other field has one. */
export const REPEATABLE_FIELDS: ReadonlySet<Field> = new Set([
	"tags",
	"note",
	"wishlist",
	"player",
	"score",
	"winner",
	"playerScore",
	"opponent",
	"team",
]);

export const mapping = z.object({
	kind: z.enum(["games", "plays"]),
	/** The header's row number, or 0 when the file has none. */
	headerRow: z.int().min(0),
	/** What each column holds, from the left. Null leaves it out. */
	columns: z.array(field.nullable()),
	/** Null while nothing says how to read 03/04/2024. */
	dateOrder: z.enum(["dayFirst", "monthFirst"]).nullable(),
	/** The player who is the person importing. */
	me: shortText("Your name in the file").nullable(),
	/** For rows that don't say. */
	status: shelfStatus,
});
export type Mapping = z.infer<typeof mapping>;

function parseIfJson(value: unknown): unknown {
	try {
		return typeof value === "string" ? JSON.parse(value) : value;
	} catch {
		return value;
	}
}

/** Whatever is left out is guessed. Beside a file, it arrives as JSON text. */
export const mappingChoices = z.preprocess(
	parseIfJson,
	mapping.partial().strict(),
);
export type MappingChoices = Partial<Mapping>;
