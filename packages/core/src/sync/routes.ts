import { z } from "zod";
import { commaList } from "../field-schemas";
import { defineRoute } from "../http/define-route";
import { manifest, month, monthOfPlays, partName, parts } from "./schemas";

export const MONTHS_PER_REQUEST = 240;

export const syncRoutes = {
	getManifest: defineRoute({
		method: "get",
		path: "/sync/manifest",
		summary:
			"A digest of each part of your library and each month of plays. 304 when If-None-Match still holds",
		response: manifest,
	}),
	getParts: defineRoute({
		method: "get",
		path: "/sync/parts",
		summary: "The named parts of your library, as of one moment",
		query: z.object({
			names: commaList("parts", partName, partName.options.length),
		}),
		response: parts.partial(),
	}),
	getMonths: defineRoute({
		method: "get",
		path: "/sync/plays",
		summary: "The plays of the named months, in the order asked for",
		query: z.object({ months: commaList("months", month, MONTHS_PER_REQUEST) }),
		response: z.object({ months: z.array(monthOfPlays) }),
	}),
};
