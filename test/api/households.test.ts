import { expect, test } from "vitest";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { householdRoutes } from "@lidlift/core/household/routes";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { countOutcomes } from "../support/count-outcomes";
import { createPeople } from "../support/create-people";
import {
	createHousehold,
	joinHousehold,
	leaveHousehold,
	removeMember,
} from "../support/households";
import {
	befriend,
	catalogGame,
	manualGame,
	shelfOf,
	shelve,
} from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

function expireInvite({ id }: { id: string }) {
	return server.sql(
		"UPDATE households SET invite_expires_at = invite_expires_at - interval '168 hours' WHERE id = $1",
		[id],
	);
}

test("returns 410 for an invite code that is 7 days old", async () => {
	const [owner, candidate] = await createPeople(server, 2);
	const household = await createHousehold(owner);
	await expireInvite(household);
	await expect(
		joinHousehold(candidate, household.inviteCode),
	).rejects.toMatchObject({ status: 410, code: "invite_expired" });
});

test("accepts the code that replaces an expired one", async () => {
	const [owner, candidate] = await createPeople(server, 2);
	await expireInvite(await createHousehold(owner));
	const { inviteCode } = await owner.call(householdRoutes.renewInvite, {});
	expect((await joinHousehold(candidate, inviteCode)).memberIds).toContain(
		candidate.id,
	);
});

test("returns 429 for a valid code after 10 wrong codes", async () => {
	const [owner, candidate] = await createPeople(server, 2);
	const { inviteCode } = await createHousehold(owner);
	const attempts = Array.from({ length: 12 }, (_, index) =>
		joinHousehold(candidate, `WRONG${index}`),
	);
	expect(await countOutcomes(attempts)).toEqual({
		wrong_invite: 10,
		rate_limited: 2,
	});
	await expect(joinHousehold(candidate, inviteCode)).rejects.toMatchObject({
		status: 429,
	});
});

test("does not count valid codes against the rate limit", async () => {
	const [owner, member] = await createPeople(server, 2);
	let { inviteCode } = await createHousehold(owner);
	for (let joinCount = 0; joinCount < 10; joinCount++) {
		await joinHousehold(member, inviteCode);
		await leaveHousehold(member);
		({ inviteCode } = await owner.call(householdRoutes.renewInvite, {}));
	}
	expect((await joinHousehold(member, inviteCode)).memberIds).toContain(
		member.id,
	);
});

test("accepts 1 of 3 concurrent requests to join or create a household", async () => {
	const [candidate, ...owners] = await createPeople(server, 3);
	const households = await Promise.all(
		owners.map((owner) => createHousehold(owner)),
	);
	const requests = [
		...households.map(({ inviteCode }) => joinHousehold(candidate, inviteCode)),
		createHousehold(candidate),
	];
	expect(await countOutcomes(requests)).toEqual({
		ok: 1,
		already_in_household: 2,
	});
});

test("does not return a game that the leaving member removed", async () => {
	const [owner, member] = await createPeople(server, 2);
	const { gameId } = await shelve(member, await catalogGame(member, "Azul"));
	await createHousehold(owner, member);
	await member.call(shelfRoutes.updateShelf, {
		body: { gameIds: [gameId], removed: true },
	});
	await leaveHousehold(member);
	expect(await shelfOf(member)).toEqual([]);
});

test(
	"loses no game when members add, leave, remove and delete concurrently",
	{ repeats: 3 },
	async () => {
		const [deletedMember, ...members] = await createPeople(server, 5);
		const [owner, removedMember] = members;
		await createHousehold(owner, ...members.slice(1), deletedMember);
		const games = await Promise.all(
			members.map((member) => manualGame(member, member.handle)),
		);

		const outcomes = await countOutcomes([
			removeMember(owner, removedMember),
			deletedMember.call(profileRoutes.deleteAccount, {}),
			...members.flatMap((member, index) => [
				leaveHousehold(member),
				shelve(member, games[index]),
			]),
		]);

		// The removal and the removed member's own leave exclude each other.
		expect(outcomes.ok).toBe(9);
		expect(outcomes).not.toHaveProperty("unavailable");
		for (const [index, member] of members.entries())
			expect((await shelfOf(member)).map(({ gameId }) => gameId)).toContain(
				games[index].id,
			);
	},
);

test("computes a friend's overlap from the shared shelf, without games kept aside", async () => {
	const [owner, member, friend] = await createPeople(server, 3);
	const sharedGame = await catalogGame(owner, "Azul");
	const keptAsideGame = await catalogGame(owner, "Pandemic");
	await shelve(owner, sharedGame);
	await shelve(member, keptAsideGame);
	for (const game of [sharedGame, keptAsideGame]) await shelve(friend, game);
	await befriend(member, friend);
	await joinHousehold(member, (await createHousehold(owner)).inviteCode, false);

	const { items } = await friend.call(friendRoutes.getFriendShelf, {
		params: { id: member.id },
		query: { overlap: "1" },
	});
	expect(items).toMatchObject([{ game: { id: sharedGame.id } }]);
});
