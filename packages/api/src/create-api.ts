import { Router } from "express";
import { PgBoss } from "pg-boss";
import type { Logger } from "pino";
import { notFound } from "@lidlift/core/http/api-error";
import { SERVER_TIME_HEADER } from "@lidlift/core/http/headers";
import { connectDatabase } from "@lidlift/db/database";
import { monitorConnections } from "@lidlift/db/monitor-connections";
import { withMigratedDatabase } from "@lidlift/db/with-migrated-database";
import type { Settings } from "@lidlift/env/settings";
import type { Context, ServerDependencies } from "./context";
import { endpoints } from "./endpoints";
import { loadStarterCatalog } from "./features/catalog/load-starter-catalog";
import { answerErrors } from "./http/answer-errors";
import { serveEndpoint } from "./http/serve-endpoint";
import { startJobs } from "./jobs/start-jobs";

export interface Api {
	/** Belongs under /api. */
	router: Router;
	context: Context;
	close(): Promise<void>;
}

export async function createApi(
	settings: Settings,
	log: Logger,
	serverDependencies: ServerDependencies,
): Promise<Api> {
	await withMigratedDatabase(settings.DATABASE_URL, loadStarterCatalog);

	const monitor = monitorConnections(settings.DATABASE_URL, () =>
		log.warn("database heartbeat timed out, reconnecting"),
	);
	const db = connectDatabase(settings.DATABASE_URL, monitor.clientOptions);
	const boss = new PgBoss({
		...monitor.clientOptions,
		max: 3,
		useListenNotify: true,
		superviseIntervalSeconds: 5,
		monitorIntervalSeconds: 5,
	});
	const releases: (() => unknown)[] = [];
	const context: Context = {
		...serverDependencies,
		settings,
		db,
		dbClientOptions: monitor.clientOptions,
		boss,
		log,
		onClose: (release) => releases.push(release),
	};
	await startJobs(context);

	const router = Router();
	router.use((_request, response, next) => {
		response.set(SERVER_TIME_HEADER, String(Date.now()));
		next();
	});
	for (const endpoint of endpoints) {
		router[endpoint.route.method](
			endpoint.route.path,
			serveEndpoint(context, endpoint),
		);
	}
	router.use(() => {
		throw notFound("Route");
	});
	router.use(answerErrors(log));

	async function close(): Promise<void> {
		await boss.stop({ timeout: 5_000 });
		await Promise.all(releases.map((release) => release()));
		await db.sequelize.close();
		await monitor.close();
	}
	return { router, context, close };
}
