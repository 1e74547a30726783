import { useMemo } from "react";
import type { Person } from "@lidlift/core/profile/schemas";
import { useLibrary } from "@/lib/library/use-library";

/** The viewer's friends in the device's library, in no particular order. */
export function useFriends(): readonly Person[] {
	const people = useLibrary((library) => library.people);
	return useMemo(
		() => [...people.values()].filter(({ isFriend }) => isFriend),
		[people],
	);
}
