import { randomInt, randomUUID } from "node:crypto";
import {
	bringShelf,
	returnShelf,
} from "@lidlift/api/features/household/move-shelf";
import {
	alreadyInHousehold,
	notInHousehold,
	notTheOwner,
	wrongInvite,
} from "@lidlift/core/household/errors";
import { newInvite, refuseJoining } from "@lidlift/core/household/invites";
import { householdRoutes } from "@lidlift/core/household/routes";
import type { Household } from "@lidlift/core/household/schemas";
import { invalid, notFound } from "@lidlift/core/http/api-error";
import { handle, type Caller } from "../handle";
import { createMemoryStore } from "../memory-store";

async function addMember(
	caller: Caller,
	household: Household,
	bringGames: boolean,
) {
	const { world, viewer } = caller;
	viewer.householdId = household.id;
	household.memberIds.push(viewer.id);
	world.householdJoinTimes.set(viewer.id, world.now());
	const store = createMemoryStore(world);
	await store.deleteRedirectsFromShelf(household.id);
	if (bringGames)
		await bringShelf({ store, viewer, stamp: world.now() }, household.id);
	else world.keepingAside.add(viewer.id);
	return household;
}

export function findHousehold({ world, viewer }: Caller) {
	return world.households.get(viewer.householdId ?? "");
}

export function getTier(caller: Caller) {
	return findHousehold(caller)?.membershipActive ? "member" : "free";
}

function requireHousehold(caller: Caller) {
	const household = findHousehold(caller);
	if (!household) throw notInHousehold();
	return household;
}

function requireOwnedHousehold(caller: Caller) {
	const household = requireHousehold(caller);
	if (household.ownerId !== caller.viewer.id) throw notTheOwner();
	return household;
}

export function createHousehold(caller: Caller, bringGames: boolean) {
	if (caller.viewer.householdId) throw alreadyInHousehold();
	const household: Household = {
		id: randomUUID(),
		ownerId: caller.viewer.id,
		...newInvite(randomInt),
		memberIds: [],
		membershipActive: false,
		membershipRenewsAt: null,
	};
	caller.world.households.set(household.id, household);
	return addMember(caller, household, bringGames);
}

export async function leaveHousehold(caller: Caller) {
	const { world, viewer } = caller;
	const household = requireHousehold(caller);
	household.memberIds = household.memberIds.filter((id) => id !== viewer.id);
	const [longestMemberId] = household.memberIds;

	await returnShelf(
		createMemoryStore(world),
		{
			profileId: viewer.id,
			householdId: household.id,
			broughtGames: !world.keepingAside.has(viewer.id),
			joinedAt: world.householdJoinTimes.get(viewer.id) ?? 0,
			successorId: longestMemberId,
		},
		world.now(),
	);
	world.keepingAside.delete(viewer.id);
	viewer.householdId = null;

	if (!longestMemberId) {
		world.households.delete(household.id);
		world.shelves.all.delete(household.id);
	} else if (household.ownerId === viewer.id) {
		household.ownerId = longestMemberId;
	}
	const response = { ...household };
	Object.assign(household, newInvite(randomInt));
	return response;
}

export const householdEndpoints = [
	handle(householdRoutes.createHousehold, ({ body, ...caller }) =>
		createHousehold(caller, body.bringGames),
	),
	handle(householdRoutes.joinHousehold, ({ body, ...caller }) => {
		if (caller.viewer.householdId) throw alreadyInHousehold();
		const household = [...caller.world.households.values()].find(
			({ inviteCode }) => inviteCode === body.code,
		);
		if (!household) throw wrongInvite();
		refuseJoining(household);
		return addMember(caller, household, body.bringGames);
	}),
	handle(householdRoutes.leaveHousehold, leaveHousehold),
	handle(householdRoutes.renewInvite, (caller) =>
		Object.assign(requireOwnedHousehold(caller), newInvite(randomInt)),
	),
	handle(householdRoutes.removeMember, async ({ world, viewer, params }) => {
		const household = requireOwnedHousehold({ world, viewer });
		const member = world.profiles.get(params.id);
		if (member?.householdId !== household.id) throw notFound("Member");
		if (member.id === viewer.id)
			throw invalid("To remove yourself, leave the household");
		await leaveHousehold({ world, viewer: member });
		return household;
	}),
];
