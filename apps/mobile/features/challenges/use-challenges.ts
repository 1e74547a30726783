import type { Challenge } from "@lidlift/core/challenges/collection";
import {
	getChallengePace,
	type ChallengePace,
} from "@lidlift/core/challenges/pace";
import {
	getChallengeProgress,
	type ChallengeProgress,
} from "@lidlift/core/challenges/progress";
import { findMostUsedCurrency } from "@lidlift/core/copies/most-used-currency";
import type { Game } from "@lidlift/core/games/schemas";
import { useLibrary } from "@/lib/library/use-library";
import { useToday } from "@/lib/use-today";

export interface ChallengeProps {
	challenge: Challenge;
}

export function useProgress(
	challenge: Challenge,
): ChallengeProgress & ChallengePace {
	const progress = getChallengeProgress(challenge, useLibrary());
	return { ...progress, ...getChallengePace(challenge, progress, useToday()) };
}

/** The currency of a challenge's `costPerPlay`. */
export function useChallengeCurrency(): string | null {
	return findMostUsedCurrency(useLibrary(({ copies }) => copies).values());
}

/** Returns a function that lists the known games among `gameIds`. */
export function useGameLookup(): (gameIds: Iterable<string>) => Game[] {
	const games = useLibrary((library) => library.games);
	return (gameIds) => [...gameIds].flatMap((id) => games.get(id) ?? []);
}
