import { expect, test } from "vitest";
import { errorBody } from "@lidlift/core/http/error-body";
import { routeTable } from "@lidlift/core/route-table";
import { useTestServer } from "../support/use-test-server";
import { accessTable, ROLES } from "./access-table";
import { generateBadRequests } from "./support/bad-requests";
import { createScenario } from "./support/create-scenario";
import { sendRequest } from "./support/send-request";
import { buildValidRequest, type RouteName } from "./support/valid-requests";

const server = useTestServer({ standIns: true });

/** A caller whose valid request is accepted, so that the bad values reach the route's service. */
function getAuthorizedRole(routeName: RouteName) {
	const { statuses } = accessTable[routeName];
	const candidates = ["owner", "friend", "stranger"] as const;
	return (
		candidates.find((role) => statuses[ROLES.indexOf(role)]! < 400) ??
		"stranger"
	);
}

test("generates bad values for nested fields", () => {
	const descriptions = generateBadRequests(routeTable.createPlay, {}).map(
		({ description }) => description,
	);
	expect(descriptions).toContain(
		"body.participants.0.categoryScores.key: largest double",
	);
});

test.each(Object.keys(routeTable) as RouteName[])(
	"%s accepts or refuses each bad request, without a server error",
	{ timeout: 300_000 },
	async (routeName) => {
		const route = routeTable[routeName];
		const scenario = await createScenario(server);
		const caller = scenario[getAuthorizedRole(routeName)];
		const validInput = await buildValidRequest(routeName, scenario);

		for (const { description, input } of generateBadRequests(
			route,
			validInput,
		)) {
			const { status, text } = await sendRequest(server, caller, route, input);
			expect.soft(status, description).toBeLessThan(500);
			if (status >= 400)
				expect
					.soft(JSON.parse(text), description)
					.toEqual(expect.schemaMatching(errorBody));
		}
	},
);

test("returns 415 for a body that is not declared as JSON", async () => {
	const { owner, ownedGame } = await createScenario(server);
	const response = await sendRequest(server, owner, routeTable.updatePersonal, {
		params: { id: ownedGame.id },
		rawBody: '{"rating":8}',
		headers: { "Content-Type": "application/x-www-form-urlencoded" },
	});
	expect(response).toEqual({
		status: 415,
		text: expect.stringContaining("application/json"),
	});
});

test("returns 400 for a malformed percent escape in the path", async () => {
	const response = await fetch(`${server.url}/api/games/%E0%A4%A`);
	expect(response.status).toBe(400);
});

test("returns a JSON 404 for an unknown route", async () => {
	const response = await fetch(`${server.url}/api/unknown`);
	expect(response.status).toBe(404);
	expect(await response.json()).toMatchObject({ code: "not_found" });
});
