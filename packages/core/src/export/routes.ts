import { z } from "zod";
import { wholeNumber } from "../field-schemas";
import { defineRoute } from "../http/define-route";

const MAX_PART_COUNT = 1_000;
const partNumber = z.coerce
	.number<number>()
	.pipe(wholeNumber("A part number", 1, MAX_PART_COUNT));

const archivePart = z.object({
	part: partNumber.default(1),
	partCount: partNumber.default(1),
});
export type ArchivePart = z.infer<typeof archivePart>;

export const exportRoutes = {
	exportGames: defineRoute({
		method: "get",
		path: "/export/games.csv",
		summary: "Your shelf, wishlist, ratings and notes",
		download: "text/csv",
		response: z.string(),
	}),
	exportPlays: defineRoute({
		method: "get",
		path: "/export/plays.csv",
		summary: "Your own and tagged plays, a row for each player",
		download: "text/csv",
		response: z.string(),
	}),
	countArchiveParts: defineRoute({
		method: "get",
		path: "/export/parts",
		summary:
			"How many zips your photos need, for each to be small enough to import",
		response: z.object({ partCount: z.int() }),
	}),
	exportEverything: defineRoute({
		method: "get",
		path: "/export/lidlift.zip",
		summary:
			"Both CSVs, the same data as versioned JSON, and your score photos",
		query: archivePart,
		download: "application/zip",
		response: z.unknown(),
	}),
};
