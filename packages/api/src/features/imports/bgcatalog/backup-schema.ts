import { z } from "zod";
import { createListSchema, flag, number, text } from "../lenient-schemas";

export const bgCatalogBackup = z.object({
	games: createListSchema(
		z.object({
			id: text,
			bggId: number,
			name: text,
			yearPublished: number,
			minPlayers: number,
			maxPlayers: number,
			minPlayTime: number,
			maxPlayTime: number,
			expansion: flag,
			own: flag,
			// Backups spell these keys in either case.
			fortrade: flag,
			forTrade: flag,
			prevowned: flag,
			prevOwned: flag,
			preordered: flag,
			preOrdered: flag,
			wanttobuy: flag,
			wantToBuy: flag,
			wishlistPriority: number,
			myRating: number,
			cooperative: flag,
			minAge: number,
			urlThumb: text,
			wishlist: flag,
			addedDate: text,
			notes: text,
		}),
	),
	players: createListSchema(
		z.object({ id: text, name: text, me: flag, isAnonymous: flag }),
	),
	locations: createListSchema(z.object({ id: text, name: text })),
	plays: createListSchema(
		z.object({
			id: text,
			gameId: text,
			locationId: text,
			playDate: text,
			/** In minutes. */
			length: number,
			notes: text,
			noInStats: flag,
			incomplete: flag,
			quantity: number,
			bggPlayId: number,
			expansionBggIds: text,
			image: text,
		}),
	),
	playersPlays: createListSchema(
		z.object({
			playId: text,
			playerId: text,
			score: text,
			winner: flag,
			team: text,
			startPlayer: flag,
			seatOrder: number,
		}),
	),
	images: createListSchema(z.object({ imageType: text })),
	finalScoring: createListSchema(z.unknown()),
	campaigns: createListSchema(z.unknown()),
	lents: createListSchema(z.unknown()),
	customData: createListSchema(z.unknown()),
});
export type BgCatalogBackup = z.infer<typeof bgCatalogBackup>;
