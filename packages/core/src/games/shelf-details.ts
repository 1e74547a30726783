import { z } from "zod";
import { defineCollection } from "../collections/define-collection";
import { id } from "../field-schemas";
import { checkPlayerRange, UNKNOWN_FACTS } from "./game-records";
import { gameFacts } from "./schemas";

/** Friends' devices load a cover too, so an address on any other host could track them. */
const BGG_IMAGE_URL = /^https:\/\/cf\.geekdo-images\.com\/[!-~]{1,1000}$/;

export function isBggImageUrl(url: string): boolean {
	return BGG_IMAGE_URL.test(url);
}

function createSchema() {
	return gameFacts.required().extend({
		name: gameFacts.shape.name.nullable(),
		coverUrl: z
			.string()
			.refine(
				isBggImageUrl,
				"A cover's address must be on BoardGameGeek's image host",
			)
			.nullable(),
		isExpansion: z.boolean().nullable(),
		/** Makes the game an expansion, unless `isExpansion` is false. The game's own id means that no base game is to be inferred. */
		baseGameId: id.nullable(),
	});
}

/** Written together, because one bound from each source could contradict the other. */
export const PLAYER_RANGE_FIELDS = ["minPlayers", "maxPlayers"] as const;

export type ShelfDetails = z.output<ReturnType<typeof createSchema>>;

/** `target` wins. The player range comes whole from one record, because one bound from each could contradict the other. */
function mergeDetails(
	target: ShelfDetails,
	source: ShelfDetails,
): ShelfDetails {
	const { minPlayers, maxPlayers } =
		(target.minPlayers ?? target.maxPlayers) === null ? source : target;
	const targetValues = Object.entries(target).filter(
		([, value]) => value !== null,
	);
	return {
		...source,
		...Object.fromEntries(targetValues),
		minPlayers,
		maxPlayers,
	};
}

/** A shelf's own name, cover, facts and base game for a game. A null field follows the game. */
export const shelfDetails = defineCollection({
	name: "shelfDetails",
	recordName: "ShelfDetails",
	path: "/shelf-details",
	scope: "shelf",
	key: "gameId",
	createSchema,
	defaults: {
		name: null,
		...UNKNOWN_FACTS,
		isExpansion: null,
		baseGameId: null,
	},
	references: { gameId: "games", baseGameId: "games" },
	describeRecord: (_, gameName) => `the details of ${gameName}`,
	validateRecord: (fields) => checkPlayerRange(fields),
	mergeRecords: mergeDetails,
});
