import { expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { catalogGame } from "../support/records";
import { importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

function createExport(challenge = {}) {
	return JSON.stringify({
		userInfo: { meRefId: 1 },
		players: [{ id: 1, name: "Ana" }],
		games: [
			{ id: 1, name: "Azul" },
			{ id: 2, name: "Wingspan" },
		],
		plays: [{ uuid: "P1", gameRefId: 1, playDate: "2026-03-14 20:00:00" }],
		challenges: [
			{
				uuid: "C1",
				name: "Our year",
				type: 1,
				value1: 6,
				value2: 250,
				startDate: "2026-01-01 00:00:00",
				endDate: "2026-12-31 23:59:59",
				games: [{ gameRefId: 1 }, { gameRefId: 2, dontInclude: true }],
				...challenge,
			},
		],
	});
}

async function listChallenges(person) {
	return (await person.call(collectionRoutes.listChallenges, {})).challenges;
}

async function importChallenge(challenge = {}) {
	const ana = await server.newPerson();
	const job = await importFile(ana, createExport(challenge));
	return { ana, job, challenges: await listChallenges(ana) };
}

test.each([
	[0, { kind: "games", gameCount: 6, playCount: 250, gameIds: [] }],
	[2, { kind: "plays", playCount: 250, gameIds: [] }],
	[3, { kind: "hIndex", gameCount: 6 }],
	[5, { kind: "alphabet" }],
	[6, { kind: "costPerPlay", costPerPlay: 2.5 }],
])("imports a BG Stats challenge of type %i", async (type, expected) => {
	const { challenges } = await importChallenge({ type, autoFill: true });
	expect(challenges).toMatchObject([
		{
			name: "Our year",
			startsOn: "2026-01-01",
			endsOn: "2026-12-31",
			...expected,
		},
	]);
});

test("keeps the chosen and the excluded games", async () => {
	const { ana, challenges } = await importChallenge();
	expect(challenges).toMatchObject([
		{
			gameIds: [(await catalogGame(ana, "Azul")).id],
			excludedGameIds: [(await catalogGame(ana, "Wingspan")).id],
		},
	]);
});

test.each([{ type: 99 }, { endDate: null }])(
	"names a skipped challenge in the summary: %j",
	async (fields) => {
		const { job, challenges } = await importChallenge(fields);
		expect(challenges).toEqual([]);
		expect(JSON.stringify(job)).toContain("Our year");
	},
);

test("a second import keeps one challenge, with its edits", async () => {
	const { ana, challenges } = await importChallenge();
	await ana.call(collectionRoutes.updateChallenge, {
		params: challenges[0],
		body: { name: "Renamed" },
	});
	await importFile(ana, createExport());
	expect(await listChallenges(ana)).toMatchObject([{ name: "Renamed" }]);
});

test("undoing the import removes its challenges", async () => {
	const { ana, job } = await importChallenge();
	await undoImport(ana, job);
	expect(await listChallenges(ana)).toEqual([]);
});
