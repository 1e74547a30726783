import type { Play } from "@lidlift/core/plays/schemas";
import { isSamePlayer, type Player } from "@lidlift/core/plays/seats";
import { uniteTags } from "@lidlift/core/shelf/tags";

// Each function takes plays newest first, and returns values in that order with one spelling of each.

const DEFAULT_TAGS = ["Online", "Solo", "Teaching"];

function listDistinct(values: readonly string[]): string[] {
	return uniteTags([...new Set(values)]);
}

export function suggestVariants(gamePlays: readonly Play[]): string[] {
	return listDistinct(gamePlays.flatMap(({ variant }) => variant ?? []));
}

/** The tags used for `gameId` come first. */
export function suggestTags(plays: readonly Play[], gameId: string): string[] {
	const gamePlays = plays.filter((play) => play.gameId === gameId);
	const usedTags = [...gamePlays, ...plays].flatMap(({ tags }) => tags);
	return listDistinct([...usedTags, ...DEFAULT_TAGS]);
}

export function suggestRoles(
	gamePlays: readonly Play[],
	readyRoles: readonly string[] = [],
): string[] {
	const usedRoles = gamePlays.flatMap(({ participants }) =>
		participants.flatMap(({ role }) => role ?? []),
	);
	return listDistinct([...usedRoles, ...readyRoles]);
}

export function findLastRole(
	gamePlays: readonly Play[],
	player: Player,
): string | undefined {
	for (const { participants } of gamePlays) {
		const role = participants.find(
			(other) => other.role && isSamePlayer(other, player),
		)?.role;
		if (role) return role;
	}
	return undefined;
}
