import { beforeEach, expect, test } from "vitest";
import { eraseDeletedPlays } from "@lidlift/api/features/retention/erase-deleted-plays";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { download } from "../support/exports";
import { findTablesContaining } from "../support/find-tables";
import { createBlankImage, toBlob } from "../support/images";
import { makeMember } from "../support/make-member";
import {
	befriend,
	catalogGame,
	logPlay,
	playsOf,
	queued,
} from "../support/records";
import { importFile, undoImport } from "../support/run-import";
import { useTestServer } from "../support/use-test-server";

const CSV = "Date,Game,Players\n2024-03-25,Azul,Ana: 52; Ben: 40";

const server = useTestServer({ standIns: true });
let ana, azul;

beforeEach(async () => {
	ana = await server.newPerson("Ana");
	azul = await catalogGame(ana, "Azul");
});

async function runErasureAfter(days: number) {
	await server.sql(
		"UPDATE plays SET deleted_at = deleted_at - make_interval(days => $1)",
		[days],
	);
	await eraseDeletedPlays(server.db);
}

async function erasePlay({ id }) {
	await ana.call(playRoutes.deletePlay, { params: { id } });
	await runErasureAfter(31);
}

test("leaves only a key of a play that was deleted over 30 days ago", async () => {
	await makeMember(ana);
	const body = {
		gameId: azul.id,
		playedOn: "2026-04-16",
		notes: "Spilled the tiles",
		participants: [{ profileId: ana.id }],
	};
	const { id } = await ana.call(playRoutes.createPlay, { body }, queued());
	const file = toBlob(await createBlankImage(40, 30).jpeg().toBuffer());
	await ana.call(photoRoutes.setPlayPhoto, { params: { id }, file });
	await server.db.models.collections.replacedNotes.create({
		id: crypto.randomUUID(),
		profileId: ana.id,
		gameId: azul.id,
		playId: id,
		text: body.notes,
	});

	await erasePlay({ id });

	expect(await findTablesContaining(server.db, body.notes)).toEqual([]);
	expect(await findTablesContaining(server.db, id)).toEqual([
		"public.erased_play_keys",
	]);
});

test("counts the 30 days from the arrival of a queued deletion", async () => {
	const { id } = await logPlay(ana, azul);
	await ana.call(
		playRoutes.deletePlay,
		{ params: { id } },
		queued(5 * 24 * 60),
	);
	await runErasureAfter(29);
	await ana.call(playRoutes.restorePlay, { params: { id } });
	expect(await playsOf(ana)).toMatchObject([{ id }]);
});

test("keeps a restored play", async () => {
	const { id } = await logPlay(ana, azul);
	await ana.call(playRoutes.deletePlay, { params: { id } });
	await ana.call(playRoutes.restorePlay, { params: { id } });
	await runErasureAfter(31);
	expect(await playsOf(ana)).toMatchObject([{ id }]);
});

test("a repeated import skips an erased play", async () => {
	await importFile(ana, CSV);
	await erasePlay((await playsOf(ana))[0]);
	expect(await importFile(ana, CSV)).toMatchObject({
		added: 0,
		skips: [{ reason: "Plays that you deleted or left" }],
	});
});

test("undoing the import lets an erased play be imported again", async () => {
	const job = await importFile(ana, CSV);
	await erasePlay((await playsOf(ana))[0]);
	await undoImport(ana, job);
	expect(await importFile(ana, CSV)).toMatchObject({ added: 1 });
});

test.each(["logger", "tagged friend"])(
	"the %s's earlier export does not restore an erased play",
	async (role) => {
		const ben = await server.newPerson("Ben");
		await befriend(ana, ben);
		const play = await logPlay(ana, azul, {
			participants: [{ profileId: ben.id }],
		});
		const exporter = role === "logger" ? ana : ben;
		const archive = await download(exporter, "exportEverything");
		await erasePlay(play);
		expect(await importFile(exporter, archive)).toMatchObject({
			state: "done",
			added: 0,
		});
	},
);
