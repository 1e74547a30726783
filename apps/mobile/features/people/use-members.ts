import { useMemo } from "react";
import type { Person } from "@lidlift/core/profile/schemas";
import { useLibrary } from "@/lib/library/use-library";

export interface Member extends Person {
	isYou: boolean;
	isOwner: boolean;
}

/** Longest member first. Outside a household it is the person alone. */
export function useMembers(): Member[] {
	const { profile, household } = useLibrary(({ account }) => account);
	const people = useLibrary((library) => library.people);
	return useMemo(
		() =>
			(household?.memberIds ?? [profile.id])
				.flatMap((id) => people.get(id) ?? [])
				.map((person) => ({
					...person,
					isYou: person.id === profile.id,
					isOwner: person.id === household?.ownerId,
				})),
		[household, people, profile.id],
	);
}
