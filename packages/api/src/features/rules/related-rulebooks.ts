import { sortBy, takeWhile } from "es-toolkit";
import { tiers } from "@lidlift/core/limits";
import type { Profile } from "@lidlift/core/profile/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import type { Database } from "@lidlift/db/database";
import { getTier } from "../membership/get-tier";
import { listRelatedGameIds } from "./repository";
import { listRulebooks } from "./rulebooks";

/** Bounds the memory of one search index. */
const MAX_SEARCHED_PAGES = 700;
/** An expansion often repeats a rule, and the rulebook that was asked should then be the one that is cited. */
const RELATED_WEIGHT = 0.85;
const SOLO_WEIGHT = 0.5;
const SOLO = /\b(solo|automa)\b/i;

/** The other usable rulebooks of the game, of its base games and of the expansions that the viewer owns. */
export async function listRelatedRulebooks(
	db: Database,
	viewer: Profile,
	asked: Rulebook,
): Promise<Rulebook[]> {
	const gameIds = [
		asked.gameId,
		...(await listRelatedGameIds(db, asked.gameId, getShelfId(viewer))),
	];
	const { rulebookPages } = tiers[await getTier(db, viewer)];
	const related = (await listRulebooks(db, viewer, {})).filter(
		({ id, gameId, status, pages }) =>
			id !== asked.id &&
			gameIds.includes(gameId) &&
			status === "ready" &&
			pages <= rulebookPages,
	);
	let pageCount = asked.pages;
	return takeWhile(
		sortBy(related, [({ gameId }) => gameIds.indexOf(gameId)]),
		({ pages }) => {
			pageCount += pages;
			return pageCount <= MAX_SEARCHED_PAGES;
		},
	);
}

export function weighRelatedRulebooks(
	related: Rulebook[],
	question: string,
): Record<string, number> {
	return Object.fromEntries(
		related.map(({ id, name }) => [
			id,
			SOLO.test(name) && !SOLO.test(question) ? SOLO_WEIGHT : RELATED_WEIGHT,
		]),
	);
}
