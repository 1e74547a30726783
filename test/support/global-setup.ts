import { randomBytes } from "node:crypto";
import type { TestProject } from "vitest/node";
import {
	developmentDatabaseUrl,
	dropDatabase,
	queryOnce,
	siblingUrl,
} from "@lidlift/dev-server/postgres";

declare module "vitest" {
	interface ProvidedContext {
		templatePrefix: string;
	}
}

/** Names this run's template databases, and drops them when it ends. */
export default function setUpRun(project: TestProject) {
	const prefix = `lidlift_template_${randomBytes(6).toString("hex")}_`;
	project.provide("templatePrefix", prefix);
	const getUrl = (name: string) => siblingUrl(developmentDatabaseUrl(), name);

	return async () => {
		const templates = await queryOnce(
			getUrl("postgres"),
			"SELECT datname FROM pg_database WHERE starts_with(datname, $1)",
			[prefix],
			// Unit tests also run without PostgreSQL.
		).catch(() => []);
		for (const { datname } of templates) await dropDatabase(getUrl(datname));
	};
}
