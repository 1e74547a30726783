import { shelfRoutes } from "@lidlift/core/routes/shelf";
import { handle, type Endpoint } from "../http/endpoint";
import { RawReply } from "../http/raw-reply";
import {
	addToShelf,
	renameShelfTag,
	updateShelf,
} from "../services/shelf/edit-shelf";
import { readShelfJson } from "../services/shelf/read-shelf";

export const shelfRouter: Endpoint[] = [
	handle(
		shelfRoutes.getShelf,
		async ({ db, viewer }) => new RawReply(await readShelfJson(db, viewer)),
	),
	handle(shelfRoutes.addToShelf, ({ edit, body }) => addToShelf(edit, body)),
	handle(shelfRoutes.updateShelf, ({ edit, body }) => updateShelf(edit, body)),
	handle(shelfRoutes.renameTag, ({ edit, body }) => renameShelfTag(edit, body)),
];
