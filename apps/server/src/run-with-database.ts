import type { Database } from "@lidlift/db/database";
import { withMigratedDatabase } from "@lidlift/db/with-migrated-database";

/** Runs an operator's `command` on the migrated database at DATABASE_URL, and then closes the connection. */
export async function runWithDatabase<Result>(
	command: (db: Database) => Promise<Result>,
): Promise<Result> {
	const { DATABASE_URL } = process.env;
	if (!DATABASE_URL?.match(/^postgres(ql)?:\/\//)) {
		throw new Error(
			"Set DATABASE_URL to an address such as postgres://user:password@host:5432/lidlift",
		);
	}
	return withMigratedDatabase(DATABASE_URL, command);
}
