import { fileURLToPath } from "node:url";
import { readSettings } from "@lidlift/env/settings";
import { runUntilStopped } from "./run-until-stopped";
import { startServer } from "./start-server";

await runUntilStopped(async () =>
	startServer({
		settings: readSettings(process.env),
		webRoot: fileURLToPath(new URL("../../mobile/dist", import.meta.url)),
	}),
);
