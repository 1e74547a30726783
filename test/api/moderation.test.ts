import { describe, expect, test, vi } from "vitest";
import { deliverReportsJob } from "@lidlift/api/features/moderation/reports";
import { routeTable } from "@lidlift/core/route-table";
import { startMailbox } from "@lidlift/dev-server/mailbox/start-mailbox";
import { getOperatorEmail } from "@lidlift/env/settings";
import { befriend, catalogGame, logPlay } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const OPERATOR_EMAIL = "operator@example.com";

const server = useTestServer({ settings: { OPERATOR_EMAIL } });

async function createPair() {
	return { ana: await server.newPerson(), ben: await server.newPerson() };
}

function blockPerson(blocker, { id }) {
	return blocker.call(routeTable.blockPerson, { params: { id } });
}

function unblockPerson(blocker, { id }) {
	return blocker.call(routeTable.unblockPerson, { params: { id } });
}

function sendRequest(sender, { handle }) {
	return sender.call(routeTable.sendFriendRequest, { body: { handle } });
}

async function tagPerson(logger, { id }, fields = {}) {
	return logPlay(logger, await catalogGame(logger, "Azul"), {
		participants: [{ profileId: id }],
		...fields,
	});
}

/** Ana has blocked her friend Ben. */
async function createBlock() {
	const { ana, ben } = await createPair();
	await befriend(ana, ben);
	await blockPerson(ana, ben);
	return { ana, ben };
}

function sendReport(reporter, { id }, fields = {}) {
	return reporter.call(routeTable.createReport, {
		body: { profileId: id, reason: "spam", ...fields },
	});
}

function waitForOperatorMail(subjectPart) {
	return vi.waitUntil(
		() =>
			server.mailbox.mails.find(
				({ to, subject }) =>
					to === OPERATOR_EMAIL && subject.includes(subjectPart),
			),
		{ timeout: 30_000 },
	);
}

describe("a blocked person", () => {
	test("can't find the blocker", async () => {
		const { ana, ben } = await createBlock();
		const query = { handle: ana.handle };
		expect(await ben.call(routeTable.searchPeople, { query })).toEqual({
			people: [],
		});
	});

	test("gets the error of an unknown handle for a request", async () => {
		const { ana, ben } = await createBlock();
		await expect(sendRequest(ben, ana)).rejects.toMatchObject({
			status: 404,
			message: `Nobody has the handle @${ana.handle}`,
		});
	});

	test("can't tag the blocker", async () => {
		const { ana, ben } = await createBlock();
		await expect(tagPerson(ben, ana)).rejects.toMatchObject({ status: 403 });
	});

	test("can't remove the block", async () => {
		const { ana, ben } = await createBlock();
		await unblockPerson(ben, ana);
		const { people } = await ana.call(routeTable.listBlockedPeople, {});
		expect(people).toMatchObject([{ id: ben.id }]);
	});

	test("can ask again after an unblock", async () => {
		const { ana, ben } = await createBlock();
		await unblockPerson(ana, ben);
		expect(await sendRequest(ben, ana)).toMatchObject({ state: "pending" });
	});

	test("can't be asked by the blocker", async () => {
		const { ana, ben } = await createBlock();
		await expect(sendRequest(ana, ben)).rejects.toThrow("Unblock them");
	});
});

describe("a block", () => {
	test("leaves no request that was sent concurrently", async () => {
		const { ana, ben } = await createPair();
		await Promise.allSettled([sendRequest(ben, ana), blockPerson(ana, ben)]);
		expect((await ana.call(routeTable.listFriends, {})).requests).toEqual([]);
	});

	test("does not reset a declined request", async () => {
		const { ana, ben } = await createPair();
		const { id } = await sendRequest(ben, ana);
		await ana.call(routeTable.declineFriendRequest, { params: { id } });
		await blockPerson(ben, ana);
		await unblockPerson(ben, ana);
		await expect(sendRequest(ben, ana)).rejects.toMatchObject({
			code: "declined",
		});
	});
});

describe("a report", () => {
	test("reaches the operator with a copy of the play", async () => {
		const { ana, ben } = await createPair();
		await befriend(ana, ben);
		const { id } = await tagPerson(ben, ana, { notes: "Rude words" });
		await sendReport(ana, ben, { subject: { kind: "play", id } });

		const { text } = await waitForOperatorMail(ben.handle);
		expect(text).toContain("Game: Azul\nNotes: Rude words");
	});

	test("keeps each field on one line", async () => {
		const { ana, ben } = await createPair();
		await sendReport(ana, ben, { details: "<script>\nReported: @other" });

		const { text } = await waitForOperatorMail(ben.handle);
		expect(text).toContain("\nDetails: <script> Reported: @other\n");
	});

	test("is limited to 10 an hour", async () => {
		const { ana, ben } = await createPair();
		for (let count = 0; count < 10; count++) await sendReport(ana, ben);
		await expect(sendReport(ana, ben)).rejects.toThrow("at most 10 reports");
	});

	test.each(["Lidlift <hi@example.com>", "hi@example.com"])(
		"goes to the address in %s by default",
		(MAIL_FROM) => {
			expect(getOperatorEmail({ MAIL_FROM })).toBe("hi@example.com");
		},
	);
});

describe("with the report worker stopped", () => {
	test("a report survives a mail outage and the reported account's deletion", async () => {
		const { context } = server;
		await context.boss.offWork(deliverReportsJob.name);
		const stoppedMailbox = await startMailbox();
		await stoppedMailbox.close();
		const settings = { ...context.settings, SMTP_URL: stoppedMailbox.smtpUrl };
		const { ana, ben } = await createPair();
		await sendReport(ana, ben);

		await deliverReportsJob.run({ ...context, settings }, {}, {});
		await ben.call(routeTable.deleteAccount, {});
		await deliverReportsJob.run(context, {}, {});

		expect(server.logLines.join()).toContain("report still pending");
		expect((await waitForOperatorMail(ben.handle)).text).toContain(ben.id);
	});
});
