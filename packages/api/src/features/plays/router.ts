import { playRoutes } from "@lidlift/core/plays/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { RawReply } from "../../http/raw-reply";
import { textStream } from "../../http/text-stream";
import { findPlayPage, streamPlayPageJson } from "./list-repository";
import {
	createPlay,
	removeDuplicatePlay,
	removeSelfFromPlay,
	setPlayDeleted,
	updatePlay,
} from "./service";

export const playRouter: Endpoint[] = [
	handle(playRoutes.listPlays, async ({ db, viewer, query }) => {
		const page = await findPlayPage(db, viewer.id, query.cursor);
		return new RawReply(textStream(streamPlayPageJson(db, viewer.id, page)));
	}),
	handle(playRoutes.createPlay, ({ edit, body }) => createPlay(edit, body)),
	handle(playRoutes.updatePlay, ({ edit, params, body }) =>
		updatePlay(edit, params.id, body),
	),
	handle(playRoutes.deletePlay, ({ edit, params }) =>
		setPlayDeleted(edit, params.id, true),
	),
	handle(playRoutes.restorePlay, ({ edit, params }) =>
		setPlayDeleted(edit, params.id, false),
	),
	handle(playRoutes.leavePlay, ({ edit, params }) =>
		removeSelfFromPlay(edit, params.id),
	),
	handle(playRoutes.removeDuplicatePlay, ({ edit, params, body }) =>
		removeDuplicatePlay(edit, params.id, body.keptPlayId),
	),
];
