import { z } from "zod";
import { defineRoute } from "./define-route";

export const healthRoutes = {
	checkHealth: defineRoute({
		method: "get",
		path: "/health",
		summary: "Answers once the database does",
		access: "public",
		response: z.object({ ok: z.literal(true) }),
	}),
};
