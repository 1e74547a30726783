import { Refusal } from "@lidlift/core/refusal";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { Database } from "@lidlift/db/database";
import { findRulebook } from "./find-rulebooks";

export async function deleteRulebook(
	db: Database,
	viewer: Profile,
	id: string,
): Promise<void> {
	const { uploadedBy } = await findRulebook(db, viewer, { id });
	if (uploadedBy !== viewer.id)
		throw new Refusal(
			403,
			"not_your_rulebook",
			"Only the person who uploaded a rulebook can delete it",
		);
	await db.models.Rulebook.destroy({ where: { id } });
}
