import { z } from "zod";
import {
	freeText,
	id,
	instant,
	shortText,
	wholeNumber,
} from "../field-schemas";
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

export const personalFields = z.object({
	rating: wholeNumber("The rating", 1, 10).nullable(),
	favorite: z.boolean(),
	privateNote: freeText("A private note", limits.privateNoteLength),
});

export const personalGameData = personalFields.extend({ gameId: id });
export type PersonalGameData = z.infer<typeof personalGameData>;

export const shelfItem = shelfEntry.extend({
	id,
	game,
	...personalFields.shape,
});
export type ShelfItem = z.infer<typeof shelfItem>;
