import { useMemo } from "react";
import { compareText, sortKey } from "@lidlift/core/names";
import type { Group } from "@lidlift/core/people/groups";
import { listPartyPlayers } from "@lidlift/core/people/party";
import type { Player } from "@lidlift/core/plays/seats";
import { useLibrary } from "@/lib/library/use-library";

export interface GroupWithPlayers {
	group: Group;
	players: Player[];
}

/** The viewer's saved groups, by name. */
export function useGroups(): GroupWithPlayers[] {
	const library = useLibrary();
	return useMemo(
		() =>
			[...library.groups.values()]
				.sort((a, b) => compareText(sortKey(a.name), sortKey(b.name)))
				.map((group) => ({ group, players: listPartyPlayers(group, library) })),
		[library],
	);
}
