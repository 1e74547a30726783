import { openApiRoutes } from "@lidlift/core/http/openapi-routes";
import { oncePerServer } from "../context";
import { handle, type Endpoint } from "./endpoint";
import { createOpenApiDocument } from "./openapi-document";
import { RawReply } from "./raw-reply";

const getDocumentJson = oncePerServer(({ settings }) =>
	JSON.stringify(createOpenApiDocument(settings.PUBLIC_URL)),
);

export const openApiRouter: Endpoint[] = [
	handle(
		openApiRoutes.getOpenApiDocument,
		async ({ context }) => new RawReply(getDocumentJson(context)),
	),
];
