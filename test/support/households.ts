import { householdRoutes } from "@lidlift/core/household/routes";
import type { ApiClient } from "@lidlift/sync/api-client";

export function joinHousehold(
	person: ApiClient,
	code: string,
	bringGames = true,
) {
	return person.call(householdRoutes.joinHousehold, {
		body: { code, bringGames },
	});
}

export function leaveHousehold(person: ApiClient) {
	return person.call(householdRoutes.leaveHousehold, {});
}

export function removeMember(owner: ApiClient, { id }: { id: string }) {
	return owner.call(householdRoutes.removeMember, { params: { id } });
}

/** `members` join in the given order. Everyone brings their games. */
export async function createHousehold(
	owner: ApiClient,
	...members: ApiClient[]
) {
	let household = await owner.call(householdRoutes.createHousehold, {
		body: {},
	});
	for (const member of members)
		household = await joinHousehold(member, household.inviteCode);
	return household;
}
