import { ApiError } from "@lidlift/core/http/api-error";
import type { Database } from "@lidlift/db/database";
import { isConnectedToBgg } from "../../bgg/client/ask-bgg";
import { requestLookups } from "../../bgg/growth/details-job";
import { applyOnce } from "../../edits/apply-once";
import { linkGame } from "../../games/service";
import type { Attempt } from "../jobs/attempt";

interface PendingLink {
	profileId: string;
	manualGameId: string;
	catalogGameId: string;
}

/** Queues BoardGameGeek lookups for the ids of the job's unmatched games. */
export async function requestUnmatchedLookups({
	context,
	jobId,
	summary,
}: Attempt): Promise<void> {
	if (!isConnectedToBgg(context)) return;
	const games = await context.db.query<{ externalId: number }>(
		`SELECT external_id AS "externalId" FROM imported_games JOIN games ON games.id = game_id
		WHERE job_id = $jobId AND reason IS NOT NULL AND external_id IS NOT NULL`,
		{ jobId },
	);
	const externalIds = games.map((game) => game.externalId);
	if (!(await requestLookups(context, externalIds))) return;
	summary.remark(
		"Unmatched games that have a BoardGameGeek number are looked up there, and linked by themselves once found.",
	);
}

/** Links the unedited manual games of recent imports to catalog games that now have their BoardGameGeek id. */
export async function linkByExternalId(db: Database): Promise<void> {
	const links = await db.query<PendingLink>(
		`SELECT job.profile_id AS "profileId", manual.id AS "manualGameId", catalog.id AS "catalogGameId"
		FROM import_jobs job
		JOIN imported_games imported ON imported.job_id = job.id AND imported.reason IS NOT NULL
		JOIN games manual ON manual.id = imported.game_id AND manual.created_by = job.profile_id AND manual.stamps = '{}'
		JOIN games catalog ON catalog.external_id = manual.external_id AND NOT catalog.is_manual
		WHERE job.state = 'done' AND job.created_at > now() - interval '7 days'`,
	);
	for (const { profileId, manualGameId, catalogGameId } of links) {
		try {
			await applyOnce(db, profileId, {}, (edit) =>
				linkGame(edit, manualGameId, {
					gameId: catalogGameId,
					// An import never overwrites a rating.
					keepRating: "catalog",
				}),
			);
		} catch (error) {
			// The game was deleted concurrently, or its merged note exceeds the limit. It stays unlinked.
			if (!(error instanceof ApiError)) throw error;
		}
	}
}
