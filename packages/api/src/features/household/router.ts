import { householdRoutes } from "@lidlift/core/household/routes";
import { handle, type Endpoint } from "../../http/endpoint";
import { clientOf } from "../../rate-limits/client-of";
import {
	createHousehold,
	joinHousehold,
	leaveHousehold,
	removeMember,
	renewInvite,
} from "./service";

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
