import { expect, test } from "vitest";
import { PROFILE_HEADER } from "@lidlift/core/http/headers";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { describeBothServers } from "./support/both-servers";

describeBothServers((server) => {
	test("a mailed code opens a session once, and a profile comes before the shelf", async () => {
		const { visitor, mailbox } = server;
		const email = "newcomer@example.com";
		await visitor.call(authRoutes.requestCode, { body: { email } });
		const body = { email, code: mailbox.codeFor(email) };
		const { token, profile } = await visitor.call(authRoutes.createSession, {
			body,
		});
		const signedIn = { headers: { Authorization: `Bearer ${token}` } };

		expect(profile).toBeNull();
		await expect(
			visitor.call(authRoutes.createSession, { body }),
		).rejects.toMatchObject({ status: 400 });
		await expect(
			visitor.call(shelfRoutes.getShelf, {}, signedIn),
		).rejects.toMatchObject({ code: "no_profile" });
		await visitor.call(
			profileRoutes.saveProfile,
			{ body: { handle: "newcomer", displayName: "New" } },
			signedIn,
		);
		expect(await visitor.call(shelfRoutes.getShelf, {}, signedIn)).toEqual({
			items: [],
		});
	});

	test("a profile update keeps an omitted field", async () => {
		const ana = await server.newPerson();
		const body = { displayName: "Anna" };
		expect(await ana.call(profileRoutes.saveProfile, { body })).toMatchObject({
			handle: ana.handle,
			displayName: "Anna",
		});
	});

	test("a handle belongs to one person", async () => {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		const body = { handle: ana.handle.toUpperCase(), displayName: "Ben" };
		await expect(
			ben.call(profileRoutes.saveProfile, { body }),
		).rejects.toMatchObject({ status: 409, code: "handle_taken" });
	});

	test("no session, an ended one and another person's are all 401", async () => {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		await ana.call(authRoutes.endSession, {});
		for (const caller of [server.visitor, ana, ben])
			await expect(
				caller.call(
					shelfRoutes.getShelf,
					{},
					{ headers: { [PROFILE_HEADER]: ana.id } },
				),
			).rejects.toMatchObject({ status: 401 });
	});
});
