import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterEach, describe, expect, test, vi } from "vitest";
import { followRenewals } from "@lidlift/api/features/membership/follow-renewals";
import { grantMembership } from "@lidlift/api/features/membership/grant-membership";
import { addToDay, today } from "@lidlift/core/days";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import { localVerifier } from "@lidlift/dev-server/store/local-verifier";
import type { ApiClient } from "@lidlift/sync/api-client";
import { createHousehold, leaveHousehold } from "../support/households";
import { makeMember, newReceipt } from "../support/make-member";
import { catalogGame, shelfOf, shelve } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const verifyMock = vi.fn(localVerifier.verify);
afterEach(() => void verifyMock.mockReset());
const server = useTestServer({ purchaseVerifier: { verify: verifyMock } });

const getMembership = (person: ApiClient) =>
	person.call(membershipRoutes.getMembership, {});

/** Runs the renewal job while the store reports a renewal date `dayCount` days from now. */
function runRenewalJob(dayCount: number) {
	verifyMock.mockImplementation(() =>
		localVerifier.verify(newReceipt(dayCount)),
	);
	return followRenewals.run(
		server.context,
		{},
		{ signal: new AbortController().signal, isLast: true },
	);
}

async function createLapsedMember() {
	const buyer = await server.newPerson();
	await shelve(buyer, await catalogGame(buyer, "Azul"));
	await makeMember(buyer, newReceipt(0.5));
	await runRenewalJob(-1);
	return buyer;
}

test("is inactive after the renewal date", async () => {
	expect(await getMembership(await createLapsedMember())).toMatchObject({
		active: false,
	});
});

test("keeps the household and its shelf after a lapse", async () => {
	const buyer = await createLapsedMember();
	expect((await getMembership(buyer)).householdId).not.toBeNull();
	expect(await shelfOf(buyer)).toHaveLength(1);
});

test("is reactivated when the store reports a late renewal", async () => {
	const buyer = await createLapsedMember();
	await runRenewalJob(30);
	expect(await getMembership(buyer)).toMatchObject({ active: true });
});

test("returns 503 and grants nothing when the verifier rejects", async () => {
	const buyer = await server.newPerson();
	verifyMock.mockRejectedValueOnce(new Error("Store request timed out"));
	await expect(makeMember(buyer)).rejects.toMatchObject({
		status: 503,
		code: "store_unreachable",
	});
	expect(await getMembership(buyer)).toMatchObject({ active: false });
});

test("follows the renewal of a subscription whose household is deleted", async () => {
	const buyer = await createLapsedMember();
	await leaveHousehold(buyer);
	await runRenewalJob(30);
	expect(await getMembership(buyer)).toMatchObject({
		active: false,
		subscriptions: [{ covers: "nobody" }],
	});
});

describe("membership:grant", () => {
	const nextYear = addToDay(today(), 1, "year");
	const lastMonth = addToDay(today(), -1, "month");
	const grantThrough = ({ email }, lastDay) =>
		grantMembership(server.context.db, email, lastDay);
	const runCommand = (...args) =>
		promisify(execFile)(
			process.execPath,
			["--import", "tsx", "apps/server/src/grant-membership.ts", ...args],
			{ env: { DATABASE_URL: server.databaseUrl } },
		);

	test("covers the household of EMAIL through DATE", async () => {
		const [owner, housemate] = [
			await server.newPerson(),
			await server.newPerson(),
		];
		await createHousehold(owner, housemate);
		await runCommand(owner.email.toUpperCase(), nextYear);
		expect(await getMembership(housemate)).toMatchObject({
			active: true,
			granted: true,
			renewsAt: `${nextYear}T23:59:59.000Z`,
		});
	});

	test("exits with 1 for an invalid DATE", async () => {
		await expect(
			runCommand("ana@example.com", "2030-02-30"),
		).rejects.toMatchObject({
			code: 1,
			stderr: expect.stringContaining("EMAIL YYYY-MM-DD"),
		});
	});

	test("rejects an unknown EMAIL", async () => {
		await expect(
			grantThrough({ email: "nobody@example.com" }, nextYear),
		).rejects.toThrow("No profile has the address");
	});

	test("rejects a past DATE when there is no grant", async () => {
		await expect(
			grantThrough(await server.newPerson(), lastMonth),
		).rejects.toThrow("is in the past");
	});

	test("lists no subscription for a grant", async () => {
		const person = await server.newPerson();
		await grantThrough(person, nextYear);
		expect(await getMembership(person)).toMatchObject({
			active: true,
			subscriptions: [],
		});
	});

	test("ends a grant with a past DATE, and the renewal job leaves it ended", async () => {
		const person = await server.newPerson();
		await grantThrough(person, nextYear);
		await grantThrough(person, lastMonth);
		await runRenewalJob(30);
		expect(await getMembership(person)).toMatchObject({ active: false });
	});

	test("does not shorten a longer subscription", async () => {
		const buyer = await server.newPerson();
		const { renewsAt } = await makeMember(buyer, newReceipt(800));
		await grantThrough(buyer, nextYear);
		expect(await getMembership(buyer)).toMatchObject({
			renewsAt,
			granted: false,
		});
	});
});
