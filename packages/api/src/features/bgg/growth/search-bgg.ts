import { Op } from "sequelize";
import { searchTerms } from "../../../../../core/src/search/search-terms";
import type { CatalogEntry } from "../../catalog/catalog-entry";
import { askBgg, type Asker } from "../client/ask-bgg";
import { IDS_PER_CALL, lookUpGames } from "../look-up-games";
import { saveMentionedGames } from "../save-mentioned-games";
import { BOARD_GAME_TYPES } from "../xml/read-things";

const MAX_HITS = 100;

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
		.slice(0, MAX_HITS)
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
	const hitIds = hits.flatMap((hit) => hit.externalId ?? []);
	const lookups = await asker.context.db.models.BggLookup.findAll({
		where: { externalId: hitIds, lookedUpAt: { [Op.ne]: null } },
	});
	const newIds = hitIds.filter(
		(id) => !lookups.some((lookup) => lookup.externalId === id),
	);
	await lookUpGames(asker, newIds.slice(0, IDS_PER_CALL));
}
