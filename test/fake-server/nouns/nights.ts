import { notFound } from "@lidlift/core/http/api-error";
import { gameNights } from "@lidlift/core/nights/collection";
import { buildLocalNight } from "@lidlift/core/nights/local-night";
import { nightRoutes } from "@lidlift/core/nights/routes";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { handle } from "../handle";
import { listRecords } from "../records";
import { getShelfGame } from "../visibility";

// The fake shows a night to its host only, who has every game. test/api covers links, replies and votes.
export const nightEndpoints = [
	handle(nightRoutes.listInvitations, () => ({ invitations: [] })),
	handle(nightRoutes.getNight, (call) => {
		const { world, viewer, params } = call;
		const plan = listRecords(call, gameNights).find(
			({ id }) => id === params.id,
		);
		if (!plan) throw notFound("Game night");
		const mapGameIds = (getValue) =>
			new Map(plan.gameIds.map((id) => [id, getValue(id)]));
		return buildLocalNight(plan, {
			account: { profile: viewer },
			people: world.profiles,
			guests: new Map(),
			games: mapGameIds((id) => getShelfGame(call, getShelfId(viewer), id)),
			shelf: mapGameIds((gameId) => ({ gameId, status: "owned", tags: [] })),
		});
	}),
];
