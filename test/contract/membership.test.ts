import { expect, test } from "vitest";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import { profileRoutes } from "@lidlift/core/profile/routes";
import type { ApiClient } from "@lidlift/sync/api-client";
import { countOutcomes } from "../support/count-outcomes";
import { createPeople } from "../support/create-people";
import {
	createHousehold,
	joinHousehold,
	leaveHousehold,
	removeMember,
} from "../support/households";
import { makeMember, newReceipt } from "../support/make-member";
import { catalogGame, shelfOf, shelve } from "../support/records";
import { describeBothServers } from "./support/both-servers";

const getMembership = (person: ApiClient) =>
	person.call(membershipRoutes.getMembership, {});

describeBothServers((server) => {
	async function createCoveredHousehold() {
		const [owner, buyer] = await createPeople(server, 2);
		const household = await createHousehold(owner, buyer);
		const receipt = newReceipt();
		await makeMember(buyer, receipt);
		return { owner, buyer, household, receipt };
	}

	test("applies any member's purchase to the whole household", async () => {
		const { owner, buyer, household } = await createCoveredHousehold();
		const expected = { active: true, householdId: household.id };
		expect(await getMembership(buyer)).toMatchObject({
			...expected,
			boughtByYou: true,
		});
		expect(await getMembership(owner)).toMatchObject({
			...expected,
			boughtByYou: false,
		});
	});

	test("covers a member who joins after the purchase", async () => {
		const { household } = await createCoveredHousehold();
		const member = await server.newPerson();
		await joinHousehold(member, household.inviteCode);
		expect(await getMembership(member)).toMatchObject({ active: true });
	});

	test("stays with the household when the buyer leaves", async () => {
		const { owner, buyer } = await createCoveredHousehold();
		await leaveHousehold(buyer);
		expect(await getMembership(buyer)).toMatchObject({ active: false });
		expect(await getMembership(owner)).toMatchObject({ active: true });
	});

	test("stays with the household when the buyer deletes their account", async () => {
		const { owner, buyer } = await createCoveredHousehold();
		await buyer.call(profileRoutes.deleteAccount, {});
		expect(await getMembership(owner)).toMatchObject({ active: true });
	});

	test("creates a household with the games of a buyer who has none", async () => {
		const buyer = await server.newPerson();
		await shelve(buyer, await catalogGame(buyer, "Azul"));
		expect((await makeMember(buyer)).householdId).not.toBeNull();
		expect(await shelfOf(buyer)).toMatchObject([{ game: { name: "Azul" } }]);
	});

	test.for([
		{ kind: "made-up", receipt: "paid", code: "bad_receipt" },
		{
			kind: "modified",
			receipt: newReceipt().replace(":", ":9"),
			code: "bad_receipt",
		},
		{ kind: "lapsed", receipt: newReceipt(-1), code: "purchase_lapsed" },
	])("grants nothing for a $kind receipt", async ({ receipt, code }) => {
		const buyer = await server.newPerson();
		await expect(makeMember(buyer, receipt)).rejects.toMatchObject({ code });
		expect(await getMembership(buyer)).toMatchObject({
			active: false,
			householdId: null,
		});
	});

	test("grants nothing for a receipt that another household holds", async () => {
		const { buyer, receipt } = await createCoveredHousehold();
		await leaveHousehold(buyer);
		await expect(makeMember(buyer, receipt)).rejects.toMatchObject({
			code: "receipt_taken",
		});
		expect(await getMembership(buyer)).toMatchObject({
			active: false,
			householdId: null,
		});
	});

	test("accepts 1 of 4 concurrent redemptions of a receipt", async () => {
		const people = await createPeople(server, 4);
		const receipt = newReceipt();
		expect(
			await countOutcomes(people.map((person) => makeMember(person, receipt))),
		).toEqual({ ok: 1, receipt_taken: 3 });
	});

	test("lets only the buyer restore a purchase after its household is deleted", async () => {
		const { owner, buyer, receipt } = await createCoveredHousehold();
		await leaveHousehold(buyer);
		await leaveHousehold(owner);
		await expect(makeMember(owner, receipt)).rejects.toMatchObject({
			code: "receipt_taken",
		});
		expect(await makeMember(buyer, receipt)).toMatchObject({ active: true });
	});

	test("lists the subscription of a buyer who was removed", async () => {
		const { owner, buyer } = await createCoveredHousehold();
		await removeMember(owner, buyer);
		expect(await getMembership(buyer)).toMatchObject({
			boughtByYou: false,
			subscriptions: [{ covers: "formerHousehold" }],
		});
	});

	test("tells the second of two buyers that the household pays twice", async () => {
		const { owner } = await createCoveredHousehold();
		expect(await makeMember(owner)).toMatchObject({ paidTwice: true });
	});

	test("counts a retried receipt once", async () => {
		const { buyer, receipt } = await createCoveredHousehold();
		expect(await makeMember(buyer, receipt)).toMatchObject({
			paidTwice: false,
		});
	});

	test("keeps the later renewal date of two purchases", async () => {
		const buyer = await server.newPerson();
		const { renewsAt } = await makeMember(buyer, newReceipt(365));
		expect(await makeMember(buyer, newReceipt(30))).toMatchObject({ renewsAt });
	});
});
