import { localParts } from "@lidlift/dev-server/stand-ins";
import { readSettings } from "@lidlift/env/settings";
import { runUntilStopped } from "@lidlift/server/run-until-stopped";
import { startServer } from "@lidlift/server/start-server";

await runUntilStopped(async () =>
	startServer({ settings: readSettings(process.env), ...localParts }),
);
