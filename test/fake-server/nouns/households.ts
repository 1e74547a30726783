import { randomInt, randomUUID } from "node:crypto";
import {
	alreadyInHousehold,
	notInHousehold,
	notTheOwner,
	wrongInvite,
} from "@lidlift/core/household/errors";
import { newInvite, refuseJoining } from "@lidlift/core/household/invites";
import {
	listBroughtItems,
	listReleasedItems,
	listReturnedItems,
} from "@lidlift/core/household/moving-games";
import { householdRoutes } from "@lidlift/core/household/routes";
import type { Household } from "@lidlift/core/household/schemas";
import { invalid, notFound } from "@lidlift/core/http/api-error";
import { handle, type Caller } from "../handle";
import {
	deleteRedirectsFromShelf,
	findShelfDuplicates,
	mergeDuplicateGames,
} from "../manual-games";
import { readItems, writeItems } from "../shelf-items";
import { gameAsSeenBy } from "../visibility";

function readShelves({ world, viewer }: Caller, household: Household) {
	return {
		profileId: viewer.id,
		personal: readItems(world, viewer.id),
		shared: readItems(world, household.id),
	};
}

function copyToSharedShelf(caller: Caller, household: Household) {
	const { world, viewer } = caller;
	const games = readItems(world, viewer.id)
		.filter(({ removed }) => !removed)
		.map(({ gameId }) => gameAsSeenBy(caller, gameId));
	mergeDuplicateGames(caller, findShelfDuplicates(caller, games), world.now());
	writeItems(
		world,
		household.id,
		listBroughtItems(readShelves(caller, household)),
	);
	deleteRedirectsFromShelf(caller);
}

function addMember(caller: Caller, household: Household, bringGames: boolean) {
	const { world, viewer } = caller;
	viewer.householdId = household.id;
	household.memberIds.push(viewer.id);
	deleteRedirectsFromShelf(caller);
	if (bringGames) copyToSharedShelf(caller, household);
	else world.keepingAside.add(viewer.id);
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

	const move = readShelves(caller, household);
	const returnedItems = listReturnedItems(move, {
		broughtGames: !world.keepingAside.has(viewer.id),
		isLast: !longestMemberId,
		leftAt: world.now(),
	});
	writeItems(world, viewer.id, returnedItems);
	writeItems(world, household.id, listReleasedItems(move));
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
	handle(householdRoutes.removeMember, ({ world, viewer, params }) => {
		const household = requireOwnedHousehold({ world, viewer });
		const member = world.profiles.get(params.id);
		if (member?.householdId !== household.id) throw notFound("Member");
		if (member.id === viewer.id)
			throw invalid("To remove yourself, leave the household");
		leaveHousehold({ world, viewer: member });
		return household;
	}),
];
