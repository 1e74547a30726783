import { z } from "zod";
import { barcode } from "../shapes/barcode";
import { id } from "../shapes/fields";
import { game } from "../shapes/game";
import { defineRoute } from "./define-route";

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
};
