import type { Route } from "@lidlift/core/routes/define-route";
import { routeTable } from "@lidlift/core/routes/route-table";
import { nothing } from "@lidlift/core/shapes/fields";
import { friendship } from "@lidlift/core/shapes/friends";
import { game } from "@lidlift/core/shapes/game";
import { household } from "@lidlift/core/shapes/household";
import { importJob } from "@lidlift/core/shapes/import-job";
import { importPreview } from "@lidlift/core/shapes/import-preview";
import { membership } from "@lidlift/core/shapes/membership";
import { participant, play } from "@lidlift/core/shapes/play";
import { profile, publicProfile } from "@lidlift/core/shapes/profile";
import { refusalBody } from "@lidlift/core/shapes/refusal-body";
import { passage, rulebook } from "@lidlift/core/shapes/rules";
import { shelfItem } from "@lidlift/core/shapes/shelf";
import { z } from "zod";
import {
	createDocument,
	type ZodOpenApiContentObject,
	type ZodOpenApiOperationObject,
	type ZodOpenApiPathsObject,
	type ZodOpenApiRequestBodyObject,
	type ZodOpenApiResponsesObject,
} from "zod-openapi";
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
	Refusal: refusalBody,
	Rulebook: rulebook,
	ShelfItem: shelfItem,
};

function describeRequestBody({
	body,
	file,
}: Route): ZodOpenApiRequestBodyObject | undefined {
	if (!body && !file) return undefined;
	const content: ZodOpenApiContentObject = {};
	// An upload route whose fields are all optional also takes them as JSON, without a file.
	if (!file || body?.safeParse({}).success)
		content["application/json"] = { schema: body };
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
				content: { "application/json": { schema: refusalBody } },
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
