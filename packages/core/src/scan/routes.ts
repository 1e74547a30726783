import { z } from "zod";
import { id } from "../field-schemas";
import { game } from "../games/schemas";
import { defineRoute } from "../http/define-route";
import { limits } from "../limits";
import { barcode } from "./schemas";

const codeParams = z.object({ code: barcode });

export const scanRoutes = {
	findBarcode: defineRoute({
		method: "get",
		path: "/games/barcode/:code",
		summary: "The game with a barcode: your own choice, or else most people's",
		params: codeParams,
		response: game,
	}),
	linkBarcode: defineRoute({
		method: "put",
		path: "/games/barcode/:code",
		summary: "Say which game a barcode is on. Each person has one vote",
		params: codeParams,
		body: z.object({ gameId: id }),
		response: game,
	}),
	scanBox: defineRoute({
		method: "post",
		path: "/scans/box",
		summary: "Up to five catalog games that a box photo may show (members)",
		file: { label: "A photo", maxBytes: limits.photoBytes },
		response: z.object({
			candidates: z.array(game),
			/** The largest words that could be read, to start a search from. */
			title: z.string(),
		}),
	}),
};
