import { z } from "zod";
import {
	createDocument,
	type ZodOpenApiContentObject,
	type ZodOpenApiOperationObject,
	type ZodOpenApiPathsObject,
	type ZodOpenApiRequestBodyObject,
	type ZodOpenApiResponsesObject,
} from "zod-openapi";
import { nothing } from "@lidlift/core/field-schemas";
import { friendship } from "@lidlift/core/friends/schemas";
import { game } from "@lidlift/core/games/schemas";
import { household } from "@lidlift/core/household/schemas";
import type { Route } from "@lidlift/core/http/define-route";
import { errorBody } from "@lidlift/core/http/error-body";
import { importJob } from "@lidlift/core/imports/job-schemas";
import { importPreview } from "@lidlift/core/imports/preview-schemas";
import { membership } from "@lidlift/core/membership/schemas";
import { participant, play } from "@lidlift/core/plays/schemas";
import { profile, publicProfile } from "@lidlift/core/profile/schemas";
import { routeTable } from "@lidlift/core/route-table";
import { passage, rulebook } from "@lidlift/core/rules/schemas";
import { shelfItem } from "@lidlift/core/shelf/schemas";
import { editHeaderSchema } from "./edit-headers";

const NAMED_SCHEMAS = {
	Friendship: friendship,
	Game: game,
	Household: household,
	ImportJob: importJob,
	ImportPreview: importPreview,
	Membership: membership,
	Passage: passage,
	Play: play,
	PlayParticipant: participant,
	Profile: profile,
	PublicProfile: publicProfile,
	ApiError: errorBody,
	Rulebook: rulebook,
	ShelfItem: shelfItem,
};

function describeRequestBody({
	body,
	file,
	form,
}: Route): ZodOpenApiRequestBodyObject | undefined {
	if (!body && !file) return undefined;
	const content: ZodOpenApiContentObject = {};
	// An upload route whose fields are all optional also takes them as JSON, without a file.
	if (!file || body?.safeParse({}).success)
		content["application/json"] = { schema: body };
	if (form) content["application/x-www-form-urlencoded"] = { schema: body };
	if (file) {
		content["multipart/form-data"] = {
			schema: z.object({
				...(body instanceof z.ZodObject && body.shape),
				file: z.file().max(file.maxBytes),
			}),
		};
	}
	return { required: true, content };
}

function describeSuccess({
	status,
	response,
	download,
}: Route): ZodOpenApiResponsesObject {
	if (response === nothing)
		return { [status ?? 204]: { description: "No content" } };
	const content = download
		? { [download]: {} }
		: { "application/json": { schema: response } };
	return { [status ?? 200]: { description: "Success", content } };
}

function describeOperation(
	operationId: string,
	route: Route,
): ZodOpenApiOperationObject {
	return {
		operationId,
		summary: route.summary,
		...(route.access === "public" && { security: [] }),
		requestParams: {
			...(route.params && { path: route.params }),
			...(route.query && { query: route.query }),
			...(route.edit && { header: editHeaderSchema }),
		},
		requestBody: describeRequestBody(route),
		responses: {
			...describeSuccess(route),
			default: {
				description: "A refusal (4xx) or a server error (5xx)",
				content: { "application/json": { schema: errorBody } },
			},
		},
	};
}

export function createOpenApiDocument(
	publicUrl: string,
): ReturnType<typeof createDocument> {
	const paths: ZodOpenApiPathsObject = {};
	for (const [name, route] of Object.entries<Route>(routeTable)) {
		const path = route.path.replace(/:(\w+)/g, "{$1}");
		paths[path] = {
			...paths[path],
			[route.method]: describeOperation(name, route),
		};
	}
	return createDocument({
		openapi: "3.1.0",
		info: { title: "Lidlift API", version: "1" },
		servers: [{ url: `${publicUrl}/api` }],
		security: [{ sessionToken: [] }],
		paths,
		components: {
			schemas: NAMED_SCHEMAS,
			securitySchemes: {
				sessionToken: {
					type: "http",
					scheme: "bearer",
					description: "The token from POST /auth/session",
				},
			},
		},
	});
}
