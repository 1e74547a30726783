import { z } from "zod";
import { id, shortText } from "../field-schemas";
import { shelfStatus } from "../shelf/schemas";

export const GAME_FIELDS = [
	"name",
	"subtitle",
	"bggId",
	"year",
	"players",
	"minPlayers",
	"maxPlayers",
	"minutes",
	"hours",
	"difficulty",
	"ownName",
	"cover",
	"designers",
	"minAge",
	"bestPlayers",
	"recommendedPlayers",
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
	"price",
	"currency",
	"edition",
	"language",
	"acquiredFrom",
	"storageLocation",
	"condition",
	"forTrade",
	"preordered",
	"previouslyOwned",
	"priority",
] as const;

export const PLAY_FIELDS = [
	"name",
	"subtitle",
	"bggId",
	"date",
	"player",
	"score",
	"winner",
	"rank",
	"role",
	"team",
	"turnOrder",
	"isNewPlayer",
	"playerScore",
	"playerRank",
	"playerRole",
	"playerResult",
	"opponent",
	"myScore",
	"myRole",
	"category",
	"winnerScore",
	"loserScore",
	"winnerRole",
	"loserRole",
	"players",
	"variant",
	"cooperative",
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
	"playerRank",
	"playerRole",
	"playerResult",
	"opponent",
	"rank",
	"role",
	"team",
	"turnOrder",
	"isNewPlayer",
	"category",
	"playId",
]);

export const MAX_LISTED_PEOPLE = 300;

export const numberMeaning = z.enum(["scores", "ranks", "wins"]);
export type NumberMeaning = z.infer<typeof numberMeaning>;

/** Imports the source's player `name` as the person `into`: another of its players, or the guest `guestId`. */
const nameMerge = z.object({
	name: shortText("A name in the file"),
	into: shortText("The name to merge into"),
	guestId: id.optional(),
});
export type NameMerge = z.infer<typeof nameMerge>;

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
	/** For a log that names only winners: whether `me` also played where another player won. Null for other files. */
	isMeInEveryPlay: z.boolean().nullable(),
	/** Whether a play's blank date or game is the one above. Null for a file with no such blank. */
	fillsBlanks: z.boolean().nullable(),
	/** Those of the sheet's `uncertainWinners` that are people. Null while unanswered. */
	confirmedWinners: z
		.array(shortText("A winner's name"))
		.max(MAX_LISTED_PEOPLE)
		.nullable(),
	/** For rows that don't say. */
	status: shelfStatus,
	/** The game of a play log that has no name column. */
	gameId: id.nullable(),
	/** The name of a workbook's sheet. */
	worksheet: z.string().max(100).nullable(),
	/** What the players' numbers are. Null while the file allows several readings. */
	numbers: numberMeaning.nullable(),
	/** The games, as the file names them, in which the lowest score wins. */
	lowestWins: z.array(shortText("A game's name")).max(500),
	merges: z.array(nameMerge).max(MAX_LISTED_PEOPLE),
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
