import { describe, expect, test } from "vitest";
import { routeTable } from "@lidlift/core/route-table";
import { useTestServer } from "../support/use-test-server";
import { createScenario } from "./support/create-scenario";
import type { Scenario } from "./support/scenario";
import { sendRequest } from "./support/send-request";
import { buildValidRequest, type RouteName } from "./support/valid-requests";

const server = useTestServer({ standIns: true });

const linkRouteNames = (Object.keys(routeTable) as RouteName[]).filter((name) =>
	routeTable[name].path.startsWith("/shared/:token"),
);

/** Each ends the stranger's access to a valid link. access.test.ts proves that the unchanged request succeeds. */
const invalidations: Record<
	string,
	(scenario: Scenario, params: Record<string, unknown>) => unknown
> = {
	"a wrong token": (_, params) => (params.token = "0".repeat(32)),
	"a revoked token": async ({ owner }, { token }) => {
		const { links } = await owner.call(routeTable.listShareLinks, {});
		const { id } = links.find((link) => link.token === token)!;
		await owner.call(routeTable.revokeShareLink, { params: { id } });
	},
	"an expired token": (_, { token }) =>
		server.sql(
			"UPDATE share_links SET expires_at = now() - interval '1 minute' WHERE token = $1",
			[token],
		),
	"a deleted owner": ({ owner }) => owner.call(routeTable.deleteAccount, {}),
	"a blocked visitor": ({ owner, stranger }) =>
		owner.call(routeTable.blockPerson, { params: { id: stranger.id } }),
};

describe.each(linkRouteNames)("%s", (routeName) => {
	test.each(Object.entries(invalidations))(
		"returns the same 404 for %s",
		async (_, invalidate) => {
			const scenario = await createScenario(server);
			const input = await buildValidRequest(routeName, scenario);
			await invalidate(scenario, input.params!);

			const route = routeTable[routeName];
			expect(
				await sendRequest(server, scenario.stranger, route, input),
			).toEqual({
				status: 404,
				text: '{"code":"not_found","message":"Link not found"}',
			});
		},
	);
});
