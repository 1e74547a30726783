import { expect, test } from "vitest";
import { findBarcode, linkBarcode } from "../support/barcodes";
import { manualGame } from "../support/records";
import { describeBothServers, findGame } from "./support/both-servers";

describeBothServers((server) => {
	async function voteAsNewUser(code, gameName) {
		const voter = await server.newPerson();
		await linkBarcode(voter, await findGame(voter, gameName), code);
		return voter;
	}

	async function findNameAsNewUser(code) {
		return (await findBarcode(await server.newPerson(), code)).name;
	}

	test("applies the first link of a barcode to every user", async () => {
		const code = "2000000000008";
		await voteAsNewUser(code, "Azul");
		expect(await findNameAsNewUser(code)).toBe("Azul");
	});

	test("keeps the earlier link on a tie", async () => {
		const code = "2000000000015";
		await voteAsNewUser(code, "Azul");
		await voteAsNewUser(code, "Wingspan");
		expect(await findNameAsNewUser(code)).toBe("Azul");
	});

	test("returns a voter's own choice when it is not the majority's", async () => {
		const code = "2000000000022";
		await voteAsNewUser(code, "Azul");
		const voter = await voteAsNewUser(code, "Wingspan");
		expect((await findBarcode(voter, code)).name).toBe("Wingspan");
	});

	test("returns the game with the most votes to a non-voter", async () => {
		const code = "2000000000039";
		for (const gameName of ["Azul", "Wingspan", "Wingspan"])
			await voteAsNewUser(code, gameName);
		expect(await findNameAsNewUser(code)).toBe("Wingspan");
	});

	test("resolves a link to a manual game only for its creator", async () => {
		const code = "2000000000046";
		const creator = await server.newPerson();
		await linkBarcode(creator, await manualGame(creator, "Salt Roads"), code);
		expect((await findBarcode(creator, code)).name).toBe("Salt Roads");
		await expect(findNameAsNewUser(code)).rejects.toMatchObject({
			status: 404,
		});
	});
});
