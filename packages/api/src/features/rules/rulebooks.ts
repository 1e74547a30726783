import { pick } from "es-toolkit";
import { notFound } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import {
	requireUploader,
	requireUsable,
} from "@lidlift/core/rules/rulebook-checks";
import type { GuidePart, Passage, Rulebook } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { getTier } from "../membership/get-tier";
import { requireMember } from "../membership/is-member";
import { buildGameFilter, INCLUDE_GAME, readPassageTexts } from "./repository";

/** A rulebook is visible to its uploader and to whoever shares their household now. */
export async function listRulebooks(
	db: Database,
	{ id: viewerId, householdId }: Profile,
	{ id, gameId }: { id?: string; gameId?: string },
): Promise<Rulebook[]> {
	const rows = await db.models.Rulebook.findAll({
		attributes: { exclude: ["guide"] },
		where: {
			...(id && { id }),
			...(await buildGameFilter(db, viewerId, gameId)),
		},
		include: [
			INCLUDE_GAME,
			{
				association: "uploader",
				attributes: [],
				where: householdId ? { householdId } : { id: viewerId },
			},
		],
		order: [["createdAt", "DESC"]],
		transaction: db.transaction,
		raw: true,
		nest: true,
	});
	return rows.map((row) => ({
		...pick(row, ["id", "gameId", "game", "uploadedBy"]),
		...pick(row, ["name", "pages", "status", "message"]),
		householdId,
		createdAt: row.createdAt.toISOString(),
	}));
}

export async function findRulebook(
	db: Database,
	viewer: Profile,
	filter: { id: string; gameId?: string },
): Promise<Rulebook> {
	const [rulebook] = await listRulebooks(db, viewer, filter);
	if (!rulebook) throw notFound("Rulebook");
	return rulebook;
}

/** A rulebook whose text the viewer may use. */
export async function findUsableRulebook(
	db: Database,
	viewer: Profile,
	filter: { id: string; gameId?: string },
): Promise<Rulebook> {
	const rulebook = await findRulebook(db, viewer, filter);
	requireUsable(rulebook, await getTier(db, viewer));
	return rulebook;
}

export async function deleteRulebook(
	db: Database,
	viewer: Profile,
	id: string,
): Promise<void> {
	requireUploader(await findRulebook(db, viewer, { id }), viewer.id);
	await db.models.Rulebook.destroy({ where: { id } });
}

export async function readRulebookPage(
	db: Database,
	viewer: Profile,
	{ id, page }: { id: string; page: number },
): Promise<{ passages: Passage[]; pageCount: number }> {
	const { pages } = await findUsableRulebook(db, viewer, { id });
	if (page > pages) throw notFound("Page");
	const texts = await readPassageTexts(db, { rulebookId: id, page });
	return {
		passages: texts.map((text) => ({ ...text, marks: [] })),
		pageCount: pages,
	};
}

export async function readGuide(
	db: Database,
	viewer: Profile,
	id: string,
): Promise<GuidePart[]> {
	await findUsableRulebook(db, viewer, { id });
	await requireMember(db, viewer, "Guides are");
	const { guide } = await db.models.Rulebook.findByPk(id, {
		attributes: ["guide"],
		rejectOnEmpty: notFound("Rulebook"),
	});
	return guide;
}
