import type { Rulebook } from "@lidlift/core/rules/schemas";

/** The newest ready rulebook, or else the newest. `rulebooks` is sorted newest first. */
export function getDefaultRulebook(
	rulebooks: Rulebook[],
): Rulebook | undefined {
	return rulebooks.find(({ status }) => status === "ready") ?? rulebooks[0];
}

export function getDefaultRulebookPerGame(rulebooks: Rulebook[]): Rulebook[] {
	const gameIds = new Set(rulebooks.map(({ gameId }) => gameId));
	return [...gameIds].flatMap(
		(id) =>
			getDefaultRulebook(rulebooks.filter(({ gameId }) => gameId === id)) ?? [],
	);
}
