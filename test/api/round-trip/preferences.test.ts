import { beforeAll, expect, test } from "vitest";
import { routeTable as routes } from "@lidlift/core/route-table";
import { download } from "../../support/exports";
import { befriend } from "../../support/records";
import { importFile, undoImport } from "../../support/run-import";
import { readSet } from "../../support/sync";
import { useTestServer } from "../../support/use-test-server";

const server = useTestServer();
let blocked, archive;
beforeAll(async () => {
	const exporter = await server.newPerson();
	blocked = await server.newPerson();
	await exporter.call(routes.blockPerson, { params: { id: blocked.id } });
	await exporter.call(routes.setMailPreference, {
		body: { isMailEnabled: false },
	});
	archive = await download(exporter, "exportEverything");
});

async function readPreferences(person) {
	const { people } = await person.call(routes.listBlockedPeople, {});
	const [{ isMailEnabled }] = await readSet(person, "account");
	return { blockedIds: people.map(({ id }) => id), isMailEnabled };
}

test("an archive restores blocks and the mail switch", async () => {
	const person = await server.newPerson();
	await importFile(person, archive);
	expect(await readPreferences(person)).toEqual({
		blockedIds: [blocked.id],
		isMailEnabled: false,
	});
});

test("undoing the import reverts them", async () => {
	const person = await server.newPerson();
	await undoImport(person, await importFile(person, archive));
	expect(await readPreferences(person)).toEqual({
		blockedIds: [],
		isMailEnabled: true,
	});
});

test("an archive blocks no friend", async () => {
	const person = await server.newPerson();
	await befriend(person, blocked);
	await importFile(person, archive);
	expect((await readPreferences(person)).blockedIds).toEqual([]);
});
