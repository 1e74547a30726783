import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { loadBarcodes } from "@lidlift/api/features/catalog/barcodes/load-barcodes";
import { MAX_LISTED_BARCODES } from "@lidlift/api/features/games/barcode-repository";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { barcode } from "@lidlift/core/scan/schemas";
import { EAN_13, findBarcode, linkBarcode, UPC_A } from "../support/barcodes";
import { countOutcomes } from "../support/count-outcomes";
import { catalogGame, manualGame } from "../support/records";
import { useTestServer } from "../support/use-test-server";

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

describe("code validation", () => {
	test("returns 404 for a valid code with no link", async () => {
		await expect(findBarcode(ana)).rejects.toMatchObject({ status: 404 });
	});

	test.each([
		["2000000000009", "That is not a valid barcode"],
		["20000000", "A barcode has 12 or 13 digits"],
		["200000000000x", "A barcode has 12 or 13 digits"],
	])("returns 400 for %s", async (code, message) => {
		await expect(linkBarcode(ana, azul, code)).rejects.toMatchObject({
			status: 400,
			message: expect.stringContaining(message),
		});
	});

	test("treats a UPC-A and its EAN-13 as one code", async () => {
		await linkBarcode(ana, azul, UPC_A);
		expect(await findBarcode(ben, `0${UPC_A}`)).toMatchObject({
			id: azul.id,
			barcodes: [`0${UPC_A}`],
		});
	});

	test("ignores spaces and hyphens", async () => {
		await linkBarcode(ana, azul);
		expect((await findBarcode(ben, "2 000000-000008")).id).toBe(azul.id);
	});
});

describe("votes", () => {
	test("moves the code to the game with the most votes", async () => {
		await linkBarcode(ana, azul);
		await linkBarcode(ben, wingspan);
		await linkBarcode(cleo, wingspan);
		expect((await findBarcode(nonVoter)).id).toBe(wingspan.id);
		expect((await catalogGame(nonVoter, "Azul")).barcodes).toEqual([]);
	});

	test("counts a repeated vote once", async () => {
		await linkBarcode(ana, azul);
		await linkBarcode(ben, wingspan);
		await linkBarcode(ben, wingspan);
		expect((await findBarcode(nonVoter)).id).toBe(azul.id);
	});

	test("replaces a user's earlier vote", async () => {
		await linkBarcode(ana, azul);
		await linkBarcode(ana, wingspan);
		expect((await findBarcode(nonVoter)).id).toBe(wingspan.id);
	});

	test("stores the code on exactly one game after concurrent votes", async () => {
		await Promise.all([
			linkBarcode(ana, azul),
			linkBarcode(ben, wingspan),
			linkBarcode(cleo, wingspan),
		]);
		expect(
			await server.db.query("SELECT id FROM games WHERE barcodes <> '{}'"),
		).toEqual([{ id: wingspan.id }]);
	});

	test("counts an operator's link as one vote", async () => {
		await loadBarcodes(server.db, [
			{ barcode: EAN_13, externalId: azul.externalId },
		]);
		await linkBarcode(ben, wingspan);
		expect((await findBarcode(nonVoter)).id).toBe(azul.id);
		await linkBarcode(cleo, wingspan);
		expect((await findBarcode(nonVoter)).id).toBe(wingspan.id);
	});
});

describe("manual games", () => {
	test("returns 404 for a link to another user's manual game", async () => {
		const prototype = await manualGame(ana, "Salt Roads");
		await expect(linkBarcode(ben, prototype)).rejects.toMatchObject({
			status: 404,
		});
	});
});

describe("limits", () => {
	const createCodes = (count: number) =>
		Array.from({ length: 10 * count }, (_, index) =>
			String(2e12 + index),
		).filter((code) => barcode.safeParse(code).success);

	test("accepts 5 codes for one game from one account", async () => {
		const links = createCodes(8).map((code) => linkBarcode(ana, azul, code));
		expect(await countOutcomes(links)).toEqual({ ok: 5, too_many_barcodes: 3 });
	});

	test("accepts 1,000 links an hour from one account", async () => {
		const person = await server.newPerson();
		await server.sql("DELETE FROM rate_limits");
		await linkBarcode(person, azul);
		await server.sql("UPDATE rate_limits SET points = 999");
		const links = [linkBarcode(person, azul), linkBarcode(person, azul)];
		expect(await countOutcomes(links)).toEqual({ ok: 1, rate_limited: 1 });
	});

	describe("with more codes than a game lists", () => {
		const codes = createCodes(MAX_LISTED_BARCODES + 1);
		let listedCodes: string[];
		let unlistedCode: string | undefined;
		beforeEach(async () => {
			await loadBarcodes(
				server.db,
				codes.map((code) => ({ barcode: code, externalId: azul.externalId })),
			);
			listedCodes = (await catalogGame(nonVoter, "Azul")).barcodes;
			unlistedCode = codes.find((code) => !listedCodes.includes(code));
		});

		test("truncates the list", () => {
			expect(listedCodes).toHaveLength(MAX_LISTED_BARCODES);
		});

		test("finds the game by an unlisted code", async () => {
			expect((await findBarcode(nonVoter, unlistedCode)).id).toBe(azul.id);
		});

		test("lists the code with the most votes first", async () => {
			const { barcodes } = await linkBarcode(ana, azul, unlistedCode);
			expect(barcodes[0]).toBe(unlistedCode);
		});
	});
});

describe("after a voter deletes their account", () => {
	test("removes a code that has no other vote", async () => {
		const voter = await server.newPerson();
		await linkBarcode(voter, azul);
		await voter.call(profileRoutes.deleteAccount, {});
		expect((await catalogGame(nonVoter, "Azul")).barcodes).toEqual([]);
	});

	test("moves a code to the game that now has the most votes", async () => {
		const voter = await server.newPerson();
		await linkBarcode(voter, azul);
		await linkBarcode(ben, wingspan);
		await voter.call(profileRoutes.deleteAccount, {});
		expect((await catalogGame(nonVoter, "Wingspan")).barcodes).toEqual([
			EAN_13,
		]);
	});
});
