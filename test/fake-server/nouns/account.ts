import { removePersonReferences } from "@lidlift/api/features/collections/references";
import { FORMER_PLAYER } from "@lidlift/core/account/former-player";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { handle, type Call, type Caller } from "../handle";
import { createMemoryStore } from "../memory-store";
import { perWorld } from "../world";
import { leaveHousehold } from "./households";

const getDeletedIds = perWorld(() => new Set<string>());

function deleteOtherSessions({ world, email, token }: Call) {
	for (const [sessionToken, sessionEmail] of world.sessions)
		if (sessionEmail === email && sessionToken !== token)
			world.sessions.delete(sessionToken);
}

function removeFromPlays({ world, viewer }: Caller) {
	for (const [playId, { value: play }] of world.plays) {
		if (play.createdBy === viewer.id) world.plays.delete(playId);
		for (const participant of play.participants) {
			if (participant.profileId !== viewer.id) continue;
			participant.profileId = null;
			participant.guestName = FORMER_PLAYER;
			participant.isAnonymous = true;
		}
	}
}

async function deleteProfile(caller: Caller) {
	const { world, viewer } = caller;
	if (viewer.householdId) await leaveHousehold(caller);
	removeFromPlays(caller);
	for (const { id, requesterId, addresseeId } of world.friendships.values())
		if (requesterId === viewer.id || addresseeId === viewer.id)
			world.friendships.delete(id);
	world.shelves.all.delete(viewer.id);
	for (const { all } of Object.values(world.records)) all.delete(viewer.id);
	await removePersonReferences(createMemoryStore(world), viewer.id);
	world.gameRedirects.delete(viewer.id);
	for (const game of world.games.values())
		if (game.makerId === viewer.id) game.makerId = undefined;
	world.profiles.delete(viewer.id);
	getDeletedIds(world).add(viewer.id);
}

export const accountEndpoints = [
	handle(authRoutes.endOtherSessions, deleteOtherSessions),
	handle(profileRoutes.deleteAccount, async (call) => {
		if (call.viewer) await deleteProfile(call);
		deleteOtherSessions(call);
		call.world.sessions.delete(call.token);
		call.world.accounts.delete(call.email);
	}),
	handle(profileRoutes.getDeletionStatus, ({ world, params }) => ({
		isDeleted: getDeletedIds(world).has(params.id),
	})),
];
