import { beforeAll, expect, test } from "vitest";
import { MEGABYTE } from "@lidlift/core/limits";
import { routeTable } from "@lidlift/core/route-table";
import { befriend, catalogGame, logPlay } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const GAME_COUNT = 800;
const server = useTestServer();
let ana, ben;

beforeAll(async () => {
	[ana, ben] = [await server.newPerson(), await server.newPerson()];
	await befriend(ana, ben);
	await server.sql(
		`WITH game AS (
			INSERT INTO games (name, name_key, is_manual, created_by)
			SELECT 'Game', 'game', true, $1 FROM generate_series(1, ${GAME_COUNT}) RETURNING id
		), note AS (
			INSERT INTO personal_game_data (profile_id, game_id, private_note) SELECT $1, id, repeat('棋', 2000) FROM game
		)
		INSERT INTO shelf_items (owner_profile_id, game_id, status, tags)
		SELECT $1, id, 'owned', ARRAY(SELECT repeat('棋', 38) || generate_series(1, 50)) FROM game`,
		[ana.id],
	);
});

async function readAllPages(person, route, listName: string) {
	const elements = [];
	let cursor;
	do {
		const page = await person.call(route, { params: ana, query: { cursor } });
		expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(4 * MEGABYTE);
		elements.push(...page[listName]);
		cursor = page.nextCursor;
	} while (cursor);
	expect(Buffer.byteLength(JSON.stringify(elements))).toBeGreaterThan(
		4 * MEGABYTE,
	);
	return elements;
}

test.each([
	["getShelf", "items"],
	["getFriendShelf", "items"],
	["listPersonal", "personal"],
])(
	"%s returns each game once, in pages of at most 4 MB",
	async (routeName, listName) => {
		const elements = await readAllPages(
			routeName === "getFriendShelf" ? ben : ana,
			routeTable[routeName],
			listName,
		);
		expect(elements).toHaveLength(GAME_COUNT);
		expect(
			new Set(elements.map(({ game, gameId }) => gameId ?? game.id)).size,
		).toBe(GAME_COUNT);
	},
);

test("listPlays returns plays of 1 MB in order, in pages of at most 4 MB", async () => {
	const azul = await catalogGame(ana, "Azul");
	const categoryScores = Object.fromEntries(
		Array.from({ length: 100 }, (_, index) => [
			String(index).padEnd(300, "x"),
			1,
		]),
	);
	const participants = Array.from({ length: 30 }, (_, index) => ({
		guestName: `Guest ${index}`,
		categoryScores,
	}));
	const expectedIds = [];
	for (const day of [1, 2, 3, 4, 5, 6])
		expectedIds.unshift(
			(await logPlay(ana, azul, { playedOn: `2026-01-0${day}`, participants }))
				.id,
		);
	const plays = await readAllPages(ana, routeTable.listPlays, "plays");
	expect(plays.map(({ id }) => id)).toEqual(expectedIds);
});
