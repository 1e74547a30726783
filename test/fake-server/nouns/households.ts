import { newInvite, refuseJoining } from "@lidlift/core/households/invites";
import {
	gamesBrought,
	gamesTakenHome,
	type KeptItem,
} from "@lidlift/core/households/moving-games";
import {
	alreadyInHousehold,
	notInHousehold,
	notTheOwner,
	wrongInvite,
} from "@lidlift/core/households/refusals";
import { invalid, notFound } from "@lidlift/core/refusal";
import { householdRoutes } from "@lidlift/core/routes/households";
import type { Household } from "@lidlift/core/shapes/household";
import { randomInt, randomUUID } from "node:crypto";
import { handle, type Caller } from "../handle";
import type { World } from "../world";

/**
 * The fake does not record who removed an item, so `contributorIds` is derived:
 * `viewer` contributed each item that they added or brought.
 */
function readItems({ world, viewer }: Caller, shelfId: string): KeptItem[] {
	const isBrought = (gameId: string) =>
		!world.keepingAside.has(viewer.id) &&
		world.shelves.of(viewer.id).get(gameId)?.value.removed === false;
	return [...world.shelves.of(shelfId).values()].map(({ value, stamps }) => ({
		...value,
		stamps,
		contributorIds:
			value.addedBy === viewer.id || isBrought(value.gameId) ? [viewer.id] : [],
		withdrawnBy: null,
	}));
}

function readShelves(caller: Caller, household: Household) {
	return {
		profileId: caller.viewer.id,
		personal: readItems(caller, caller.viewer.id),
		shared: readItems(caller, household.id),
	};
}

function writeItems(world: World, shelfId: string, items: KeptItem[]) {
	const shelf = world.shelves.of(shelfId);
	for (const { stamps, contributorIds, withdrawnBy, ...value } of items) {
		const id = shelf.get(value.gameId)?.id ?? randomUUID();
		shelf.set(value.gameId, { id, value, stamps });
	}
}

function addMember(caller: Caller, household: Household, bringGames: boolean) {
	const { world, viewer } = caller;
	if (bringGames)
		writeItems(
			world,
			household.id,
			gamesBrought(readShelves(caller, household)),
		);
	else world.keepingAside.add(viewer.id);
	viewer.householdId = household.id;
	household.memberIds.push(viewer.id);
	return household;
}

export function findHousehold({ world, viewer }: Caller) {
	return world.households.get(viewer.householdId ?? "");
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

export function leaveHousehold(caller: Caller) {
	const { world, viewer } = caller;
	const household = requireHousehold(caller);
	household.memberIds = household.memberIds.filter((id) => id !== viewer.id);
	const [longestMemberId] = household.memberIds;

	const returnedItems = gamesTakenHome(readShelves(caller, household), {
		broughtGames: !world.keepingAside.has(viewer.id),
		isLast: !longestMemberId,
		leftAt: world.now(),
	});
	writeItems(world, viewer.id, returnedItems);
	world.keepingAside.delete(viewer.id);
	viewer.householdId = null;

	if (!longestMemberId) world.households.delete(household.id);
	else if (household.ownerId === viewer.id) household.ownerId = longestMemberId;
	return household;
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
	handle(householdRoutes.removeMember, ({ world, viewer, params }) => {
		const household = requireOwnedHousehold({ world, viewer });
		const member = world.profiles.get(params.id);
		if (member?.householdId !== household.id) throw notFound("Member");
		if (member.id === viewer.id)
			throw invalid("To remove yourself, leave the household");
		leaveHousehold({ world, viewer: member });
		return Object.assign(household, newInvite(randomInt));
	}),
];
