import { loadBarcodes } from "@lidlift/api/services/barcodes/load-barcodes";
import { scanRoutes } from "@lidlift/core/routes/scans";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { catalogGame, manualGame } from "../support/records";
import { useTestServer } from "../support/use-test-server";

// GS1 reserves the prefixes 2 and 04 for in-store use, so no retail game has these codes.
const EAN_13 = "2000000000008";
const UPC_A = "400000000008";

const server = useTestServer();
let ana, ben, cleo, nonVoter, azul, wingspan;

beforeAll(async () => {
	[ana, ben, cleo, nonVoter] = await Promise.all(
		["Ana", "Ben", "Cleo", "Dev"].map((name) => server.newPerson(name)),
	);
	azul = await catalogGame(ana, "Azul");
	wingspan = await catalogGame(ana, "Wingspan");
});

beforeEach(() =>
	server.sql(
		"DELETE FROM barcode_votes; UPDATE games SET barcodes = '{}' WHERE barcodes <> '{}'",
	),
);

function findGame(person, code = EAN_13) {
	return person.call(scanRoutes.findBarcode, { params: { code } });
}

function linkGame(person, game, code = EAN_13) {
	return person.call(scanRoutes.linkBarcode, {
		params: { code },
		body: { gameId: game.id },
	});
}

describe("code validation", () => {
	test("returns 404 for a valid code with no link", async () => {
		await expect(findGame(ana)).rejects.toMatchObject({ status: 404 });
	});

	test.each([
		["2000000000009", "That is not a valid barcode"],
		["20000000", "A barcode has 12 or 13 digits"],
		["200000000000x", "A barcode has 12 or 13 digits"],
	])("returns 400 for %s", async (code, message) => {
		await expect(linkGame(ana, azul, code)).rejects.toMatchObject({
			status: 400,
			message: expect.stringContaining(message),
		});
	});

	test("treats a UPC-A and its EAN-13 as one code", async () => {
		await linkGame(ana, azul, UPC_A);
		expect(await findGame(ben, `0${UPC_A}`)).toMatchObject({
			id: azul.id,
			barcodes: [`0${UPC_A}`],
		});
	});

	test("ignores spaces and hyphens", async () => {
		await linkGame(ana, azul);
		expect((await findGame(ben, "2 000000-000008")).id).toBe(azul.id);
	});
});

describe("votes", () => {
	test("applies the first link to every user", async () => {
		await linkGame(ana, azul);
		expect((await findGame(nonVoter)).id).toBe(azul.id);
	});

	test("keeps the earlier link on a tie", async () => {
		await linkGame(ana, azul);
		await linkGame(ben, wingspan);
		expect((await findGame(nonVoter)).id).toBe(azul.id);
	});

	test("returns a voter's own choice when it is not the majority's", async () => {
		await linkGame(ana, azul);
		await linkGame(ben, wingspan);
		expect((await findGame(ben)).id).toBe(wingspan.id);
	});

	test("moves the code to the game with the most votes", async () => {
		await linkGame(ana, azul);
		await linkGame(ben, wingspan);
		await linkGame(cleo, wingspan);
		expect((await findGame(nonVoter)).id).toBe(wingspan.id);
		expect((await catalogGame(nonVoter, "Azul")).barcodes).toEqual([]);
	});

	test("counts a repeated vote once", async () => {
		await linkGame(ana, azul);
		await linkGame(ben, wingspan);
		await linkGame(ben, wingspan);
		expect((await findGame(nonVoter)).id).toBe(azul.id);
	});

	test("replaces a user's earlier vote", async () => {
		await linkGame(ana, azul);
		await linkGame(ana, wingspan);
		expect((await findGame(nonVoter)).id).toBe(wingspan.id);
	});

	test("stores the code on exactly one game after concurrent votes", async () => {
		await Promise.all([
			linkGame(ana, azul),
			linkGame(ben, wingspan),
			linkGame(cleo, wingspan),
		]);
		expect(
			await server.db.query("SELECT id FROM games WHERE barcodes <> '{}'"),
		).toEqual([{ id: wingspan.id }]);
	});

	test("counts an operator's link as one vote", async () => {
		await loadBarcodes(server.db, [
			{ barcode: EAN_13, externalId: azul.externalId },
		]);
		await linkGame(ben, wingspan);
		expect((await findGame(nonVoter)).id).toBe(azul.id);
		await linkGame(cleo, wingspan);
		expect((await findGame(nonVoter)).id).toBe(wingspan.id);
	});
});

describe("manual games", () => {
	test("resolves a link to a manual game only for its creator", async () => {
		const prototype = await manualGame(ana, "Harbour Lights");
		await linkGame(ana, prototype);
		expect((await findGame(ana)).id).toBe(prototype.id);
		await expect(findGame(ben)).rejects.toMatchObject({ status: 404 });
	});

	test("returns 404 for a link to another user's manual game", async () => {
		const prototype = await manualGame(ana, "Salt Roads");
		await expect(linkGame(ben, prototype)).rejects.toMatchObject({
			status: 404,
		});
	});
});
