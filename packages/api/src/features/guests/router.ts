import { collectionRoutes } from "@lidlift/core/collection-routes";
import { guestRoutes } from "@lidlift/core/guests/routes";
import { playRoutes } from "@lidlift/core/plays/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { claimGuest } from "./claim-guest";
import { renameOrMergeGuest, updateGuest } from "./service";

/** Must precede `collectionRouter`, whose handler for `updateGuest` it replaces. */
export const guestRouter: Endpoint[] = [
	handle(collectionRoutes.updateGuest, (call) => updateGuest(call.edit, call)),
	handle(guestRoutes.claimGuest, ({ edit, params }) =>
		claimGuest(edit, params.id),
	),
	handle(playRoutes.renameGuest, ({ edit, body }) =>
		renameOrMergeGuest(edit, body),
	),
];
