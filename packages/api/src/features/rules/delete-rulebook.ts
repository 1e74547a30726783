import type { Profile } from "@lidlift/core/profile/schemas";
import { requireUploader } from "@lidlift/core/rules/rulebook-checks";
import type { Database } from "@lidlift/db/database";
import { findRulebook } from "./find-rulebooks";

export async function deleteRulebook(
	db: Database,
	viewer: Profile,
	id: string,
): Promise<void> {
	requireUploader(await findRulebook(db, viewer, { id }), viewer.id);
	await db.models.Rulebook.destroy({ where: { id } });
}
