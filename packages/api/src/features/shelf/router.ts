import { collectionRoutes } from "@lidlift/core/collection-routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { requestLookups } from "../bgg/growth/details-job";
import { readCopyPageJson } from "./copy-repository";
import { readShelfItem, readShelfJson } from "./repository";
import { addShelfItem, renameShelfTag, updateShelf } from "./service";

/** Must precede `collectionRouter`, whose handler for `listCopies` it replaces. */
export const shelfRouter: Endpoint[] = [
	handle(
		shelfRoutes.getShelf,
		async ({ db, viewer, query }) =>
			new RawReply(await readShelfJson(db, viewer, query.cursor)),
	),
	handle(
		collectionRoutes.listCopies,
		async ({ db, viewer, query }) =>
			new RawReply(await readCopyPageJson(db, viewer, query.cursor)),
	),
	handle(shelfRoutes.addToShelf, async ({ context, edit, body }) => {
		const item = await readShelfItem(
			edit.db,
			edit.viewer,
			await addShelfItem(edit, body),
		);
		const { externalId } = item.game;
		if (externalId) await requestLookups(context, [externalId], edit.db);
		return item;
	}),
	handle(shelfRoutes.updateShelf, ({ edit, body }) => updateShelf(edit, body)),
	handle(shelfRoutes.renameTag, ({ edit, body }) => renameShelfTag(edit, body)),
];
