import { describe, expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { householdRoutes } from "@lidlift/core/household/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import type { ApiClient } from "@lidlift/sync/api-client";
import { createPeople } from "../support/create-people";
import {
	createHousehold,
	joinHousehold,
	leaveHousehold,
	removeMember,
} from "../support/households";
import { catalogGame, queued, shelfOf, shelve } from "../support/records";
import { describeBothServers } from "./support/both-servers";

const DAY_MS = 86_400_000;

async function addGame(person: ApiClient, name: string, addition = {}) {
	return shelve(person, await catalogGame(person, name), addition);
}

function updateItem(
	person: ApiClient,
	{ gameId }: { gameId: string },
	fields: object,
) {
	return person.call(shelfRoutes.updateShelf, {
		body: { gameIds: [gameId], ...fields },
	});
}

async function listGameNames(person: ApiClient) {
	return (await shelfOf(person)).map(({ game }) => game.name).sort();
}

describeBothServers((server) => {
	describe("creating", () => {
		test("makes the creator the owner and only member", async () => {
			const owner = await server.newPerson();
			expect(await createHousehold(owner)).toMatchObject({
				ownerId: owner.id,
				memberIds: [owner.id],
				membershipActive: false,
			});
		});

		test("issues an invite code that expires in 7 days", async () => {
			const { inviteExpiresAt } = await createHousehold(
				await server.newPerson(),
			);
			expect((Date.parse(inviteExpiresAt) - Date.now()) / DAY_MS).toBeCloseTo(
				7,
				1,
			);
		});

		test("returns 409 for a member of a household", async () => {
			const owner = await server.newPerson();
			await createHousehold(owner);
			await expect(createHousehold(owner)).rejects.toMatchObject({
				status: 409,
				code: "already_in_household",
			});
		});
	});

	describe("joining", () => {
		test("accepts the code in lower case with a dash and spaces", async () => {
			const [owner, member] = await createPeople(server, 2);
			const { inviteCode } = await createHousehold(owner);
			const typedCode =
				` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase();
			expect((await joinHousehold(member, typedCode)).memberIds).toEqual([
				owner.id,
				member.id,
			]);
		});

		test("returns 409 for a member of another household", async () => {
			const [owner, otherOwner] = await createPeople(server, 2);
			await createHousehold(owner);
			const { inviteCode } = await createHousehold(otherOwner);
			await expect(joinHousehold(owner, inviteCode)).rejects.toMatchObject({
				status: 409,
				code: "already_in_household",
			});
		});

		test("admits 1 of 10 concurrent joins to a household of 4", async () => {
			const [owner, ...members] = await createPeople(server, 4);
			const { inviteCode } = await createHousehold(owner, ...members);
			const candidates = await createPeople(server, 10);
			const results = await Promise.allSettled(
				candidates.map((person) => joinHousehold(person, inviteCode)),
			);
			const errorMessages = results.flatMap((result) =>
				result.status === "rejected" ? result.reason.message : [],
			);
			expect(errorMessages).toEqual(Array(9).fill("Household is full (5)"));
		});

		test("merges a game on both shelves into one owned item with all tags", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(owner, "Azul", { status: "wishlist", tags: ["Tiles"] });
			await addGame(member, "Azul", { tags: ["tiles", "quick"] });
			await createHousehold(owner, member);
			expect(await shelfOf(owner)).toMatchObject([
				{ status: "owned", tags: ["Tiles", "quick"] },
			]);
		});

		test("records who brought each game", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(member, "Pandemic");
			await createHousehold(owner, member);
			expect(await shelfOf(owner)).toMatchObject([{ addedBy: member.id }]);
		});

		test("copies no game when bringGames is false", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(member, "Azul");
			await joinHousehold(
				member,
				(await createHousehold(owner)).inviteCode,
				false,
			);
			expect(await shelfOf(member)).toEqual([]);
		});
	});

	test("keeps ratings, favorites and notes personal", async () => {
		const [owner, member] = await createPeople(server, 2);
		await createHousehold(owner, member);
		const { gameId } = await addGame(owner, "Azul");
		const body = {
			rating: 8,
			favorite: true,
			privateNote: "One tile is missing",
		};
		await owner.call(collectionRoutes.updatePersonal, {
			params: { id: gameId },
			body,
		});
		expect(await shelfOf(owner)).toMatchObject([body]);
		expect(await shelfOf(member)).toMatchObject([
			{ rating: null, favorite: false, privateNote: "" },
		]);
	});

	describe("leaving", () => {
		test("returns only the games that the member brought or added", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(owner, "CATAN");
			await addGame(member, "Azul");
			await createHousehold(owner, member);
			await addGame(member, "Wingspan");
			await leaveHousehold(member);
			expect(await listGameNames(member)).toEqual(["Azul", "Wingspan"]);
		});

		test("keeps the copies on the shared shelf", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(member, "Azul");
			await createHousehold(owner, member);
			await leaveHousehold(member);
			expect(await listGameNames(owner)).toEqual(["Azul"]);
		});

		test("returns a game with its current tags, and the status that the leaver gave it", async () => {
			const [owner, member] = await createPeople(server, 2);
			const item = await addGame(member, "Azul", { tags: ["old"] });
			await createHousehold(owner, member);
			await updateItem(owner, item, {
				status: "wishlist",
				addTags: ["new"],
				removeTags: ["old"],
			});
			await leaveHousehold(member);
			expect(await shelfOf(member)).toMatchObject([
				{ status: "owned", tags: ["new"] },
			]);
		});

		test("returns a wish as a wish when a housemate owns the game", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(owner, "Wingspan");
			await addGame(member, "Wingspan", { status: "wishlist" });
			await createHousehold(owner, member);
			await leaveHousehold(member);
			expect(await shelfOf(member)).toMatchObject([{ status: "wishlist" }]);
		});

		test("moves a shared game back to the wishlist when its owner leaves", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(owner, "Wingspan", { status: "wishlist" });
			await addGame(member, "Wingspan");
			await createHousehold(owner, member);
			await leaveHousehold(member);
			expect(await shelfOf(owner)).toMatchObject([{ status: "wishlist" }]);
		});

		test("gives a housemate's wish to the member who moved it to owned", async () => {
			const [owner, member] = await createPeople(server, 2);
			const item = await addGame(owner, "Azul", { status: "wishlist" });
			await createHousehold(owner, member);
			await updateItem(member, item, { status: "owned" });
			await leaveHousehold(member);
			expect(await shelfOf(member)).toMatchObject([{ status: "owned" }]);
		});

		test("does not give away a game that a member moved to the wishlist and back", async () => {
			const [owner, member] = await createPeople(server, 2);
			const item = await addGame(owner, "Azul");
			await createHousehold(owner, member);
			await updateItem(member, item, { status: "wishlist" });
			await updateItem(member, item, { status: "owned" });
			await leaveHousehold(member);
			expect(await shelfOf(member)).toEqual([]);
		});

		test("returns a game whose removal the leaver undid", async () => {
			const [owner, member] = await createPeople(server, 2);
			const item = await addGame(member, "Azul");
			await createHousehold(owner, member);
			await updateItem(member, item, { removed: true });
			await updateItem(member, item, { removed: false });
			await leaveHousehold(member);
			expect(await listGameNames(member)).toEqual(["Azul"]);
		});

		test("applies the leaver's queued move that lost to a housemate's later one", async () => {
			const [owner, member] = await createPeople(server, 2);
			const item = await addGame(member, "Azul", { status: "wishlist" });
			await createHousehold(owner, member);
			await updateItem(owner, item, { status: "wishlist" });
			await member.call(
				shelfRoutes.updateShelf,
				{ body: { gameIds: [item.gameId], status: "owned" } },
				queued(5),
			);
			await leaveHousehold(member);
			expect(await shelfOf(member)).toMatchObject([{ status: "owned" }]);
		});

		test("invalidates every invite code that the leaver has seen", async () => {
			const [owner, member] = await createPeople(server, 2);
			const responses = [
				await createHousehold(owner, member),
				await leaveHousehold(member),
			];
			for (const { inviteCode } of responses)
				await expect(joinHousehold(member, inviteCode)).rejects.toMatchObject({
					code: "wrong_invite",
				});
		});

		test("returns a game that another member removed", async () => {
			const [owner, member] = await createPeople(server, 2);
			const item = await addGame(member, "Azul");
			await createHousehold(owner, member);
			await updateItem(owner, item, { removed: true });
			await leaveHousehold(member);
			expect(await listGameNames(member)).toEqual(["Azul"]);
		});

		test("merges added games into the games kept aside", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(member, "Azul", { tags: ["mine"] });
			await joinHousehold(
				member,
				(await createHousehold(owner)).inviteCode,
				false,
			);
			await addGame(member, "Azul", { status: "wishlist", tags: ["ours"] });
			await leaveHousehold(member);
			expect(await shelfOf(member)).toMatchObject([
				{ status: "owned", tags: ["mine", "ours"] },
			]);
		});

		test("transfers ownership to the longest member", async () => {
			const [owner, first, second] = await createPeople(server, 3);
			await createHousehold(owner, first, second);
			expect(await leaveHousehold(owner)).toMatchObject({
				ownerId: first.id,
				memberIds: [first.id, second.id],
			});
		});

		test("gives the last member the whole shelf", async () => {
			const [owner, member] = await createPeople(server, 2);
			await addGame(owner, "Azul");
			await createHousehold(owner, member);
			await leaveHousehold(owner);
			await leaveHousehold(member);
			expect(await listGameNames(member)).toEqual(["Azul"]);
		});

		test("deletes the household with its last member", async () => {
			const owner = await server.newPerson();
			const { inviteCode } = await createHousehold(owner);
			await leaveHousehold(owner);
			await expect(joinHousehold(owner, inviteCode)).rejects.toMatchObject({
				code: "wrong_invite",
			});
		});
	});

	describe("removing a member", () => {
		test("returns their games", async () => {
			const [owner, member] = await createPeople(server, 2);
			await createHousehold(owner, member);
			await addGame(owner, "CATAN");
			await addGame(member, "Azul");
			await removeMember(owner, member);
			expect(await listGameNames(member)).toEqual(["Azul"]);
		});

		test("invalidates the invite code", async () => {
			const [owner, member] = await createPeople(server, 2);
			const { inviteCode } = await createHousehold(owner, member);
			await removeMember(owner, member);
			await expect(joinHousehold(member, inviteCode)).rejects.toMatchObject({
				code: "wrong_invite",
			});
		});

		test("returns 403 to a member who is not the owner", async () => {
			const [owner, member] = await createPeople(server, 2);
			await createHousehold(owner, member);
			await expect(removeMember(member, owner)).rejects.toMatchObject({
				status: 403,
				code: "not_owner",
			});
		});

		test("returns 400 when the owner removes themselves", async () => {
			const owner = await server.newPerson();
			await createHousehold(owner);
			await expect(removeMember(owner, owner)).rejects.toMatchObject({
				status: 400,
			});
		});

		test("returns 404 for a member of another household", async () => {
			const [owner, member, otherOwner] = await createPeople(server, 3);
			await createHousehold(owner, member);
			await createHousehold(otherOwner);
			await expect(removeMember(otherOwner, member)).rejects.toMatchObject({
				status: 404,
			});
		});
	});

	test("returns 403 when a member who is not the owner renews the code", async () => {
		const [owner, member] = await createPeople(server, 2);
		await createHousehold(owner, member);
		await expect(
			member.call(householdRoutes.renewInvite, {}),
		).rejects.toMatchObject({ status: 403, code: "not_owner" });
	});
});
