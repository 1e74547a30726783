import { ApiError } from "../http/api-error";

export function alreadyInHousehold(): ApiError {
	return new ApiError(
		409,
		"already_in_household",
		"You're already in a household. Leave it first.",
	);
}

export function notInHousehold(): ApiError {
	return new ApiError(409, "no_household", "You're not in a household");
}

export function notTheOwner(): ApiError {
	return new ApiError(
		403,
		"not_owner",
		"Only the household's owner can do that",
	);
}

export function wrongInvite(): ApiError {
	return new ApiError(404, "wrong_invite", "No household has that invite code");
}
