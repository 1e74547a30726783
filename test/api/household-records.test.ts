import { beforeEach, describe, expect, test } from "vitest";
import { routeTable as routes } from "@lidlift/core/route-table";
import { createPeople } from "../support/create-people";
import { createHousehold, leaveHousehold } from "../support/households";
import { catalogGame, manualGame, shelfOf, shelve } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
let ana, ben;
beforeEach(async () => {
	[ana, ben] = await createPeople(server, 2);
});

function updateDetails(person, params, body) {
	return person.call(routes.updateShelfDetails, { params, body });
}

describe("two members with their own titles for a game", () => {
	let azul;
	beforeEach(async () => {
		azul = await catalogGame(ana, "Azul");
		for (const person of [ana, ben]) await shelve(person, azul);
		await updateDetails(ana, azul, { name: "Tiles" });
		await updateDetails(ben, azul, { name: "Azulejos" });
		await createHousehold(ana, ben);
	});

	test("the leaver gets their own title back", async () => {
		await leaveHousehold(ben);
		expect(await shelfOf(ben)).toMatchObject([{ game: { name: "Azulejos" } }]);
	});

	test("the leaver keeps a title that they set after joining", async () => {
		await updateDetails(ben, azul, { name: "Our tiles" });
		await leaveHousehold(ben);
		expect(await shelfOf(ben)).toMatchObject([{ game: { name: "Our tiles" } }]);
	});
});

describe("two members' merged manual games", () => {
	beforeEach(async () => {
		await shelve(ana, await manualGame(ana, "Tafl", { playMinutes: 20 }));
		await shelve(
			ben,
			await manualGame(ben, "Tafl", { playMinutes: 45, minAge: 8 }),
		);
		await createHousehold(ana, ben);
	});

	test("keep the first game's facts and gain the missing ones", async () => {
		expect(await shelfOf(ana)).toMatchObject([
			{ game: { playMinutes: 20, minAge: 8 } },
		]);
	});

	test("have the joiner's facts on the shelf that they leave with", async () => {
		await leaveHousehold(ben);
		expect(await shelfOf(ben)).toMatchObject([{ game: { playMinutes: 45 } }]);
	});
});

test("a manual game that is renamed to a housemate's merges with it", async () => {
	const [tafl, misspelled] = [
		await manualGame(ana, "Tafl"),
		await manualGame(ben, "Tfal"),
	];
	await shelve(ana, tafl);
	await shelve(ben, misspelled, { tags: ["wood"] });
	await createHousehold(ana, ben);
	await ben.call(routes.updateGame, {
		params: misspelled,
		body: { name: "tafl" },
	});
	expect(await shelfOf(ana)).toMatchObject([
		{ gameId: tafl.id, tags: ["wood"] },
	]);
});
