import { ApiError, notFound } from "../http/api-error";
import type { Friendship } from "./schemas";

export const PEOPLE_PER_SEARCH = 8;

/** The start of a handle as it is stored, or null while too little is typed to search. */
export function handlePrefix(typed: string): string | null {
	const prefix = typed.trim().replace(/^@/, "").toLowerCase();
	return prefix.length < 2 ? null : prefix;
}

export function unknownHandle(handle: string): ApiError {
	return new ApiError(404, "not_found", `Nobody has the handle @${handle}`);
}

export function notFriends(): ApiError {
	return new ApiError(
		403,
		"not_friends",
		"You're not friends with this person",
	);
}

export function nothingToOffer(guestName: string): ApiError {
	return new ApiError(
		409,
		"nothing_to_offer",
		`${guestName} has no plays left to offer`,
	);
}

/** What a pair's one friendship becomes when one of them sends a request. Asking twice changes nothing. */
export function afterRequest(
	existing: Friendship | undefined,
	requesterId: string,
	addresseeId: string,
): Omit<Friendship, "id"> {
	if (requesterId === addresseeId)
		throw new ApiError(400, "own_handle", "That's your own handle");
	if (existing?.state === "accepted")
		throw new ApiError(409, "already_friends", "You're already friends");
	const askedBefore = existing?.requesterId === requesterId;
	if (existing?.state === "declined" && askedBefore) {
		throw new ApiError(
			403,
			"declined",
			"You can't ask this person again. They can send you a request.",
		);
	}
	if (existing?.state === "pending" && !askedBefore)
		return { ...existing, state: "accepted" };
	return { requesterId, addresseeId, state: "pending" };
}

/** Only the person who was asked can answer, and the same answer twice is no fault. */
export function afterAnswer(
	request: Friendship | undefined,
	profileId: string,
	state: "accepted" | "declined",
): Friendship {
	const isOpen = request?.state === "pending" || request?.state === state;
	if (!isOpen || request.addresseeId !== profileId) throw notFound("Request");
	return { ...request, state };
}
