import type { Profile } from "@lidlift/core/profile/schemas";
import { requirePagesAllowed } from "@lidlift/core/rules/rulebook-checks";
import { rulebookNameOf } from "@lidlift/core/rules/rulebook-name";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import type { Context } from "../../context";
import type { UploadedFile } from "../../http/read-body";
import { enqueue } from "../../jobs/define-job";
import { rateLimit } from "../../rate-limits/rate-limit";
import { requireVisibleGame } from "../games/repository";
import { getTier } from "../membership/get-tier";
import { lockProfile } from "../profile/lock-profile";
import { writePieces } from "../stored-files/file-pieces";
import { enforceStorageQuota } from "../stored-files/quota";
import { runPdfTask } from "./pdf/run-pdf-task";
import { processRulebook } from "./process-rulebook";
import { findRulebook } from "./rulebooks";

const uploads = rateLimit({
	name: "rulebook-uploads",
	times: 100,
	perMinutes: 60,
	excess: "Too many rulebook uploads",
});

/** Refuses a file that is locked, damaged or too long before anything is stored, and before any text is read. */
export async function uploadRulebook(
	context: Context,
	viewer: Profile,
	gameId: string,
	file: UploadedFile,
): Promise<Rulebook> {
	await uploads.spend(context, viewer.id);
	const pages = await runPdfTask(context, "countPages", file.path);
	return context.db.inTransaction(async (db) => {
		const uploader = await lockProfile(db, viewer.id);
		const game = await requireVisibleGame(db, uploader, gameId);
		requirePagesAllowed(pages, await getTier(db, uploader));
		const { id } = await db.models.Rulebook.create(
			{
				gameId: game.id,
				uploadedBy: uploader.id,
				name: rulebookNameOf(file.originalname),
				pages,
				byteCount: file.size,
			},
			{ transaction: db.transaction },
		);
		await enforceStorageQuota(db, uploader);
		await writePieces(db.models.RulebookPiece, id, file.path, db.transaction);
		await enqueue({ boss: context.boss, db }, processRulebook, { id });
		return findRulebook(db, uploader, { id });
	});
}
