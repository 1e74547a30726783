import { collectionRoutes } from "@lidlift/core/collection-routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { renameOrMergeGuest, updateGuest } from "./service";

/** Must precede `collectionRouter`, whose handler for `updateGuest` it replaces. */
export const guestRouter: Endpoint[] = [
	handle(collectionRoutes.updateGuest, (call) => updateGuest(call.edit, call)),
	handle(playRoutes.renameGuest, ({ edit, body }) =>
		renameOrMergeGuest(edit, body),
	),
];
