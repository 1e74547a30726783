import { parseDesigners } from "@lidlift/core/games/fact-lists";
import type { CatalogEntry } from "../../catalog/catalog-entry";
import { cleanEntry } from "../../catalog/clean-entry";
import {
	attribute,
	child,
	children,
	numberIn,
	textOf,
	type XmlElement,
} from "./xml-element";

export const EXPANSION = "boardgameexpansion";
export const BOARD_GAME_TYPES = ["boardgame", EXPANSION];

export interface Thing {
	entry: CatalogEntry;
	/** Its base games and expansions, by id and name alone. */
	relatives: CatalogEntry[];
}

/** The thumbnail, as `image` is the upload itself and can be many megabytes. */
export function coverOf(item: XmlElement): string {
	const address =
		textOf(child(item, "thumbnail")) || textOf(child(item, "image"));
	return address.replace(/^\/\//, "https://");
}

function readDesigners(item: XmlElement): string[] | null {
	const links = children(item, "link").filter(
		(link) => attribute(link, "type") === "boardgamedesigner",
	);
	return parseDesigners(links.map((link) => attribute(link)).join("\n"));
}

/** A count is recommended if most voters approve of it. It is best if "Best" is its leading answer or, where no count has that, if it has the most such votes. */
function readPlayerPoll(
	item: XmlElement,
): Pick<CatalogEntry, "bestPlayerCounts" | "recommendedPlayerCounts"> {
	const poll = children(item, "poll").find(
		(element) => attribute(element, "name") === "suggested_numplayers",
	);
	const recommended = children(poll, "results").flatMap((results) => {
		const countVotes = (answer: string) =>
			numberIn(
				children(results, "result").find(
					(result) => attribute(result) === answer,
				),
				"numvotes",
			) ?? 0;
		// The last row, such as "6+", is no count.
		const count = numberIn(results, "numplayers");
		const bestVotes = countVotes("Best");
		const forVotes = countVotes("Recommended");
		const againstVotes = countVotes("Not Recommended");
		if (!count || bestVotes + forVotes <= againstVotes) return [];
		return {
			count,
			bestVotes,
			isBest: bestVotes >= Math.max(forVotes, againstVotes),
		};
	});
	const leading = recommended.filter(({ isBest }) => isBest);
	const maxBestVotes = Math.max(
		1,
		...recommended.map(({ bestVotes }) => bestVotes),
	);
	const best =
		leading.length > 0
			? leading
			: recommended.filter(({ bestVotes }) => bestVotes === maxBestVotes);
	return {
		bestPlayerCounts: best.map(({ count }) => count),
		recommendedPlayerCounts: recommended.map(({ count }) => count),
	};
}

function readThing(item: XmlElement): Thing[] {
	const externalId = numberIn(item, "id") ?? 0;
	const names = children(item, "name");
	const primary =
		names.find((name) => attribute(name, "type") === "primary") ?? names[0];
	const ratings = child(item, "statistics", "ratings");
	const relatives = children(item, "link")
		.filter((link) => attribute(link, "type") === EXPANSION)
		.flatMap(
			(link) =>
				cleanEntry({
					externalId: numberIn(link, "id") ?? 0,
					name: attribute(link),
					...(attribute(link, "inbound") !== "true" && {
						isExpansion: true,
						baseExternalIds: [externalId],
					}),
				}) ?? [],
		);
	const entry = cleanEntry({
		externalId,
		name: attribute(primary),
		alternateNames: names
			.filter((name) => name !== primary)
			.map((name) => attribute(name)),
		year: numberIn(child(item, "yearpublished")),
		minPlayers: numberIn(child(item, "minplayers")),
		maxPlayers: numberIn(child(item, "maxplayers")),
		playMinutes:
			numberIn(child(item, "playingtime")) ??
			numberIn(child(item, "minplaytime")),
		difficulty: numberIn(child(ratings, "averageweight")),
		designers: readDesigners(item),
		minAge: numberIn(child(item, "minage")),
		...readPlayerPoll(item),
		popularity: numberIn(child(ratings, "usersrated")),
		coverUrl: coverOf(item),
		isExpansion: attribute(item, "type") === EXPANSION,
		baseExternalIds: relatives.flatMap((game) =>
			game.isExpansion ? [] : (game.externalId ?? []),
		),
	});
	return entry ? [{ entry, relatives }] : [];
}

export function readThings(root: XmlElement): Thing[] {
	return children(root, "item")
		.filter((item) => BOARD_GAME_TYPES.includes(attribute(item, "type")))
		.flatMap(readThing);
}

/** An expansion is listed twice, once as a game. */
export function readSearchHits(root: XmlElement): CatalogEntry[] {
	const hits = new Map<number | null, CatalogEntry>();
	for (const { entry } of readThings(root)) {
		if (!hits.get(entry.externalId)?.isExpansion)
			hits.set(entry.externalId, entry);
	}
	return [...hits.values()];
}
