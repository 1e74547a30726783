import { pick } from "es-toolkit";
import { Transaction } from "sequelize";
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
import { lockProfile } from "../profile/lock-profile";
import { toPassage } from "./passages";
import { buildGameFilter, INCLUDE_GAME, readChunks } from "./repository";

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
		...pick(row, ["name", "pages", "status", "message", "progress"]),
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

/** Locks the uploader, whose storage quota the rulebook counts in, and then the rulebook. Undefined if it is deleted. */
export async function lockRulebook(
	db: Database,
	id: string,
): Promise<
	| {
			rulebook: InstanceType<Database["models"]["Rulebook"]>;
			uploader: Profile;
	  }
	| undefined
> {
	const { models, transaction } = db;
	const unlocked = await models.Rulebook.findByPk(id, {
		attributes: ["uploadedBy"],
		transaction,
	});
	if (!unlocked) return undefined;
	const uploader = await lockProfile(db, unlocked.uploadedBy);
	const rulebook = await models.Rulebook.findByPk(id, {
		lock: Transaction.LOCK.NO_KEY_UPDATE,
		transaction,
	});
	return rulebook ? { rulebook, uploader } : undefined;
}

export async function findRulebookWithPage(
	db: Database,
	viewer: Profile,
	{ id, page }: { id: string; page: number },
): Promise<Rulebook> {
	const rulebook = await findUsableRulebook(db, viewer, { id });
	if (page > rulebook.pages) throw notFound("Page");
	return rulebook;
}

export async function readRulebookPage(
	db: Database,
	viewer: Profile,
	params: { id: string; page: number },
): Promise<{ passages: Passage[]; pageCount: number }> {
	const { id, name, pages } = await findRulebookWithPage(db, viewer, params);
	const chunks = await readChunks(db, { rulebookId: id, page: params.page });
	return {
		passages: chunks.map((chunk) =>
			toPassage({ ...chunk, rulebookName: name }),
		),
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
