import { Op } from "sequelize";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import { isConnectedToBgg } from "../../bgg/client/ask-bgg";
import { requestLookups } from "../../bgg/growth/details-job";
import { applyOnce } from "../../edits/apply-once";
import { linkGame } from "../../games/service";
import type { Attempt } from "../jobs/attempt";
import { listPendingLinks } from "./repository";

/** Queues BoardGameGeek lookups for the ids of the job's unmatched games. */
export async function requestUnmatchedLookups({
	context,
	jobId,
	summary,
}: Attempt): Promise<void> {
	if (!isConnectedToBgg(context)) return;
	const unmatched = await context.db.models.ImportedGame.findAll({
		where: { jobId, reason: { [Op.ne]: null } },
		include: { association: "game", attributes: ["externalId"] },
		raw: true,
		nest: true,
	});
	const externalIds = unmatched.flatMap(({ game }) => game.externalId ?? []);
	if (!(await requestLookups(context, externalIds))) return;
	summary.remark(
		"Unmatched games that have a BoardGameGeek number are looked up there, and linked by themselves once found.",
	);
}

/** Links the unedited manual games of recent imports to catalog games that now have their BoardGameGeek id. */
export async function linkByExternalId(db: Database): Promise<void> {
	for (const {
		profileId,
		manualGameId,
		catalogGameId,
	} of await listPendingLinks(db)) {
		try {
			await applyOnce(db, profileId, {}, (edit) =>
				linkGame(edit, manualGameId, {
					gameId: catalogGameId,
					// An import never overwrites a rating.
					keepRating: "catalog",
					keepName: true,
				}),
			);
		} catch (error) {
			// The game was deleted concurrently, or its merged note exceeds the limit. It stays unlinked.
			if (!(error instanceof ApiError)) throw error;
		}
	}
}
