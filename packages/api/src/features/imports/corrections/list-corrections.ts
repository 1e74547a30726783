import { Op } from "sequelize";
import type { Correction } from "@lidlift/core/imports/correction-schemas";
import type { Database } from "@lidlift/db/database";
import { requireImport } from "../jobs/read-imports";

const PAGE_SIZE = 25;

export async function listCorrections(
	db: Database,
	profileId: string,
	jobId: string,
	cursor = "0",
): Promise<{ corrections: Correction[]; nextCursor?: string }> {
	await requireImport(db, profileId, jobId);
	const rows = await db.models.ImportCorrection.findAll({
		attributes: { exclude: ["fields"] },
		where: { jobId, position: { [Op.gte]: cursor } },
		order: ["position"],
		limit: PAGE_SIZE + 1,
	});
	return {
		corrections: rows
			.slice(0, PAGE_SIZE)
			.map(({ id, state, description, sourceKey }) => ({
				id,
				state,
				...description,
				canAdd: sourceKey !== null,
			})),
		nextCursor: rows[PAGE_SIZE]?.position.toString(),
	};
}
