import { shelfRoutes } from "@lidlift/core/shelf/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { wantDetails } from "../bgg/growth/details-job";
import { readShelfItem, readShelfJson } from "./repository";
import { addShelfItem, renameShelfTag, updateShelf } from "./service";

export const shelfRouter: Endpoint[] = [
	handle(
		shelfRoutes.getShelf,
		async ({ db, viewer, query }) =>
			new RawReply(await readShelfJson(db, viewer, query.cursor)),
	),
	handle(shelfRoutes.addToShelf, async ({ context, edit, body }) => {
		const item = await readShelfItem(
			edit.db,
			edit.viewer,
			await addShelfItem(edit, body),
		);
		await wantDetails(context, edit.db, item.game.id);
		return item;
	}),
	handle(shelfRoutes.updateShelf, ({ edit, body }) => updateShelf(edit, body)),
	handle(shelfRoutes.renameTag, ({ edit, body }) => renameShelfTag(edit, body)),
];
