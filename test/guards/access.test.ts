import { isDeepStrictEqual } from "node:util";
import { expect, test } from "vitest";
import { endpoints } from "@lidlift/api/endpoints";
import type { Route } from "@lidlift/core/http/define-route";
import { routeTable } from "@lidlift/core/route-table";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { useTestServer } from "../support/use-test-server";
import { accessTable, ROLES, type Role } from "./access-table";
import { createScenario } from "./support/create-scenario";
import type { Scenario } from "./support/scenario";
import { sendRequest, type RequestInput } from "./support/send-request";
import { buildValidRequest, type RouteName } from "./support/valid-requests";

const server = useTestServer({ standIns: true });

const routeNames = Object.keys(routeTable) as RouteName[];

async function observeAccess(
	scenario: Scenario,
	route: Route,
	input: RequestInput,
) {
	const getOwnerManifest = () =>
		scenario.owner.call(syncRoutes.getManifest, {});
	const observations = [];
	let manifest = await getOwnerManifest();
	for (const role of ROLES) {
		const caller = role === "visitor" ? null : scenario[role];
		const { status, text } = await sendRequest(server, caller, route, input);
		const reads = Object.entries(scenario.markers)
			.filter(([, marker]) => text.includes(marker))
			.map(([name]) => name);
		// The owner's request may have ended the session that reads the manifest.
		if (role === "owner") {
			observations.push({ role, status, reads });
			continue;
		}
		const previousManifest = manifest;
		manifest = await getOwnerManifest();
		const isWriter = !isDeepStrictEqual(previousManifest, manifest);
		observations.push({ role, status, reads, isWriter });
	}
	return observations;
}

function getExpectedAccess(routeName: RouteName, role: Role) {
	const { statuses, reads = {}, writers = [] } = accessTable[routeName];
	const status = statuses[ROLES.indexOf(role)];
	if (role === "owner")
		return { role, status, reads: expect.arrayContaining(reads.owner ?? []) };
	return {
		role,
		status,
		reads: reads[role] ?? [],
		isWriter: writers.includes(role),
	};
}

test("access-table.ts has a row for every route", () => {
	expect(Object.keys(accessTable).sort()).toEqual([...routeNames].sort());
});

test("the server serves exactly the routes of the route table", () => {
	// Not by identity, because handlePreparedEdit registers a copy of its route.
	const describeRoute = ({ method, path, access }: Route) =>
		`${method} ${path} ${access}`;
	expect(endpoints.map(({ route }) => describeRoute(route)).sort()).toEqual(
		Object.values<Route>(routeTable).map(describeRoute).sort(),
	);
});

test.each(routeNames)(
	"%s gives each role only the access in its row",
	async (routeName) => {
		const scenario = await createScenario(server);
		const input = await buildValidRequest(routeName, scenario);

		expect(await observeAccess(scenario, routeTable[routeName], input)).toEqual(
			ROLES.map((role) => getExpectedAccess(routeName, role)),
		);
	},
);

test("returns 403 to a session without a profile on every route that needs one", async () => {
	const email = "no-profile@example.com";
	await server.visitor.call(authRoutes.requestCode, { body: { email } });
	const session = await server.visitor.call(authRoutes.createSession, {
		body: { email, code: server.mailbox.codeFor(email) },
	});
	const params = {
		id: "1",
		code: "1",
		page: "1",
		name: "plays",
		gameId: "1",
		photoId: "1",
		replyId: "1",
	};

	for (const route of Object.values<Route>(routeTable)) {
		if (route.access) continue;
		const { status } = await sendRequest(server, session, route, { params });
		expect.soft(status, `${route.method} ${route.path}`).toBe(403);
	}
});
