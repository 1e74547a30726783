import { z } from "zod";
import { defineRoute } from "../../http/define-route";

const operator = z.object({
	name: z.string(),
	email: z.string(),
	postalAddress: z.string().nullable(),
});

export type Operator = z.output<typeof operator>;

export const operatorRoutes = {
	getOperator: defineRoute({
		method: "get",
		path: "/operator",
		summary: "Who runs this server, and how to reach them",
		access: "public",
		response: operator,
	}),
};
