import { z } from "zod";
import { id, instant, shortText } from "../field-schemas";
import { personal } from "../games/personal-data";
import { game } from "../games/schemas";
import { limits } from "../limits";

export const shelfStatus = z.enum(
	["owned", "wishlist"],
	"Choose owned or wishlist",
);
export type ShelfStatus = z.infer<typeof shelfStatus>;

export const tag = shortText("A tag", limits.tagLength);

export const tags = z
	.array(tag)
	.max(
		limits.tagsPerGame,
		`A game can have at most ${limits.tagsPerGame} tags`,
	);

export const shelfEntry = z.object({
	gameId: id,
	status: shelfStatus,
	tags,
	addedAt: instant,
	addedBy: id.nullable(),
});
export type ShelfEntry = z.infer<typeof shelfEntry>;

const personalFields = personal.createSchema();

export const shelfItem = shelfEntry.extend({
	id,
	game,
	...personalFields.shape,
});
export type ShelfItem = z.infer<typeof shelfItem>;
