import { beforeAll, describe, expect, test } from "vitest";
import { routeTable } from "@lidlift/core/route-table";
import {
	developmentDatabaseUrl,
	queryOnce,
	siblingUrl,
} from "@lidlift/dev-server/postgres";
import { populateAccount } from "../support/populate-account";
import { catalogGame, logPlay, queued } from "../support/records";
import { useTestServer } from "../support/use-test-server";
import { accessTable, ROLES } from "./access-table";
import { cloneAccounts } from "./support/clone-accounts";
import { createScenario } from "./support/create-scenario";
import { createScanRecorder } from "./support/record-scans";
import type { Scenario } from "./support/scenario";
import { sendRequest } from "./support/send-request";
import { buildValidRequest, type RouteName } from "./support/valid-requests";

const CLONE_COUNT = 200;
/** The set-up sends every writing route, including imports and rulebook uploads. */
const SETUP_TIMEOUT_MS = 600_000;

const server = useTestServer({ standIns: true });
const routeNames = Object.keys(routeTable) as RouteName[];
const [databaseRole] = await queryOnce(
	siblingUrl(developmentDatabaseUrl(), "postgres"),
	"SHOW is_superuser",
);

/** Returns a function that sends the route's valid request, from the last role that the access table allows. */
async function prepareRequest(routeName: RouteName, scenario: Scenario) {
	const { statuses } = accessTable[routeName];
	const role =
		ROLES[statuses.findLastIndex((status) => status < 400)] ?? "owner";
	const caller = role === "visitor" ? null : scenario[role];
	const input = await buildValidRequest(routeName, scenario);
	return () =>
		sendRequest(server, caller, routeTable[routeName], {
			...queued(),
			...input,
		});
}

/** Sends every creating or updating route to one scenario, so that each table that a route writes has rows to clone. */
async function createTemplateAccounts() {
	const person = await server.newPerson();
	const { game } = await populateAccount(person);
	const expansion = await catalogGame(person, "Wingspan: European Expansion");
	await logPlay(person, game, { expansionIds: [expansion.id] });

	const scenario = await createScenario(server);
	for (const routeName of routeNames) {
		if (["get", "delete"].includes(routeTable[routeName].method)) continue;
		// An earlier route can remove what this one's request needs.
		const send = await prepareRequest(routeName, scenario).catch(
			() => undefined,
		);
		await send?.();
	}
}

test("every foreign key has an index, so a deletion scans no referencing table", async () => {
	expect(
		await server.sql(`
			SELECT conname FROM pg_constraint
			WHERE contype = 'f' AND connamespace = 'public'::regnamespace
				AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = ANY (conkey))`),
	).toEqual([]);
});

describe.runIf(databaseRole?.is_superuser === "on")(
	"among cloned accounts",
	() => {
		let accountTables: Set<string>;
		let recordScans: ReturnType<typeof createScanRecorder>;
		let readScenario: Scenario;

		beforeAll(async () => {
			// Scheduled jobs work on all accounts.
			const { boss } = server.context;
			for (const { name } of await boss.getSchedules())
				await boss.offWork(name);
			await createTemplateAccounts();
			accountTables = await cloneAccounts(server, CLONE_COUNT);
			// A code's votes are shared by design, so each cloned vote gets a code of its own.
			await server.sql(
				"UPDATE barcode_votes SET code = (9e12 + hashtext(code || profile_id))::text",
			);
			await server.sql("ANALYZE");
			readScenario = await createScenario(server);
			recordScans = createScanRecorder(server.db);
		}, SETUP_TIMEOUT_MS);

		/** A scan that reaches other accounts reads a row of every clone. One scenario has far fewer rows. */
		async function listCrossAccountScans(work: () => Promise<unknown>) {
			const scans = await recordScans(work);
			return scans.filter(
				({ tableName, rowCount }) =>
					accountTables.has(tableName) && rowCount >= CLONE_COUNT,
			);
		}

		test("detects a query that no index serves", async () => {
			const scans = await listCrossAccountScans(() =>
				server.db.query("SELECT FROM plays WHERE notes = 'unindexed'"),
			);
			expect(scans).toMatchObject([{ tableName: "plays" }]);
		});

		test.each(routeNames)(
			"%s reads no unrelated account's rows",
			async (routeName) => {
				const scenario =
					routeTable[routeName].method === "get"
						? readScenario
						: await createScenario(server);
				const send = await prepareRequest(routeName, scenario);
				expect(await listCrossAccountScans(send)).toEqual([]);
			},
		);
	},
);
