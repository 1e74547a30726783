import type { OutsideParts } from "@lidlift/api/context";
import { readSettings } from "@lidlift/env/settings";
import { createLog } from "@lidlift/server/create-log";
import { startServer } from "@lidlift/server/start-server";
import { keepLogLine } from "./keep-log-line";
import { prepareSurroundings, type SurroundingsOptions } from "./surroundings";

export type { SignedInPerson as TestPerson } from "@lidlift/dev-server/sign-up";

export interface TestServerOptions extends SurroundingsOptions, OutsideParts {
	webRoot?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, in this process, on a database of its own that `close` drops. */
export async function startTestServer({
	standIns,
	settings,
	...parts
}: TestServerOptions = {}) {
	const surroundings = await prepareSurroundings({ standIns, settings });
	const logLines: string[] = [];
	try {
		const server = await startServer({
			...(standIns && surroundings.standIns.outsideParts),
			...parts,
			settings: readSettings(surroundings.settings),
			log: createLog({ write: (line) => keepLogLine(logLines, line) }),
		});
		return {
			...surroundings,
			context: server.context,
			db: server.context.db,
			logLines,
			async close() {
				await server.close();
				await surroundings.close();
			},
		};
	} catch (error) {
		await surroundings.close();
		throw error;
	}
}
