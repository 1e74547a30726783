import { literal, type WhereOptions } from "sequelize";
import type { Database } from "@lidlift/db/database";
import type { ImportJobRow } from "@lidlift/db/models/import-models";

/** Resolves to undefined if no job matches `where`. */
export async function startNextAttempt(
	db: Database,
	where: WhereOptions<ImportJobRow>,
): Promise<ImportJobRow | undefined> {
	const [, [job]] = await db.models.ImportJob.update(
		{ state: "running", attempt: literal("attempt + 1") },
		{ where, returning: true },
	);
	return job;
}
