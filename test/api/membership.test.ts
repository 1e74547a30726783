import { followRenewals } from "@lidlift/api/services/membership/follow-renewals";
import { membershipRoutes } from "@lidlift/core/routes/membership";
import { localVerifier } from "@lidlift/dev-server/store/local-verifier";
import type { ApiClient } from "@lidlift/sync/api-client";
import { afterEach, expect, test, vi } from "vitest";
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
