import { beforeEach, expect, test } from "vitest";
import { routeTable as routes } from "@lidlift/core/route-table";
import { createPeople } from "../support/create-people";
import { befriend } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
let host, friend, params;
beforeEach(async () => {
	[host, friend] = await createPeople(server, 2);
	await befriend(host, friend);
	const { id } = await host.call(routes.createGameNight, {
		body: {
			title: "Friday games",
			startsAt: "2100-01-15T19:30:00Z",
			profileIds: [friend.id],
		},
	});
	params = { id };
});

test("unfriending ends an unanswered invitation", async () => {
	await host.call(routes.removeFriend, { params: { id: friend.id } });
	await expect(friend.call(routes.getNight, { params })).rejects.toMatchObject({
		status: 404,
	});
});

test("unfriending keeps a reply", async () => {
	await friend.call(routes.replyToNight, { params, body: { answer: "yes" } });
	await host.call(routes.removeFriend, { params: { id: friend.id } });
	expect(await friend.call(routes.getNight, { params })).toMatchObject({
		headCount: 2,
	});
});
