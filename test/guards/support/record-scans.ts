import type pg from "pg";
import type { Database } from "@lidlift/db/database";

interface PlanNode {
	"Relation Name"?: string;
	"Index Name"?: string;
	"Actual Rows": number;
	"Actual Loops": number;
	"Rows Removed by Filter"?: number;
	Plans?: PlanNode[];
}

export interface Scan {
	tableName: string;
	indexName: string | undefined;
	rowCount: number;
	sql: string;
}

const EXPLAIN_SETTINGS = `
	LOAD 'auto_explain';
	SET auto_explain.log_min_duration = 0;
	SET auto_explain.log_analyze = on;
	SET auto_explain.log_timing = off;
	SET auto_explain.log_nested_statements = on;
	SET auto_explain.log_format = json;
	SET auto_explain.log_level = info;
	-- These are cheapest only because the test's tables are small.
	SET enable_seqscan = off;
	SET enable_hashjoin = off;
	SET enable_mergejoin = off`;

function listScans(node: PlanNode, sql: string): Scan[] {
	const childScans =
		node.Plans?.flatMap((child) => listScans(child, sql)) ?? [];
	const tableName = node["Relation Name"];
	if (!tableName) return childScans;
	const rowCount =
		node["Actual Loops"] *
		(node["Actual Rows"] + (node["Rows Removed by Filter"] ?? 0));
	return [
		{ tableName, indexName: node["Index Name"], rowCount, sql },
		...childScans,
	];
}

/**
 * Returns a function that lists the table scans in the executed plans of `db` during some work,
 * including those of triggers and foreign keys. Loading auto_explain needs a superuser.
 */
export function createScanRecorder(db: Database) {
	const configuredClients = new WeakSet<pg.Client>();
	let scans: Scan[] = [];

	db.sequelize.addHook("afterPoolAcquire", async (connection) => {
		const client = connection as pg.Client;
		if (configuredClients.has(client)) return;
		configuredClients.add(client);
		client.on("notice", ({ message = "" }) => {
			if (!message.startsWith("duration:")) return;
			const explanation = JSON.parse(message.slice(message.indexOf("{")));
			scans.push(...listScans(explanation.Plan, explanation["Query Text"]));
		});
		await client.query(EXPLAIN_SETTINGS);
	});

	return async function recordScans(work: () => Promise<unknown>) {
		scans = [];
		await work();
		return scans;
	};
}
