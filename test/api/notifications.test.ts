import { randomUUID } from "node:crypto";
import { describe, expect, test, vi } from "vitest";
import { mailNotificationJob } from "@lidlift/api/features/notifications/mail-job";
import { createUnsubscribeToken } from "@lidlift/api/features/notifications/mail-preference";
import { insertNotifications } from "@lidlift/api/features/notifications/repository";
import { notifyInAppAndByMail } from "@lidlift/api/features/notifications/service";
import { routeTable } from "@lidlift/core/route-table";
import { createHousehold, removeMember } from "../support/households";
import { befriend, catalogGame, logPlay } from "../support/records";
import { readSet } from "../support/sync";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

async function createFriends(hostName = "Ana") {
	const ana = await server.newPerson(hostName);
	const ben = await server.newPerson("Ben");
	await befriend(ana, ben);
	return { ana, ben };
}

async function createTaggedPlay() {
	const { ana, ben } = await createFriends();
	const play = await logPlay(ana, await catalogGame(ana, "Azul"), {
		participants: [{ profileId: ana.id }, { profileId: ben.id }],
	});
	return { ana, ben, params: { id: play.id } };
}

async function listNotifications(person) {
	return (await person.call(routeTable.listNotifications, {})).notifications;
}

async function readAccount(person) {
	return (await readSet(person, "account"))[0];
}

function buildInvitation(host, guest, fields = {}) {
	return {
		kind: "nightInvitation" as const,
		recipientIds: [guest.id],
		actorId: host.id,
		subjectId: randomUUID(),
		title: "Friday games",
		...fields,
	};
}

function findNotificationMail({ email }) {
	return server.mailbox.mails.find(
		({ to, text }) => to === email && text.includes("Unsubscribe"),
	);
}

async function sendInvitation(host, guest, fields = {}) {
	await notifyInAppAndByMail(
		server.context,
		buildInvitation(host, guest, fields),
	);
	return vi.waitUntil(() => findNotificationMail(guest), { timeout: 30_000 });
}

describe("in the app", () => {
	test("a tag notifies the tagged friend only", async () => {
		const { ana, ben, params } = await createTaggedPlay();
		expect(await listNotifications(ben)).toMatchObject([
			{ kind: "playTag", actor: { id: ana.id }, subjectId: params.id },
		]);
		expect(await listNotifications(ana)).toEqual([]);
	});

	test("the badge counts a notification until it is read", async () => {
		const { ben } = await createTaggedPlay();
		expect((await readAccount(ben)).unreadNotificationCount).toBe(1);
		const [{ id }] = await listNotifications(ben);
		await ben.call(routeTable.markNotificationsRead, { body: { ids: [id] } });
		expect((await readAccount(ben)).unreadNotificationCount).toBe(0);
	});

	test("a deleted play's tag leaves the list and the badge", async () => {
		const { ana, ben, params } = await createTaggedPlay();
		await ana.call(routeTable.deletePlay, { params });
		expect(await listNotifications(ben)).toEqual([]);
		expect((await readAccount(ben)).unreadNotificationCount).toBe(0);
	});

	test("a removed member is told, even if they blocked the owner", async () => {
		const { ana, ben } = await createFriends();
		await createHousehold(ana, ben);
		await ben.call(routeTable.blockPerson, { params: { id: ana.id } });
		await removeMember(ana, ben);
		expect(await listNotifications(ben)).toMatchObject([
			{ kind: "householdRemoval" },
		]);
	});

	test("a block removes that person's notifications and stops new ones", async () => {
		const { ana, ben } = await createTaggedPlay();
		await ben.call(routeTable.blockPerson, { params: { id: ana.id } });
		await notifyInAppAndByMail(server.context, buildInvitation(ana, ben));
		expect(await listNotifications(ben)).toEqual([]);
	});
});

describe("by mail", () => {
	test("a cancellation names the host and the night", async () => {
		const { ana, ben } = await createFriends();
		const mail = await sendInvitation(ana, ben, { kind: "nightCancellation" });
		expect(mail.subject).toBe("Ana cancelled Friday games");
	});

	test("markup and line breaks stay text", async () => {
		const { ana, ben } = await createFriends("<script>\r\nBcc: x@example.com");
		const mail = await sendInvitation(ana, ben, { mailLines: ["<img>\nHall"] });
		expect(mail.subject).toBe(
			"<script> Bcc: x@example.com invited you to Friday games",
		);
		expect(mail.html).toContain("&lt;img&gt; Hall");
		expect(mail.html).not.toContain("<script>");
	});

	test("a mail client's one-click POST unsubscribes", async () => {
		const { ana, ben } = await createFriends();
		const headers = (await sendInvitation(ana, ben)).headerLines.join("\n");
		const [, url] = /^List-Unsubscribe:\s+<(.+)>/m.exec(headers)!;
		const [, form] = /^List-Unsubscribe-Post: (.+)/m.exec(headers)!;

		await fetch(url, { method: "POST", body: new URLSearchParams(form) });
		expect((await readAccount(ben)).isMailEnabled).toBe(false);
	});

	test("an unsubscribed person gets no mail", async () => {
		const { ana, ben } = await createFriends();
		await ben.call(routeTable.setMailPreference, {
			body: { isMailEnabled: false },
		});
		const [notificationId] = await insertNotifications(
			server.db,
			buildInvitation(ana, ben),
		);

		await mailNotificationJob.run(server.context, { notificationId }, {});
		expect(findNotificationMail(ben)).toBeUndefined();
	});

	test("an unsubscribe token does not work for another profile", async () => {
		const { ana, ben } = await createFriends();
		const token = createUnsubscribeToken(server.context.settings, ana.id);
		await expect(
			server.visitor.call(routeTable.unsubscribeFromMail, {
				params: { token: token.replace(ana.id, ben.id) },
			}),
		).rejects.toMatchObject({ status: 404 });
	});

	test("an unsubscribe token ends with the account", async () => {
		const ana = await server.newPerson();
		const token = createUnsubscribeToken(server.context.settings, ana.id);
		await ana.call(routeTable.deleteAccount, {});
		await expect(
			server.visitor.call(routeTable.unsubscribeFromMail, {
				params: { token },
			}),
		).rejects.toMatchObject({ status: 404 });
	});
});
