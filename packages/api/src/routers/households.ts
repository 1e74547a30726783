import { householdRoutes } from "@lidlift/core/routes/households";
import { handle, type Endpoint } from "../http/endpoint";
import {
	createHousehold,
	joinHousehold,
} from "../services/households/enter-household";
import { leaveHousehold } from "../services/households/leave-household";
import {
	removeMember,
	renewInvite,
} from "../services/households/owner-actions";
import { clientOf } from "../services/limits/client-of";

export const householdRouter: Endpoint[] = [
	handle(householdRoutes.createHousehold, ({ db, viewer, body }) =>
		createHousehold(db, viewer.id, body.bringGames),
	),
	handle(householdRoutes.joinHousehold, ({ context, viewer, request, body }) =>
		joinHousehold(
			context,
			{ profileId: viewer.id, client: clientOf(request) },
			body,
		),
	),
	handle(householdRoutes.leaveHousehold, ({ db, viewer }) =>
		leaveHousehold(db, viewer.id),
	),
	handle(householdRoutes.renewInvite, ({ db, viewer }) =>
		renewInvite(db, viewer),
	),
	handle(householdRoutes.removeMember, ({ db, viewer, params }) =>
		removeMember(db, viewer, params.id),
	),
];
