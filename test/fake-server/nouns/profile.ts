import { randomUUID } from "node:crypto";
import { ApiError } from "@lidlift/core/http/api-error";
import {
	changeProfileNames,
	type ProfileNames,
} from "@lidlift/core/profile/change-profile";
import { profileRoutes } from "@lidlift/core/profile/routes";
import type { Profile } from "@lidlift/core/profile/schemas";
import { handle } from "../handle";
import type { World } from "../world";

export function saveProfile(
	world: World,
	email: string,
	changes: Partial<ProfileNames>,
): Profile {
	const id = world.accounts.get(email) ?? randomUUID();
	const names = changeProfileNames(world.profiles.get(id), changes);
	if (
		[...world.profiles.values()].some(
			(other) => other.handle === names.handle && other.id !== id,
		)
	)
		throw new ApiError(409, "handle_taken", "That handle is taken");
	const fresh = {
		id,
		householdId: null,
		createdAt: new Date(world.now()).toISOString(),
	};
	const profile = { ...fresh, ...world.profiles.get(id), ...names };
	world.accounts.set(email, id);
	world.profiles.set(id, profile);
	return profile;
}

export const profileEndpoints = [
	handle(profileRoutes.saveProfile, ({ world, email, body }) =>
		saveProfile(world, email, body),
	),
];
