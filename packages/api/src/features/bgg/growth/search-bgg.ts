import type { CatalogEntry } from "../../catalog/catalog-entry";
import { searchTerms } from "../../catalog/search/search-terms";
import { askBgg, type Asker } from "../client/ask-bgg";
import { IDS_PER_CALL, lookUpGames } from "../look-up-games";
import { saveMentionedGames } from "../save-mentioned-games";
import { BOARD_GAME_TYPES } from "../xml/read-things";

const MOST_HITS = 100;

/** BoardGameGeek lists hits by the alphabet, and there can be thousands. */
function likeliestHits(hits: CatalogEntry[], text: string): CatalogEntry[] {
	const typed = searchTerms(text).key;
	return hits
		.map((hit) => ({ hit, key: searchTerms(hit.name).key }))
		.sort(
			(a, b) =>
				Number(b.key.startsWith(typed)) - Number(a.key.startsWith(typed)) ||
				Number(a.hit.isExpansion) - Number(b.hit.isExpansion) ||
				a.key.length - b.key.length,
		)
		.slice(0, MOST_HITS)
		.map(({ hit }) => hit);
}

/** Saves the hits, so that they can be found at once, and then the facts of the likeliest. */
export async function searchBgg(asker: Asker, text: string): Promise<void> {
	const found = await askBgg(asker, "search", {
		query: text,
		type: BOARD_GAME_TYPES.join(),
	});
	const hits = likeliestHits(found, text);
	await saveMentionedGames(asker, hits);
	const unseen = await asker.context.db.query<{ id: number }>(
		`SELECT id FROM unnest($ids::integer[]) WITH ORDINALITY AS hit (id, position)
		WHERE NOT EXISTS (SELECT FROM bgg_lookups WHERE external_id = id AND looked_up_at IS NOT NULL)
		ORDER BY position LIMIT ${IDS_PER_CALL}`,
		{ ids: hits.map((hit) => hit.externalId) },
	);
	await lookUpGames(
		asker,
		unseen.map((hit) => hit.id),
	);
}
