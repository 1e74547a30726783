import { limits } from "../limits";
import { Refusal } from "../refusal";

export function alreadyInHousehold(): Refusal {
	return new Refusal(
		409,
		"already_in_household",
		"You're already in a household. Leave it first.",
	);
}

export function notInHousehold(): Refusal {
	return new Refusal(409, "no_household", "You're not in a household");
}

export function notTheOwner(): Refusal {
	return new Refusal(
		403,
		"not_owner",
		"Only the household's owner can do that",
	);
}

export function wrongInvite(): Refusal {
	return new Refusal(404, "wrong_invite", "No household has that invite code");
}

export function expiredInvite(): Refusal {
	return new Refusal(
		410,
		"invite_expired",
		"That invite code has expired. Ask the owner for a new one.",
	);
}

export function householdFull(): Refusal {
	return new Refusal(
		409,
		"household_full",
		`Household is full (${limits.householdSize})`,
	);
}
