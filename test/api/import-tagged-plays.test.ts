import { expect, test } from "vitest";
import { befriend, catalogGame, logPlay, playsOf } from "../support/records";
import { importFile } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

/** Imports a row with notes that matches a play in which Ana tagged Ben. */
async function importOverTaggedPlay() {
	const [ana, ben] = [await server.newPerson(), await server.newPerson()];
	await befriend(ana, ben);
	await logPlay(ana, await catalogGame(ana, "Azul"), {
		playedOn: "2025-03-14",
		participants: [{ profileId: ana.id }, { profileId: ben.id }],
	});
	const job = await importFile(
		ana,
		"Date,Game,Location,Notes\n2025-03-14,Azul,Home,Ben sulked",
	);
	return { ben, job };
}

test("fills a tagged play without showing the file's notes to the friend", async () => {
	const { ben } = await importOverTaggedPlay();
	expect(await playsOf(ben)).toMatchObject([{ place: "Home", notes: null }]);
});

test("reports the withheld notes in the summary", async () => {
	const { job } = await importOverTaggedPlay();
	expect(job.remarks).toContainEqual(expect.stringContaining("tagged"));
});
