import { z } from "zod";
import { defineRoute } from "./define-route";

export const openApiRoutes = {
	getOpenApiDocument: defineRoute({
		method: "get",
		path: "/openapi.json",
		summary: "The OpenAPI document of this API",
		access: "public",
		response: z.looseObject({ openapi: z.string() }),
	}),
};
