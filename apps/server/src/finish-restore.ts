import { declareRestore } from "@lidlift/api/features/sync/restore-repository";
import { runWithDatabase } from "./run-with-database";

try {
	await runWithDatabase(declareRestore);
	console.log(
		"Every session has ended. After signing in, devices offer to send the changes that the backup lacks.",
	);
} catch (error) {
	console.error(`The restore was not recorded. ${(error as Error).message}`);
	process.exitCode = 1;
}
