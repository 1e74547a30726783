import { notFound } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { GuidePart, Passage } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { requireMember } from "../membership/is-member";
import { findUsableRulebook } from "./find-rulebooks";

export async function readRulebookPage(
	db: Database,
	viewer: Profile,
	{ id, page }: { id: string; page: number },
): Promise<{ passages: Passage[]; pageCount: number }> {
	const { pages } = await findUsableRulebook(db, viewer, { id });
	if (page > pages) throw notFound("Page");
	const passages = await db.query<Passage>(
		`SELECT position, page, heading, text, '[]'::json AS marks FROM rulebook_chunks
		WHERE rulebook_id = $id AND page = $page ORDER BY position`,
		{ id, page },
	);
	return { passages, pageCount: pages };
}

export async function readGuide(
	db: Database,
	viewer: Profile,
	id: string,
): Promise<GuidePart[]> {
	await findUsableRulebook(db, viewer, { id });
	await requireMember(db, viewer, "Guides are");
	const rulebook = await db.models.Rulebook.findByPk(id, {
		attributes: ["guide"],
	});
	if (!rulebook) throw notFound("Rulebook");
	return rulebook.guide;
}
