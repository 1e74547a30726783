import { Validator } from "@seriousme/openapi-schema-validator";
import { expect, test } from "vitest";
import { routeTable } from "@lidlift/core/route-table";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

async function fetchDocument() {
	const response = await fetch(`${server.url}/api/openapi.json`);
	return response.json();
}

test("serves a valid OpenAPI 3.1 document without a session", async () => {
	expect(await new Validator().validate(await fetchDocument())).toEqual({
		valid: true,
	});
});

test("has one operation for each route", async () => {
	const { paths } = await fetchDocument();
	const operationIds = Object.values<object>(paths)
		.flatMap((pathItem) => Object.values(pathItem))
		.map((operation) => operation.operationId);
	expect(operationIds.sort()).toEqual(Object.keys(routeTable).sort());
});

test("requires the bearer token except on public routes", async () => {
	const { security, paths } = await fetchDocument();
	expect(security).toEqual([{ sessionToken: [] }]);
	expect(paths["/shelf"].get.security).toBeUndefined();
	expect(paths["/auth/code"].post.security).toEqual([]);
});

test("lists the path parameter and the optional edit headers", async () => {
	const { paths } = await fetchDocument();
	expect(paths["/plays/{id}"].patch.parameters).toMatchObject([
		{ in: "path", name: "id", required: true },
		{ in: "header", name: "Edit-Id" },
		{ in: "header", name: "Edit-Stamp" },
		{ in: "header", name: "Edit-Shelf" },
		{ in: "header", name: "Edit-Base" },
	]);
});

test("describes a request body by its input type", async () => {
	const { paths } = await fetchDocument();
	const { schema } =
		paths["/plays"].post.requestBody.content["application/json"];
	expect(schema.required).toEqual(["gameId", "playedOn"]);
	expect(
		schema.properties.participants.items.properties.categoryScores,
	).toEqual({
		type: "object",
		additionalProperties: { type: "number" },
	});
});

test.each([
	["/rules/rulebooks", ["multipart/form-data"]],
	["/imports", ["application/json", "multipart/form-data"]],
])("lists the media types of POST %s", async (path, expectedTypes) => {
	const { paths } = await fetchDocument();
	expect(Object.keys(paths[path].post.requestBody.content)).toEqual(
		expectedTypes,
	);
});
