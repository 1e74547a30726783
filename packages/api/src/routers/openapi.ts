import { openApiRoutes } from "@lidlift/core/routes/openapi";
import { oncePerServer } from "../context";
import { handle, type Endpoint } from "../http/endpoint";
import { createOpenApiDocument } from "../http/openapi-document";
import { RawReply } from "../http/raw-reply";

const getDocumentJson = oncePerServer(({ settings }) =>
	JSON.stringify(createOpenApiDocument(settings.PUBLIC_URL)),
);

export const openApiRouter: Endpoint[] = [
	handle(
		openApiRoutes.getOpenApiDocument,
		async ({ context }) => new RawReply(getDocumentJson(context)),
	),
];
