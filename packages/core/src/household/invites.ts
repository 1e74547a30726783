import { DAY_MS } from "../days";
import { ApiError } from "../http/api-error";
import { limits } from "../limits";
import type { Household } from "./schemas";

export const INVITE_DAYS = 7;

// No 0, 1, I, L or O, which are misread, and no vowels, which spell words.
const ALPHABET = "23456789BCDFGHJKMNPQRSTVWXZ";
const CODE_LENGTH = 8;

type Invite = Pick<Household, "inviteCode" | "inviteExpiresAt">;

export function newInvite(randomBelow: (bound: number) => number): Invite {
	const characters = Array.from({ length: CODE_LENGTH }, () =>
		ALPHABET.charAt(randomBelow(ALPHABET.length)),
	);
	return {
		inviteCode: characters.join(""),
		inviteExpiresAt: new Date(Date.now() + INVITE_DAYS * DAY_MS).toISOString(),
	};
}

export function hasExpired({ inviteExpiresAt }: Invite): boolean {
	return Date.parse(inviteExpiresAt) <= Date.now();
}

export function freeSeats({ memberIds }: Household): number {
	return limits.householdSize - memberIds.length;
}

export function refuseJoining(household: Household): void {
	if (hasExpired(household))
		throw new ApiError(
			410,
			"invite_expired",
			"That invite code has expired. Ask the owner for a new one.",
		);
	if (freeSeats(household) <= 0)
		throw new ApiError(
			409,
			"household_full",
			`Household is full (${limits.householdSize})`,
		);
}
