import { describe, expect, test } from "vitest";
import { collections } from "@lidlift/core/collection-registry";
import { routeTable as routes } from "@lidlift/core/route-table";
import { findBarcode, linkBarcode } from "../../support/barcodes";
import { download, unzip } from "../../support/exports";
import { createHousehold } from "../../support/households";
import {
	befriend,
	catalogGame,
	manualGame,
	shelve,
} from "../../support/records";
import { importFile, undoImport } from "../../support/run-import";
import { useTestServer } from "../../support/use-test-server";
import { readArchiveJson } from "./read-archive-json";

const server = useTestServer();

/** Besides the collections' tables. */
const EXPORTED_TABLES = `
	auth_users barcode_votes blocks cover_photos friendships games import_jobs mail_opt_outs night_replies play_participants
	play_photos plays profiles rulebook_pieces rulebooks rules_questions share_links shelf_items`;

const UNEXPORTED_TABLES = {
	credentials:
		"auth_provider_accounts auth_sessions auth_verifications households night_links purchases",
	catalog:
		"bgg_lookups bgg_pace bgg_searches game_expansions game_names game_words starter_loads",
	derived:
		"game_redirects notifications play_departures question_charges rulebook_chunks rulebook_page_images",
	temporary:
		"bgg_waiting_searches import_upload_pieces import_uploads pending_reports play_offers",
	importState: `erased_play_keys filled_plays filled_records import_corrections imported_games imported_items imported_plays
		imported_rules_records`,
	serverState: "applied_edits deleted_accounts migrations rate_limits restores",
};

test("every table is either exported or listed with the reason why not", async () => {
	const tables = await server.db.query(
		"SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
	);
	const listedNames = [
		...collections.map(
			({ name }) => server.db.models.collections[name].tableName,
		),
		...[EXPORTED_TABLES, ...Object.values(UNEXPORTED_TABLES)]
			.join(" ")
			.match(/\w+/g),
	];
	expect(tables.map(({ name }) => name).sort()).toEqual(listedNames.sort());
});

describe("the profile", () => {
	async function createProfile() {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		await befriend(ana, ben);
		await importFile(ana, "Name\nAzul");
		const link = await ana.call(routes.createShareLink, {
			body: { kind: "shelf" },
		});
		const night = await ana.call(routes.createGameNight, {
			body: { title: "Games", startsAt: "2100-01-15T19:30:00Z" },
		});
		return { ana, ben, tokens: [link.token, night.token] };
	}

	test("has the address, friends, links and imports", async () => {
		const { ana, ben } = await createProfile();
		expect((await readArchiveJson(ana)).profile).toMatchObject({
			email: ana.email,
			friends: [{ handle: ben.handle }],
			links: [{ kind: "shelf" }, { kind: "night", title: "Games" }],
			imports: [{ source: "csv", name: "import.csv" }],
		});
	});

	test("has the member's own status for each game that they put on a household's shelf", async () => {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		await shelve(ana, await catalogGame(ana, "Azul"), { status: "wishlist" });
		await shelve(ben, await catalogGame(ben, "Azul"));
		await shelve(ben, await catalogGame(ben, "Root"));
		await createHousehold(ana, ben);
		expect((await readArchiveJson(ana)).profile.householdGames).toMatchObject([
			{ name: "Azul", status: "wishlist" },
		]);
	});

	test("has no link's token", async () => {
		const { ana, tokens } = await createProfile();
		const files = await unzip(await download(ana, "exportEverything"));
		expect(Object.values(files).join()).not.toMatch(
			new RegExp(tokens.join("|")),
		);
	});

	test("is named in the summary as not imported", async () => {
		const { ana } = await createProfile();
		const job = await importFile(
			await server.newPerson(),
			await download(ana, "exportEverything"),
		);
		expect(job.remarks).toEqual([
			"An import adds no friends.",
			"An import makes no shared links.",
		]);
	});
});

describe("a barcode", () => {
	async function moveAccount(findGame, name: string) {
		const [ana, ben] = [await server.newPerson(), await server.newPerson()];
		await linkBarcode(ana, await findGame(ana, name));
		const archive = await download(ana, "exportEverything");
		await ana.call(routes.deleteAccount, {});
		return { ben, job: await importFile(ben, archive) };
	}

	test("of a manual game finds it in another account", async () => {
		const { ben } = await moveAccount(manualGame, "Kitchen Chess");
		expect(await findBarcode(ben)).toMatchObject({ name: "Kitchen Chess" });
	});

	test("is unlinked when the import is undone", async () => {
		const { ben, job } = await moveAccount(manualGame, "Kitchen Chess");
		await undoImport(ben, job);
		await expect(findBarcode(ben)).rejects.toMatchObject({ status: 404 });
	});

	test("of a catalog game is skipped, because it would count for everyone", async () => {
		const { ben, job } = await moveAccount(catalogGame, "Azul");
		expect(job.skips).toMatchObject([{ names: [{ name: "Azul" }] }]);
		await expect(findBarcode(ben)).rejects.toMatchObject({ status: 404 });
	});
});
