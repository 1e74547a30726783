import type { Profile } from "@lidlift/core/profile/schemas";
import { requirePagesAllowed } from "@lidlift/core/rules/rulebook-checks";
import { rulebookNameOf } from "@lidlift/core/rules/rulebook-name";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import type { RulebookRow } from "@lidlift/db/models/rules-models";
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

type NewRulebook = Pick<
	RulebookRow,
	"gameId" | "name" | "pages" | "byteCount"
> &
	Partial<Pick<RulebookRow, "id" | "createdAt">>;

/** Stores the PDF at `path`, enqueues its processing and returns its id. `db` is a transaction that has locked `uploader`. */
export async function storeRulebook(
	{ boss, db }: Pick<Context, "boss" | "db">,
	uploader: Profile,
	rulebook: NewRulebook,
	path: string,
): Promise<string> {
	requirePagesAllowed(rulebook.pages, await getTier(db, uploader));
	const { id } = await db.models.Rulebook.create(
		{ ...rulebook, uploadedBy: uploader.id },
		{ transaction: db.transaction },
	);
	await enforceStorageQuota(db, uploader);
	await writePieces(db.models.RulebookPiece, id, path, db.transaction);
	await enqueue({ boss, db }, processRulebook, { id });
	return id;
}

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
		const id = await storeRulebook(
			{ boss: context.boss, db },
			uploader,
			{
				gameId: game.id,
				name: rulebookNameOf(file.originalname),
				pages,
				byteCount: file.size,
			},
			file.path,
		);
		return findRulebook(db, uploader, { id });
	});
}
