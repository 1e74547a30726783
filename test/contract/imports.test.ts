import { expect, test } from "vitest";
import { importRoutes } from "@lidlift/core/imports/routes";
import { shelfOf } from "../support/records";
import { importFile, undoImport } from "../support/run-import";
import { describeBothServers } from "./support/both-servers";

describeBothServers((server) => {
	test("skips a duplicate row", async () => {
		const ana = await server.newPerson();
		expect(await importFile(ana, "Name\nAzul\nWingspan\nAzul")).toMatchObject({
			state: "done",
			added: 2,
			skipped: 1,
		});
	});

	test("returns 400 for a CSV without a name column", async () => {
		const ana = await server.newPerson();
		await expect(importFile(ana, "Price,Year\n30,2017")).rejects.toMatchObject({
			status: 400,
			code: "no_name_column",
		});
	});

	test("previews an upload with a chosen mapping", async () => {
		const ana = await server.newPerson();
		const { uploadId } = await ana.call(importRoutes.uploadImportFile, {
			file: new File(["Attic,Azul"], "games.csv"),
		});
		const preview = await ana.call(importRoutes.previewImport, {
			params: { id: uploadId },
			body: { mapping: { headerRow: 0, columns: [null, "name"] } },
		});
		expect(preview).toMatchObject({
			name: "games.csv",
			games: [{ name: "Azul" }],
			sheet: { problem: null },
		});
	});

	test("lists only the caller's imports", async () => {
		const ana = await server.newPerson();
		const { id } = await importFile(ana, "Name\nAzul");
		await importFile(await server.newPerson(), "Name\nWingspan");
		expect(await ana.call(importRoutes.listImports, {})).toMatchObject({
			imports: [{ id }],
		});
	});

	test("removes the imported games on undo", async () => {
		const ana = await server.newPerson();
		await undoImport(ana, await importFile(ana, "Name\nAzul"));
		expect(await shelfOf(ana)).toEqual([]);
	});
});
