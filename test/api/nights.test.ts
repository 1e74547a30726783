import { randomUUID } from "node:crypto";
import { fileURLToPath } from "node:url";
import { describe, expect, test, vi } from "vitest";
import { MAX_REPLY_COUNT } from "@lidlift/core/nights/schemas";
import { routeTable as routes } from "@lidlift/core/route-table";
import { download } from "../support/exports";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	shelve,
} from "../support/records";
import { importFile } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer({
	webRoot: fileURLToPath(new URL("fixtures/web-app", import.meta.url)),
});

async function addOwnedGame(person, name: string) {
	const game = await catalogGame(person, name);
	await shelve(person, game);
	return game;
}

/** Sam hosts and owns Azul, the only game on the shortlist. Maya is invited. */
async function createNight(fields = {}) {
	const sam = await server.newPerson({ displayName: "Sam Okafor" });
	const maya = await server.newPerson({ displayName: "Maya Lind" });
	await befriend(sam, maya);
	const azul = await addOwnedGame(sam, "Azul");
	const { id, token, url } = await sam.call(routes.createGameNight, {
		body: {
			title: "Friday games",
			startsAt: "2100-01-15T19:30:00+01:00",
			timeZone: "Europe/Oslo",
			profileIds: [maya.id],
			gameIds: [azul.id],
			...fields,
		},
	});
	const params = { id };
	return {
		sam,
		maya,
		azul,
		token,
		url,
		params,
		getNight: (person = sam) => person.call(routes.getNight, { params }),
		updateNight: (body) => sam.call(routes.updateGameNight, { params, body }),
		replyByLink: (body = {}, person = server.visitor) =>
			person.call(routes.replyThroughLink, {
				params: { token },
				body: { replyKey: randomUUID(), name: "Jon", answer: "yes", ...body },
			}),
	};
}

function listAnswers({ attendees }) {
	return attendees.map(({ name, answer }) => `${name}: ${answer}`);
}

async function listNotificationKinds(person) {
	const { notifications } = await person.call(routes.listNotifications, {});
	return notifications.map(({ kind }) => kind).sort();
}

async function fetchCalendarLines(token: string) {
	const response = await fetch(
		`${server.url}/api/shared/${token}/calendar.ics`,
	);
	return (await response.text()).split(/\r\n|\r|\n/);
}

describe("planning", () => {
	test("a title and a time are enough for a link", async () => {
		const sam = await server.newPerson();
		const { token } = await sam.call(routes.createGameNight, {
			body: { title: "Games", startsAt: "2100-01-15T19:30:00-05:00" },
		});
		expect(
			await server.visitor.call(routes.getSharedContent, { params: { token } }),
		).toMatchObject({
			kind: "night",
			title: "Games",
			startsAt: "2100-01-16T00:30:00.000Z",
		});
	});

	test.each([
		{ startsAt: "Friday" },
		{ startsAt: "2100-01-15T19:30" },
		{ timeZone: "Mars/Olympus" },
	])("rejects %o", async (fields) => {
		await expect(createNight(fields)).rejects.toMatchObject({ status: 400 });
	});

	test("a cancellation notifies the invited friend", async () => {
		const { maya, updateNight } = await createNight();
		await updateNight({ isCancelled: true });
		expect(await listNotificationKinds(maya)).toEqual([
			"nightCancellation",
			"nightInvitation",
		]);
	});

	test.each([{ startsAt: "2100-01-16T19:30:00+01:00" }, { place: "Cafe" }])(
		"a change of %o notifies the invited friend",
		async (changes) => {
			const { maya, updateNight } = await createNight();
			await updateNight(changes);
			expect(await listNotificationKinds(maya)).toEqual([
				"nightChange",
				"nightInvitation",
			]);
		},
	);

	test("an edit that keeps the time and place notifies nobody", async () => {
		const { maya, updateNight } = await createNight();
		await updateNight({ title: "Games", startsAt: "2100-01-15T18:30:00Z" });
		expect(await listNotificationKinds(maya)).toEqual(["nightInvitation"]);
	});

	test("a second change replaces the first one's notification and mail", async () => {
		const { maya, updateNight } = await createNight();
		await updateNight({ place: "Cafe" });
		await updateNight({ place: "Library" });
		const notifications = await server.db.models.Notification.findAll({
			where: { profileId: maya.id, kind: "nightChange" },
		});
		expect(notifications.map(({ mailLines }) => mailLines.at(-1))).toEqual([
			"Where: Library",
		]);
	});

	test("a friend who is invited along with a change gets only the invitation", async () => {
		const { maya, updateNight } = await createNight({ profileIds: [] });
		await updateNight({ profileIds: [maya.id], place: "Cafe" });
		expect(await listNotificationKinds(maya)).toEqual(["nightInvitation"]);
	});

	test("a cancelled night takes no replies", async () => {
		const { replyByLink, updateNight } = await createNight();
		await updateNight({ isCancelled: true });
		await expect(replyByLink()).rejects.toMatchObject({
			code: "night_cancelled",
		});
	});

	test("a friend who is taken off the list loses access", async () => {
		const { maya, getNight, updateNight } = await createNight();
		await updateNight({ profileIds: [] });
		await expect(getNight(maya)).rejects.toMatchObject({ status: 404 });
	});

	test("renewing the link revokes the old one and keeps the replies", async () => {
		const { sam, params, replyByLink } = await createNight();
		await replyByLink();
		const renewed = await sam.call(routes.renewNightLink, { params });
		expect(listAnswers(renewed)).toContain("Jon: yes");
		await expect(replyByLink()).rejects.toMatchObject({ status: 404 });
	});
});

describe("replies", () => {
	test("a link discloses first names, and no profile", async () => {
		const { sam, maya, replyByLink } = await createNight();
		const night = await replyByLink({ name: "Jon Berg" });
		expect(listAnswers(night)).toEqual(["Sam: yes", "Maya: null", "Jon: yes"]);
		for (const secret of [sam.id, maya.id, sam.handle, maya.handle, "Okafor"])
			expect(JSON.stringify(night)).not.toContain(secret);
	});

	test("the same key changes a reply", async () => {
		const { replyByLink } = await createNight({ profileIds: [] });
		const replyKey = randomUUID();
		await replyByLink({ replyKey });
		expect(listAnswers(await replyByLink({ replyKey, answer: "no" }))).toEqual([
			"Sam: yes",
			"Jon: no",
		]);
	});

	test("another guest's name and public id do not change their reply", async () => {
		const { replyByLink } = await createNight({ profileIds: [] });
		const { viewerAttendeeId } = await replyByLink();
		const night = await replyByLink({
			replyKey: viewerAttendeeId,
			answer: "no",
		});
		expect(listAnswers(night)).toEqual(["Sam: yes", "Jon: yes", "Jon: no"]);
	});

	test("signing in takes over the device's reply", async () => {
		const { replyByLink } = await createNight({ profileIds: [] });
		const replyKey = randomUUID();
		await replyByLink({ replyKey, answer: "maybe" });
		const night = await replyByLink(
			{ replyKey, answer: undefined },
			await server.newPerson("Jonas"),
		);
		expect(listAnswers(night)).toEqual(["Sam: yes", "Jonas: maybe"]);
	});

	test("an expected guest who replies is counted once", async () => {
		const { sam, replyByLink, updateNight } = await createNight({
			profileIds: [],
		});
		const guest = await sam.call(routes.createGuest, {
			body: { name: "Jon Berg" },
		});
		await updateNight({ guestIds: [guest.id] });
		expect((await replyByLink({ name: "jon" })).headCount).toBe(2);
	});

	test("removing a reply removes its votes", async () => {
		const { sam, azul, params, replyByLink } = await createNight();
		const { viewerAttendeeId: replyId } = await replyByLink({
			vote: { gameId: azul.id, isVoted: true },
		});
		const night = await sam.call(routes.removeNightReply, {
			params: { ...params, replyId },
		});
		expect(night.shortlist).toMatchObject([{ voterIds: [] }]);
	});

	test("concurrent replies stop at the limit", async () => {
		const { replyByLink } = await createNight({ profileIds: [] });
		const results = await Promise.allSettled(
			Array.from({ length: MAX_REPLY_COUNT + 2 }, () => replyByLink()),
		);
		expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
			"night_full",
			"night_full",
		]);
	});

	test("the 151st request to one link is rate-limited", async () => {
		const { replyByLink } = await createNight();
		await Promise.allSettled(
			Array.from({ length: 150 }, () => replyByLink({ name: undefined })),
		);
		await expect(replyByLink()).rejects.toMatchObject({ status: 429 });
	});

	test("a blocked friend leaves the night", async () => {
		const { sam, maya, getNight } = await createNight();
		await sam.call(routes.blockPerson, { params: { id: maya.id } });
		expect(listAnswers(await getNight())).toEqual(["Sam Okafor: yes"]);
		await expect(getNight(maya)).rejects.toMatchObject({ status: 404 });
	});

	test("a report quotes the night", async () => {
		const { sam, maya, params } = await createNight({ title: "Rude title" });
		await maya.call(routes.createReport, {
			body: {
				profileId: sam.id,
				subject: { kind: "night", ...params },
				reason: "offensive",
			},
		});
		await expect
			.poll(() => server.mailbox.mails.map(({ text }) => text).join(), {
				timeout: 30_000,
			})
			.toContain("Title: Rude title");
	});
});

describe("the shortlist", () => {
	test("a game that the group outgrew no longer fits", async () => {
		const { replyByLink } = await createNight();
		await replyByLink();
		expect((await replyByLink()).shortlist).toMatchObject([
			{ fitsHeadCount: true },
		]);
		expect((await replyByLink()).shortlist).toMatchObject([
			{ fitsHeadCount: false },
		]);
	});

	test("a friend's expansion makes a game fit", async () => {
		const { sam, maya, getNight, replyByLink, updateNight } =
			await createNight();
		await updateNight({ gameIds: [(await addOwnedGame(sam, "CATAN")).id] });
		const extension = await addOwnedGame(maya, "CATAN: 5-6 Player Extension");
		await Promise.all([replyByLink(), replyByLink(), replyByLink()]);
		const { shortlist, attendees } = await getNight();
		expect(shortlist).toMatchObject([
			{
				fitsHeadCount: true,
				expansion: { id: extension.id, bringerId: attendees[1].id },
			},
		]);
	});

	test("a friend brings the game that they add", async () => {
		const { maya, params } = await createNight({ gameIds: [] });
		const { id: gameId } = await addOwnedGame(maya, "Splendor");
		const night = await maya.call(routes.suggestNightGame, {
			params: { ...params, gameId },
		});
		expect(night.shortlist).toMatchObject([
			{ game: { id: gameId }, bringerId: night.viewerAttendeeId },
		]);
	});

	test("the host removes a friend's game", async () => {
		const { sam, maya, params } = await createNight({ gameIds: [] });
		const input = {
			params: { ...params, gameId: (await addOwnedGame(maya, "Splendor")).id },
		};
		await maya.call(routes.suggestNightGame, input);
		expect(
			(await sam.call(routes.removeNightSuggestion, input)).shortlist,
		).toEqual([]);
	});

	test("a stranger who replies does not disclose their shelf", async () => {
		const { replyByLink, updateNight } = await createNight();
		const stranger = await server.newPerson();
		await updateNight({
			gameIds: [(await addOwnedGame(stranger, "Splendor")).id],
		});
		expect((await replyByLink({}, stranger)).shortlist).toMatchObject([
			{ bringerId: null },
		]);
	});

	test.each(["sam", "maya"])(
		"a game that %s links keeps its votes",
		async (ownerName) => {
			const scenario = await createNight();
			const owner = scenario[ownerName];
			const manual = await manualGame(owner, "The gem game");
			await shelve(owner, manual);
			await scenario.updateNight({ gameIds: [manual.id] });
			const { viewerAttendeeId } = await scenario.replyByLink({
				vote: { gameId: manual.id, isVoted: true },
			});
			const splendor = await catalogGame(owner, "Splendor");
			await owner.call(routes.linkGame, {
				params: { id: manual.id },
				body: { gameId: splendor.id },
			});
			expect((await scenario.getNight()).shortlist).toMatchObject([
				{ game: { id: splendor.id }, voterIds: [viewerAttendeeId] },
			]);
		},
	);
});

describe("markup and line breaks in a title", () => {
	const title = "<script>\r\nSTATUS:CANCELLED";

	test("stay one escaped line in the preview tags", async () => {
		const { token } = await createNight({ title });
		const page = await (await fetch(`${server.url}/s/${token}`)).text();
		expect(page).toContain(
			'"og:title" content="&lt;script&gt; STATUS:CANCELLED"',
		);
	});

	test("stay in the calendar file's summary", async () => {
		const lines = await fetchCalendarLines(
			(await createNight({ title })).token,
		);
		expect(lines).toContain("SUMMARY:<script> STATUS:CANCELLED");
		expect(lines).not.toContain("STATUS:CANCELLED");
	});

	test("stay text in the invitation mail", async () => {
		const { maya } = await createNight({ title });
		const mail = await vi.waitUntil(
			() =>
				server.mailbox.mails.find(
					({ to, subject }) => to === maya.email && subject.includes("invited"),
				),
			{ timeout: 30_000 },
		);
		expect(mail.html).toContain("&lt;script&gt; STATUS:CANCELLED");
	});
});

test("the calendar file has the times in UTC", async () => {
	expect(await fetchCalendarLines((await createNight()).token)).toEqual(
		expect.arrayContaining([
			"DTSTART:21000115T183000Z",
			"DTEND:21000115T213000Z",
		]),
	);
});

test("the preview has the host's time and zone", async () => {
	const { token } = await createNight();
	expect(await (await fetch(`${server.url}/s/${token}`)).text()).toContain(
		"19:30 CET",
	);
});

describe("an imported night", () => {
	async function importNight() {
		const { sam, maya, params } = await createNight();
		const archive = await download(sam, "exportEverything");
		await sam.call(routes.deleteAccount, {});
		const newHost = await server.newPerson();
		await befriend(newHost, maya);
		await importFile(newHost, archive);
		return { newHost, maya, params };
	}

	test("invites nobody", async () => {
		const { maya } = await importNight();
		expect(await maya.call(routes.listInvitations, {})).toEqual({
			invitations: [],
		});
		expect(await listNotificationKinds(maya)).toEqual([]);
	});

	test("shows its shortlist through a new link", async () => {
		const { newHost, params } = await importNight();
		const { url } = await newHost.call(routes.renewNightLink, { params });
		expect(
			await server.visitor.call(routes.getSharedContent, {
				params: { token: url.split("/").at(-1) },
			}),
		).toMatchObject({
			title: "Friday games",
			shortlist: [{ game: { name: "Azul" } }],
		});
	});
});

test("a deleted friend's reply and votes are gone", async () => {
	const { maya, azul, params, getNight } = await createNight();
	await maya.call(routes.replyToNight, {
		params,
		body: { answer: "yes", vote: { gameId: azul.id, isVoted: true } },
	});
	await maya.call(routes.deleteAccount, {});
	expect(await getNight()).toMatchObject({
		attendees: [{ isHost: true }],
		shortlist: [{ voterIds: [] }],
	});
});

test.each(["deleteAccount", "deleteGameNight"])(
	"the host's %s erases all replies",
	async (routeName) => {
		const { sam, params, replyByLink } = await createNight();
		await replyByLink();
		await sam.call(routes[routeName], { params });
		expect(
			await server.db.models.NightReply.count({
				where: { nightId: params.id },
			}),
		).toBe(0);
	},
);

test("an expected guest stays in the head count after a friend takes over their plays", async () => {
	const { sam, azul, getNight, updateNight } = await createNight();
	const play = await logPlay(sam, azul, {
		participants: [{ guestName: "Jon" }],
	});
	await updateNight({ guestIds: [play.participants[0].guestId] });
	const jon = await server.newPerson();
	await befriend(sam, jon);
	const offer = await sam.call(routes.offerPlays, {
		params: { id: jon.id },
		body: { guestName: "Jon" },
	});
	await jon.call(routes.acceptOffer, { params: offer });
	expect((await getNight()).headCount).toBe(3);
});
