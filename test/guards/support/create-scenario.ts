import { createHmac, randomBytes, randomInt, randomUUID } from "node:crypto";
import { escapeRegExp, mapValues, memoize, omit } from "es-toolkit";
import { newInvite } from "@lidlift/core/household/invites";
import {
	issueReceipt,
	readReceipt,
} from "@lidlift/dev-server/store/local-receipt";
import { createApiClient } from "@lidlift/sync/api-client";
import type { TestPerson, TestServer } from "../../support/test-server";
import { buildScenario, type Scenario } from "./scenario";

const LIST_TABLES = `
	SELECT table_name::text AS name, string_agg(quote_ident(column_name), ',') AS columns
	FROM information_schema.columns WHERE table_schema = 'public' AND is_generated = 'NEVER'
	GROUP BY table_name HAVING bool_or(data_type = 'uuid')`;

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

function getPeople({
	owner,
	stranger,
	friend,
	housemate,
	formerHousemate,
}: Scenario) {
	return { owner, stranger, friend, housemate, formerHousemate };
}

/** A bearer token is the session's token and its signature. */
function getSessionToken({ token }: TestPerson) {
	return token.slice(0, token.indexOf("."));
}

/** One scenario for each server, built through the API, with its rows and a statement that inserts such rows. */
const getTemplate = memoize(async (server: TestServer) => {
	const scenario = await buildScenario(server);
	const people = Object.values(getPeople(scenario));
	const [{ householdId }] = await server.sql(
		'SELECT household_id AS "householdId" FROM profiles WHERE id = $1',
		[scenario.owner.id],
	);
	const idPatterns = [...people, scenario.privatePlay, { id: householdId }].map(
		({ id }) => `%${id}%`,
	);

	const rowsByTable: Record<string, unknown[]> = {};
	const inserts: string[] = [];
	for (const { name, columns } of await server.sql(LIST_TABLES)) {
		const rows = await server.db.query<{ json: unknown }>(
			`SELECT to_json(record) AS json FROM ${name} record WHERE record::text LIKE ANY ($idPatterns)`,
			{ idPatterns },
		);
		if (rows.length === 0) continue;
		rowsByTable[name] = rows.map(({ json }) => json);
		inserts.push(
			`new_${name} AS (INSERT INTO ${name} (${columns}) SELECT ${columns} FROM json_populate_recordset(null::${name}, $rows::json -> '${name}'))`,
		);
	}
	return {
		scenario,
		rowsJson: JSON.stringify(rowsByTable),
		insertSql: `WITH ${inserts.join()} SELECT`,
	};
});

/** Returns a function that replaces each id and other unique value of the template with a new one. */
function createReplacer(scenario: Scenario, rowsJson: string) {
	const replacements = new Map<string, string>();
	const purchase = readReceipt(scenario.receipt)!;
	const purchaseId = randomUUID();
	// The receipt starts with its purchase's id, so it must be matched first.
	replacements.set(scenario.receipt, issueReceipt({ ...purchase, purchaseId }));
	for (const [id] of rowsJson.matchAll(UUID_PATTERN))
		replacements.set(id, randomUUID());
	replacements.set(purchase.purchaseId, purchaseId);
	replacements.set(
		scenario.markers.inviteCode,
		newInvite(randomInt).inviteCode,
	);
	for (const person of Object.values(getPeople(scenario))) {
		// An email address starts with its handle.
		replacements.set(person.handle, `p${randomBytes(5).toString("hex")}`);
		replacements.set(getSessionToken(person), randomBytes(16).toString("hex"));
	}
	const pattern = new RegExp(
		[...replacements.keys()].map(escapeRegExp).join("|"),
		"g",
	);
	return (json: string) =>
		json.replace(pattern, (value) => replacements.get(value)!);
}

/** A scenario of its own, like `buildScenario`'s. Copying the rows of a template takes one query instead of thirty requests. */
export async function createScenario(server: TestServer): Promise<Scenario> {
	const { scenario, rowsJson, insertSql } = await getTemplate(server);
	const replaceValues = createReplacer(scenario, rowsJson);
	await server.db.query(insertSql, { rows: replaceValues(rowsJson) });

	const copy: Scenario = JSON.parse(
		replaceValues(JSON.stringify(omit(scenario, ["server"]))),
	);
	const people = mapValues(getPeople(copy), (person) => {
		const sessionToken = getSessionToken(person);
		const signature = createHmac("sha256", server.context.settings.AUTH_SECRET)
			.update(sessionToken)
			.digest("base64");
		const token = `${sessionToken}.${signature}`;
		return {
			...person,
			token,
			...createApiClient({ serverUrl: server.url, getToken: () => token }),
		};
	});
	return { ...copy, ...people, server };
}
