import { expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { createHousehold, leaveHousehold } from "../support/households";
import { shelfOf, shelve } from "../support/records";
import { describeBothServers, findGame } from "./support/both-servers";

const { updatePersonal, updateShelfDetails } = collectionRoutes;

describeBothServers((server) => {
	async function createOwner(details = {}) {
		const person = await server.newPerson();
		const game = await findGame(person, "Azul");
		const params = { id: game.id };
		await shelve(person, game);
		await person.call(updateShelfDetails, { params, body: details });
		return { person, params };
	}

	test("a shelf's player range replaces the catalog's whole", async () => {
		const { person } = await createOwner({ minPlayers: 5 });
		expect(await shelfOf(person)).toMatchObject([
			{ game: { minPlayers: 5, maxPlayers: null } },
		]);
	});

	test("joining a household merges details without mixing player ranges", async () => {
		const ana = await createOwner({ minPlayers: 5 });
		const ben = await createOwner({
			name: "Tiles",
			minPlayers: 1,
			maxPlayers: 2,
		});
		await createHousehold(ana.person, ben.person);
		expect(await shelfOf(ben.person)).toMatchObject([
			{ game: { name: "Tiles", minPlayers: 5, maxPlayers: null } },
		]);
	});

	test("a leaver keeps their title", async () => {
		const { person } = await createOwner({ name: "Tiles" });
		await createHousehold(await server.newPerson(), person);
		await leaveHousehold(person);
		expect(await shelfOf(person)).toMatchObject([{ game: { name: "Tiles" } }]);
	});

	test("a whole rating replaces an exact one", async () => {
		const { person, params } = await createOwner();
		await person.call(updatePersonal, { params, body: { exactRating: 7.3 } });
		await person.call(updatePersonal, { params, body: { rating: 4 } });
		expect(await shelfOf(person)).toMatchObject([
			{ rating: 4, exactRating: 4 },
		]);
	});

	test("a cover on another host is refused", async () => {
		await expect(
			createOwner({ coverUrl: "https://example.com/1.jpg" }),
		).rejects.toMatchObject({ status: 400 });
	});
});
