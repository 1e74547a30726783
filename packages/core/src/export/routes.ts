import { z } from "zod";
import { defineRoute } from "../http/define-route";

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
	exportEverything: defineRoute({
		method: "get",
		path: "/export/lidlift.zip",
		summary:
			"Both CSVs, the same data as versioned JSON, and your score photos",
		download: "application/zip",
		response: z.unknown(),
	}),
};
