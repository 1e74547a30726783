import { expect, test } from "vitest";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { createApiClient } from "@lidlift/sync/api-client";
import { clearExpiredSession } from "@lidlift/sync/clear-expired-session";
import { setUp } from "./support/set-up";

/** A device with a cached shelf, a queued play and a draft. */
async function setUpDevice() {
	const fixture = await setUp();
	const { ana, app, phone } = fixture;
	await fixture.addAzul();
	await app.sync();
	await fixture.logPlay();
	await app.values.update("draft", () => "Unsaved");

	const clearSession = () =>
		clearExpiredSession(ana.id, {
			api: createApiClient({ serverUrl: "", adapter: phone.network.adapter }),
			storage: phone.storage,
			tabs: phone.openTab(),
		});
	const getCacheKeys = () =>
		[...phone.storage.entries.keys()].filter((key) => key.includes("/cache/"));
	expect(getCacheKeys()).not.toEqual([]);
	return { ...fixture, clearSession, getCacheKeys };
}

test("deletes the cached library", async () => {
	const { clearSession, getCacheKeys } = await setUpDevice();
	await clearSession();
	expect(getCacheKeys()).toEqual([]);
});

test("keeps the cached library until the server can rule out a restore", async () => {
	const { phone, clearSession, getCacheKeys } = await setUpDevice();
	phone.network.disconnect();
	await expect(clearSession()).rejects.toThrow("You're offline");
	expect(getCacheKeys()).not.toEqual([]);
});

test("keeps the queue and drafts while the account exists", async () => {
	const { ana, phone, clearSession } = await setUpDevice();
	await clearSession();
	const reopened = await phone.open(ana);
	expect(reopened.backlog().waiting).toHaveLength(1);
	expect(await reopened.values.read("draft")).toBe("Unsaved");
});

test("deletes everything once the account is deleted", async () => {
	const { ana, phone, clearSession } = await setUpDevice();
	await ana.call(profileRoutes.deleteAccount, {});
	await clearSession();
	expect([...phone.storage.entries.keys()]).toEqual([]);
});
