import { setTimeout as sleep } from "node:timers/promises";
import type { Context } from "../../../context";
import { enqueue } from "../../../jobs/define-job";
import type { SearchResult } from "../../catalog/search/search-games";
import { searchTerms } from "../../catalog/search/search-terms";
import { isConnectedToBgg } from "../client/ask-bgg";
import { GROWTH_QUEUE, type GrowthJob } from "./growth-job";
import { searchBgg } from "./search-bgg";
import {
	addWaitingSearch,
	nextWaitingSearch,
	rememberSearch,
} from "./waiting-searches";

const ENOUGH_HITS = 5;
const TYPING_PAUSE_MS = 700;

export const searchJob: GrowthJob = {
	name: "bgg-search",
	queue: GROWTH_QUEUE,
	async run(context, _data, { signal }) {
		const search = await nextWaitingSearch(context.db);
		if (!search) return;
		await enqueue(context, searchJob, {});
		if (search.waitedMs < TYPING_PAUSE_MS) {
			// The next run sees whether the person has typed on.
			return sleep(TYPING_PAUSE_MS - search.waitedMs, undefined, { signal });
		}
		try {
			await searchBgg({ context, signal }, search.text);
			await rememberSearch(context.db, search, "7 days");
		} catch (error) {
			signal.throwIfAborted();
			await rememberSearch(context.db, search, "2 minutes");
			throw error;
		}
	},
};

/** Passes a search with few hits on to BoardGameGeek, in the background. Resolves to whether more may come. */
export async function widenSearch(
	context: Context,
	profileId: string,
	text: string,
	{ games, corrected }: SearchResult,
): Promise<boolean> {
	const { words, key } = searchTerms(text);
	// In bytes, because two Chinese characters are a whole name and two Latin letters are not.
	const isSpecific = Buffer.byteLength(key) >= 3;
	const hasEnough = games.length >= ENOUGH_HITS && !corrected;
	if (!isConnectedToBgg(context) || !isSpecific || hasEnough) return false;

	const search = { text: text.trim(), words: words.join(" ") };
	const isWaiting = await addWaitingSearch(context.db, profileId, search);
	if (isWaiting) await enqueue(context, searchJob, {});
	return isWaiting;
}
