import {
	keepPreviousData,
	useQuery,
	type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type {
	Quota,
	Rulebook,
	RulesQuestion,
} from "@lidlift/core/rules/schemas";
import { useMembership } from "@/features/membership/use-membership";
import { api } from "@/lib/api";
import { queryClient } from "@/lib/query-client";
import { evictRulebooks } from "./pages/cached-rulebooks";

const PROCESSING_POLL_MS = 700;
const QUOTA_POLL_MS = 60_000;

export function refreshRules(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: ["rules"] });
}

/** Also deletes this device's pages of the rulebooks that were deleted, or have left the household. */
async function fetchRulebooks(gameId?: string): Promise<Rulebook[]> {
	const { rulebooks } = await api.call(rulesRoutes.listRulebooks, {
		query: { gameId },
	});
	evictRulebooks(
		(cached) =>
			(!gameId || cached.gameId === gameId) &&
			rulebooks.every(({ id }) => id !== cached.id),
	).catch(() => undefined);
	return rulebooks;
}

/** Of one game, or of all. A screen that comes back to the front asks again, as housemates upload too. */
export function useRulebooks(gameId?: string): UseQueryResult<Rulebook[]> {
	return useQuery({
		queryKey: ["rules", "rulebooks", gameId],
		queryFn: () => fetchRulebooks(gameId),
		refetchInterval: ({ state }) =>
			state.data?.some(({ status }) => status === "processing")
				? PROCESSING_POLL_MS
				: false,
		subscribed: useIsFocused(),
	});
}

export function useQuestions(gameId?: string): UseQueryResult<RulesQuestion[]> {
	return useQuery({
		queryKey: ["rules", "questions", gameId],
		queryFn: async () =>
			(await api.call(rulesRoutes.listQuestions, { query: { gameId } }))
				.questions,
		subscribed: useIsFocused(),
	});
}

export function useQuota(): UseQueryResult<Quota> {
	return useQuery({
		queryKey: ["rules", "quota", useMembership().active],
		queryFn: () => api.call(rulesRoutes.getQuota, {}),
		placeholderData: keepPreviousData,
		// At zero the app sends no question, so only polling detects the monthly reset on an open screen.
		refetchInterval: ({ state }) =>
			state.data?.remaining === 0 ? QUOTA_POLL_MS : false,
		subscribed: useIsFocused(),
	});
}
