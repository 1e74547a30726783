import { notFound } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import { requireUsable } from "@lidlift/core/rules/rulebook-checks";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { ABOUT_GAME, IS_OF_GAME, JOIN_GAME } from "./about-game";
import { tierOf } from "./quota";

/** A rulebook is visible to its uploader and to whoever shares their household now. */
export function listRulebooks(
	db: Database,
	viewer: Profile,
	{ id, gameId }: { id?: string; gameId?: string },
): Promise<Rulebook[]> {
	return db.query<Rulebook>(
		`SELECT r.id, r.name, r.pages, r.status, r.message, r.uploaded_by AS "uploadedBy",
			uploader.household_id AS "householdId", r.created_at AS "createdAt", ${ABOUT_GAME}
		FROM profiles uploader JOIN rulebooks r ON r.uploaded_by = uploader.id ${JOIN_GAME}
		WHERE (uploader.id = $viewerId OR uploader.household_id = $householdId)
			AND ($id::uuid IS NULL OR r.id = $id) AND ${IS_OF_GAME}
		ORDER BY r.created_at DESC`,
		{
			viewerId: viewer.id,
			householdId: viewer.householdId,
			id: id ?? null,
			gameId: gameId ?? null,
		},
	);
}

export async function findRulebook(
	db: Database,
	viewer: Profile,
	which: { id: string; gameId?: string },
): Promise<Rulebook> {
	const [rulebook] = await listRulebooks(db, viewer, which);
	if (!rulebook) throw notFound("Rulebook");
	return rulebook;
}

/** A rulebook whose text the viewer may use. */
export async function findUsableRulebook(
	db: Database,
	viewer: Profile,
	which: { id: string; gameId?: string },
): Promise<Rulebook> {
	const rulebook = await findRulebook(db, viewer, which);
	requireUsable(rulebook, await tierOf(db, viewer));
	return rulebook;
}
