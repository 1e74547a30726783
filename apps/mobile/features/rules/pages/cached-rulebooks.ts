import { useQuery } from "@tanstack/react-query";
import type { z } from "zod";
import { rulebook } from "@lidlift/core/rules/schemas";
import {
	deleteCachedRulebook,
	listCacheEntries,
} from "@/lib/files/rulebook-cache";
import { queryClient } from "@/lib/query-client";

const cachedRecord = rulebook.pick({
	id: true,
	gameId: true,
	game: true,
	name: true,
	pages: true,
});

export type RulebookSummary = z.infer<typeof cachedRecord>;
type CachedRulebook = RulebookSummary & { cachedPages: number[] };

const QUERY_KEY = ["cached-rulebooks"];

async function listCachedRulebooks(): Promise<CachedRulebook[]> {
	return (await listCacheEntries()).flatMap(({ recordJson, cachedPages }) => {
		const { data } = cachedRecord.safeParse(JSON.parse(recordJson));
		return data ? { ...data, cachedPages } : [];
	});
}

export function refreshCachedRulebooks(): void {
	void queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** The rulebooks that have pages on this device. */
export function useCachedRulebooks(): CachedRulebook[] {
	return (
		useQuery({ queryKey: QUERY_KEY, queryFn: listCachedRulebooks }).data ?? []
	);
}

export async function evictRulebooks(
	shouldEvict: (cached: RulebookSummary) => boolean,
): Promise<void> {
	for (const { id } of (await listCachedRulebooks()).filter(shouldEvict)) {
		await deleteCachedRulebook(id);
		queryClient.removeQueries({ queryKey: ["rulebook-page-image", id] });
		refreshCachedRulebooks();
	}
}
