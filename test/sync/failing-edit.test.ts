import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { MAX_FAILING_MS } from "@lidlift/sync/queue/failing-edit";
import { waysOut } from "@lidlift/sync/queue/ways-out";
import { shelfOf } from "../support/records";
import { setUp } from "./support/set-up";

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

/** Syncs, restarts the app `elapsedMs` later, and syncs again. */
async function syncTwice({ ana, app, phone }, elapsedMs = MAX_FAILING_MS) {
	await app.sync();
	vi.setSystemTime(Date.now() + elapsedMs);
	const reopened = await phone.open(ana);
	await reopened.sync();
	return reopened;
}

async function queueFailingPlay() {
	const fixture = await setUp();
	await fixture.logPlay();
	await fixture.addAzul();
	const stopFailing = fixture.server.fail({ route: playRoutes.createPlay });
	return { ...fixture, stopFailing };
}

test("sends the later edits once one has returned 5xx for MAX_FAILING_MS", async () => {
	const fixture = await queueFailingPlay();
	const app = await syncTwice(fixture);
	expect(app.backlog().refused).toMatchObject([
		{ edit: { name: "createPlay" } },
	]);
	expect(await shelfOf(fixture.ana)).toHaveLength(1);
});

test("keeps the queue in order before MAX_FAILING_MS", async () => {
	const app = await syncTwice(await queueFailingPlay(), MAX_FAILING_MS - 1);
	expect(app.backlog().waiting).toHaveLength(2);
});

test("Try again delivers the edit after the server recovers", async () => {
	const fixture = await queueFailingPlay();
	const app = await syncTwice(fixture);
	fixture.stopFailing();
	const [tryAgain] = waysOut(app.backlog().refused[0], app.library());
	await app.take(tryAgain);
	await app.sync();
	expect(fixture.playsOnServer()).toHaveLength(1);
});

test("refuses no edit during an outage of the whole server", async () => {
	const fixture = await queueFailingPlay();
	fixture.server.fail();
	const app = await syncTwice(fixture);
	expect(app.backlog().waiting).toHaveLength(2);
});

test("sends the later edits when a photo upload never gets a response", async () => {
	const fixture = await setUp();
	await fixture.app.edit("setPlayPhoto", {
		params: await fixture.logPlay(),
		photo: "data:image/jpeg;base64,AAAA",
	});
	await fixture.addAzul();
	fixture.server.disconnect({ route: photoRoutes.setPlayPhoto });
	await syncTwice(fixture);
	expect(await shelfOf(fixture.ana)).toHaveLength(1);
});
