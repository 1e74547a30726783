import { setTimeout as sleep } from "node:timers/promises";
import { Op } from "sequelize";
import { DAY_MS } from "@lidlift/core/days";
import { searchTerms } from "@lidlift/core/search/search-terms";
import type { Context } from "../../../context";
import { enqueue } from "../../../jobs/define-job";
import type { CatalogEntry } from "../../catalog/catalog-entry";
import type { SearchResult } from "../../catalog/search/search-games";
import { askBgg, isConnectedToBgg, type Asker } from "../client/ask-bgg";
import { IDS_PER_CALL, lookUpGames } from "../look-up-games";
import { saveMentionedGames } from "../save-mentioned-games";
import { BOARD_GAME_TYPES } from "../xml/read-things";
import {
	GROWTH_MAX_ATTEMPTS,
	GROWTH_QUEUE,
	type GrowthJob,
} from "./growth-job";

const MAX_HITS = 100;
const ENOUGH_HITS = 5;
const DEBOUNCE_MS = 700;
/** After this long, the user has stopped waiting for a search's outcome. */
const MAX_WAIT_MS = 120_000;
const RESULT_TTL_MS = 7 * DAY_MS;

/** BoardGameGeek lists hits by the alphabet, and there can be thousands. */
function selectLikeliestHits(
	hits: CatalogEntry[],
	text: string,
): CatalogEntry[] {
	const typed = searchTerms(text).key;
	return hits
		.map((hit) => ({ hit, key: searchTerms(hit.name).key }))
		.sort(
			(a, b) =>
				Number(b.key.startsWith(typed)) - Number(a.key.startsWith(typed)) ||
				Number(a.hit.isExpansion) - Number(b.hit.isExpansion) ||
				a.key.length - b.key.length,
		)
		.slice(0, MAX_HITS)
		.map(({ hit }) => hit);
}

/** Saves the hits, so that they can be found at once, and then the facts of the likeliest. */
async function searchBgg(asker: Asker, text: string): Promise<void> {
	const found = await askBgg(asker, "search", {
		query: text,
		type: BOARD_GAME_TYPES.join(),
	});
	const hits = selectLikeliestHits(found, text);
	await saveMentionedGames(asker, hits);
	const hitIds = hits.flatMap((hit) => hit.externalId ?? []);
	const lookups = await asker.context.db.models.BggLookup.findAll({
		where: { externalId: hitIds, lookedUpAt: { [Op.ne]: null } },
	});
	const newIds = hitIds.filter(
		(id) => !lookups.some((lookup) => lookup.externalId === id),
	);
	await lookUpGames(asker, newIds.slice(0, IDS_PER_CALL));
}

/** Runs the oldest waiting search. `sweepJob` deletes its outcome once that expires. */
export const searchJob: GrowthJob = {
	name: "bgg-search",
	queue: GROWTH_QUEUE,
	async run(context, _data, { signal }) {
		const { BggSearch, BggWaitingSearch } = context.db.models;
		const search = await BggWaitingSearch.findOne({ order: ["askedAt"] });
		if (!search) return;
		await enqueue(context, searchJob, {});
		const { profileId, text, words, askedAt } = search;
		const waitedMs = Date.now() - askedAt.getTime();
		// The next run sees whether the user has continued typing.
		if (waitedMs < DEBOUNCE_MS)
			return sleep(DEBOUNCE_MS - waitedMs, undefined, { signal });

		try {
			if (waitedMs > MAX_WAIT_MS || (await BggSearch.findByPk(words))) return;
			await searchBgg(
				{ context, signal, maxAttempts: GROWTH_MAX_ATTEMPTS },
				text,
			);
			const expiresAt = new Date(Date.now() + RESULT_TTL_MS);
			await BggSearch.upsert({ words, failed: false, expiresAt });
		} catch (error) {
			signal.throwIfAborted();
			const expiresAt = new Date(Date.now() + MAX_WAIT_MS);
			await BggSearch.upsert({ words, failed: true, expiresAt });
			throw error;
		} finally {
			await BggWaitingSearch.destroy({ where: { profileId, words } });
		}
	},
};

/** Forwards a search with few hits to BoardGameGeek, in the background. It replaces the profile's earlier waiting search. */
export async function requestBggSearch(
	context: Context,
	profileId: string,
	text: string,
	{ games, corrected }: SearchResult,
): Promise<{ moreComing: boolean; bggFailed?: true }> {
	const terms = searchTerms(text);
	// In bytes, because two Chinese characters are a whole name and two Latin letters are not.
	const isSpecific = Buffer.byteLength(terms.key) >= 3;
	const hasEnough = games.length >= ENOUGH_HITS && !corrected;
	if (!isConnectedToBgg(context) || !isSpecific || hasEnough)
		return { moreComing: false };

	const { BggSearch, BggWaitingSearch } = context.db.models;
	const words = terms.words.join(" ");
	const outcome = await BggSearch.findByPk(words);
	if (outcome?.failed) {
		// A failure is reported once, so that repeating the search retries it.
		await outcome.destroy();
		return { moreComing: false, bggFailed: true };
	}
	if (outcome) return { moreComing: false };

	if (!(await BggWaitingSearch.count({ where: { profileId, words } })))
		await BggWaitingSearch.upsert({
			profileId,
			text: text.trim(),
			words,
			askedAt: new Date(),
		});
	await enqueue(context, searchJob, {});
	return { moreComing: true };
}
