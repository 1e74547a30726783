import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import type { ApiClient } from "@lidlift/sync/api-client";
import { createPeople } from "../support/create-people";
import { createHousehold, leaveHousehold } from "../support/households";
import { catalogGame, shelfOf, shelve } from "../support/records";
import { describeBothServers } from "./support/both-servers";

const getSession = (person: ApiClient) =>
	person.call(authRoutes.getSession, {});
const deleteAccount = (person: ApiClient) =>
	person.call(profileRoutes.deleteAccount, {});

describeBothServers((server) => {
	test("revokes only the account's other sessions on DELETE /auth/other-sessions", async () => {
		const [phone, otherAccount] = await createPeople(server, 2);
		const laptop = await server.newPerson({ email: phone.email });
		await phone.call(authRoutes.endOtherSessions, {});
		await expect(getSession(laptop)).rejects.toMatchObject({ status: 401 });
		expect(await getSession(phone)).toMatchObject({ email: phone.email });
		expect(await getSession(otherAccount)).toMatchObject({
			email: otherAccount.email,
		});
	});

	test("returns 401 for every token of a deleted account", async () => {
		const phone = await server.newPerson();
		const laptop = await server.newPerson({ email: phone.email });
		await deleteAccount(phone);
		for (const device of [phone, laptop])
			await expect(getSession(device)).rejects.toMatchObject({ status: 401 });
	});

	test("reports a deletion only for the id of a deleted account", async () => {
		const [deleted, active] = await createPeople(server, 2);
		await deleteAccount(deleted);
		const statuses = await Promise.all(
			[deleted.id, active.id, randomUUID()].map((id) =>
				server.visitor.call(profileRoutes.getDeletionStatus, {
					params: { id },
				}),
			),
		);
		expect(statuses.map(({ isDeleted }) => isDeleted)).toEqual([
			true,
			false,
			false,
		]);
	});

	test("gives the address and handle of a deleted account a new, empty account", async () => {
		const deleted = await server.newPerson({
			email: "returning@example.com",
			handle: "returning",
		});
		await shelve(deleted, await catalogGame(deleted, "Azul"));
		await deleteAccount(deleted);
		const recreated = await server.newPerson({
			email: deleted.email,
			handle: deleted.handle,
		});
		expect(recreated.id).not.toBe(deleted.id);
		expect(await shelfOf(recreated)).toEqual([]);
	});

	test("transfers a deleted owner's household to the longest member", async () => {
		const [owner, first, second] = await createPeople(server, 3);
		await createHousehold(owner, first, second);
		await deleteAccount(owner);
		expect(await leaveHousehold(second)).toMatchObject({
			ownerId: first.id,
			memberIds: [first.id],
		});
	});
});
