import { range } from "es-toolkit";
import { ApiError } from "@lidlift/core/http/api-error";
import { MEGABYTE } from "@lidlift/core/limits";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Database } from "@lidlift/db/database";
import type { Context } from "../../context";
import type { Job } from "../../jobs/define-job";
import { rateLimit } from "../../rate-limits/rate-limit";
import { readStorageUsage } from "../stored-files/quota";
import { runPageImageTask } from "./pdf/run-pdf-task";
import { findRulebookWithPage, lockRulebook } from "./rulebooks";
import { withRulebookFile } from "./with-rulebook-file";

type PageKey = { rulebookId: string; page: number };

/** A page of a smaller PDF renders fast enough to wait for. */
export const MIN_PRERENDERED_BYTES = 2 * MEGABYTE;
/** Later pages are rendered when they are opened, so that unread ones use no storage. */
const MAX_PRERENDERED_PAGES = 40;

const pageRenders = rateLimit({
	name: "page-renders",
	times: 600,
	perMinutes: 60,
	excess: "Too many new pages opened",
});

function findImage({ models, transaction }: Database, key: PageKey) {
	return models.RulebookPageImage.findOne({
		where: key,
		transaction,
		raw: true,
	});
}

/** Resolves to false if the rulebook was deleted, or the image does not fit in its uploader's storage. */
function storeImage(
	database: Database,
	key: PageKey,
	webp: Buffer,
): Promise<boolean> {
	return database.inTransaction(async (db) => {
		const { models, transaction } = db;
		const locked = await lockRulebook(db, key.rulebookId);
		if (!locked) return false;
		if (await findImage(db, key)) return true;
		const { usedBytes, maxBytes } = await readStorageUsage(db, locked.uploader);
		if (usedBytes + webp.length > maxBytes) return false;
		await models.RulebookPageImage.create(
			{ ...key, webp },
			{ transaction, returning: false },
		);
		await locked.rulebook.increment(
			{ byteCount: webp.length },
			{ transaction },
		);
		return true;
	});
}

async function renderImage(
	context: Context,
	path: string,
	pageNumber: number,
): Promise<Buffer> {
	return Buffer.from(
		await runPageImageTask(context, "renderWebp", { path, pageNumber }),
	);
}

export async function readPageImage(
	context: Context,
	viewer: Profile,
	params: { id: string; page: number },
): Promise<Buffer> {
	const { db } = context;
	await findRulebookWithPage(db, viewer, params);
	const key = { rulebookId: params.id, page: params.page };
	const cached = await findImage(db, key);
	if (cached) return cached.webp;

	await pageRenders.spend(context, viewer.id);
	const webp = await withRulebookFile(db, params.id, (path) =>
		renderImage(context, path, params.page),
	);
	await storeImage(db, key, webp);
	return webp;
}

export const prerenderPages: Job<{ id: string }> = {
	name: "prerender-rulebook-pages",
	async run(context, { id }, { signal }) {
		const { db } = context;
		const rulebook = await db.models.Rulebook.findByPk(id, {
			attributes: ["pages"],
		});
		if (!rulebook) return;
		await withRulebookFile(db, id, async (path) => {
			for (const page of range(
				1,
				Math.min(rulebook.pages, MAX_PRERENDERED_PAGES) + 1,
			)) {
				signal.throwIfAborted();
				const key = { rulebookId: id, page };
				if (await findImage(db, key)) continue;
				if (
					!(await storeImage(db, key, await renderImage(context, path, page)))
				)
					return;
			}
		}).catch((error: unknown) => {
			// The reader reports a page that cannot be rendered when it is opened.
			if (!(error instanceof ApiError)) throw error;
		});
	},
};
