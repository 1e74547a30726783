import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { routeTable as routes } from "@lidlift/core/route-table";
import { download } from "../../support/exports";
import {
	befriend,
	catalogGame,
	manualGame,
	shelve,
} from "../../support/records";
import { importFile, undoImport } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";
import { readArchiveJson } from "./read-archive-json";

const PAST = "2020-01-15T19:30:00.000Z";
const FUTURE = "2100-01-15T19:30:00.000Z";

const server = useTestServer();

/** Sam hosts. He and Jon, who has no account, vote for his manual game. Maya adds Azul and votes for it. */
async function createNight(startsAt = PAST) {
	const sam = await server.newPerson({ displayName: "Sam Okafor" });
	const maya = await server.newPerson({ displayName: "Maya Lind" });
	await befriend(sam, maya);
	const { gameId } = await shelve(sam, await manualGame(sam, "Kitchen Chess"));
	const { gameId: azulId } = await shelve(
		maya,
		await catalogGame(maya, "Azul"),
	);
	const { id, token } = await sam.call(routes.createGameNight, {
		body: {
			title: "Friday games",
			startsAt,
			profileIds: [maya.id],
			gameIds: [gameId],
		},
	});
	const params = { id };
	const vote = { gameId, isVoted: true };
	await maya.call(routes.suggestNightGame, { params: { id, gameId: azulId } });
	await maya.call(routes.replyToNight, {
		params,
		body: { answer: "maybe", vote: { gameId: azulId, isVoted: true } },
	});
	await sam.call(routes.replyToNight, { params, body: { vote } });
	await server.visitor.call(routes.replyThroughLink, {
		params: { token },
		body: { replyKey: randomUUID(), name: "Jon", answer: "yes", vote },
	});
	return { sam, maya, params };
}

async function importIntoNewAccount(exporter) {
	const person = await server.newPerson({ displayName: "New host" });
	return {
		person,
		job: await importFile(person, await download(exporter, "exportEverything")),
	};
}

/** Each attendee as [name, answer, ...the games that they voted for]. */
async function listReplies(person, params) {
	const { attendees, shortlist } = await person.call(routes.getNight, {
		params,
	});
	return attendees.map(({ id, name, answer }) => [
		name,
		answer,
		...shortlist
			.filter(({ voterIds }) => voterIds.includes(id))
			.map(({ game }) => game.name),
	]);
}

async function listExportedReplies(person) {
	const { records } = await readArchiveJson(person);
	return records
		.filter(({ collection }) => collection === "nightReplies")
		.map(({ fields, games }) => [
			fields.name,
			fields.answer,
			...fields.votedGameIds.map((id) => games[id].name),
		]);
}

test("the host's archive has every reply and vote", async () => {
	const { sam } = await createNight();
	expect(await listExportedReplies(sam)).toEqual([
		["Maya Lind", "maybe", "Azul"],
		["Sam Okafor", null, "Kitchen Chess"],
		["Jon", "yes", "Kitchen Chess"],
	]);
});

test("an attendee's archive has only their own reply", async () => {
	const { maya } = await createNight();
	expect(await listExportedReplies(maya)).toEqual([
		["Maya Lind", "maybe", "Azul"],
	]);
});

test("a blocked attendee's archive has nothing of the night", async () => {
	const { sam, maya } = await createNight();
	await sam.call(routes.blockPerson, { params: { id: maya.id } });
	expect(await listExportedReplies(maya)).toEqual([]);
});

test("a past night returns with its replies and votes", async () => {
	const { sam, params } = await createNight();
	const { person } = await importIntoNewAccount(sam);
	expect(await listReplies(person, params)).toEqual([
		["New host", "yes", "Kitchen Chess"],
		["Maya Lind", "maybe", "Azul"],
		["Jon", "yes", "Kitchen Chess"],
	]);
});

test("an upcoming night returns with the host's votes only, and the summary says so", async () => {
	const { sam, params } = await createNight(FUTURE);
	const { person, job } = await importIntoNewAccount(sam);
	expect(await listReplies(person, params)).toEqual([
		["New host", "yes", "Kitchen Chess"],
		["Maya Lind", null],
	]);
	expect(job.skips).toMatchObject([
		{ count: 2, names: [{ name: "Friday games" }] },
	]);
});

test("the summary names a reply to someone else's night", async () => {
	const { maya } = await createNight();
	const { job } = await importIntoNewAccount(maya);
	expect(job.skips).toMatchObject([
		{
			reason: "Your replies to other people's game nights",
			names: [{ name: "Friday games" }],
		},
	]);
});

test("the host's own account gets no reply twice", async () => {
	const { sam, params } = await createNight();
	const expected = await listReplies(sam, params);
	await importFile(sam, await download(sam, "exportEverything"));
	expect(await listReplies(sam, params)).toEqual(expected);
});

test("undoing the import deletes the replies", async () => {
	const { sam } = await createNight();
	const { person, job } = await importIntoNewAccount(sam);
	await undoImport(person, job);
	expect(
		await server.db.models.NightReply.count({ where: { hostId: person.id } }),
	).toBe(0);
});
