import { expect, test } from "vitest";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

test("accepts 60 friend requests an hour, cancelled ones included", async () => {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	const sendRequest = () =>
		ana.call(friendRoutes.sendFriendRequest, { body: { handle: ben.handle } });
	for (let count = 0; count < 60; count++) {
		const { id } = await sendRequest();
		await ana.call(friendRoutes.cancelFriendRequest, { params: { id } });
	}
	await expect(sendRequest()).rejects.toMatchObject({
		status: 429,
		message: expect.stringContaining("at most 60 friend requests an hour"),
	});
});
