import { z } from "zod";
import { flag, listOf, number, text } from "../lenient-schemas";

export const bgCatalogBackup = z.object({
	games: listOf(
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
	players: listOf(
		z.object({ id: text, name: text, me: flag, isAnonymous: flag }),
	),
	locations: listOf(z.object({ id: text, name: text })),
	plays: listOf(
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
	playersPlays: listOf(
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
	images: listOf(z.object({ imageType: text })),
	finalScoring: listOf(z.unknown()),
	campaigns: listOf(z.unknown()),
	lents: listOf(z.unknown()),
	customData: listOf(z.unknown()),
});
export type BgCatalogBackup = z.infer<typeof bgCatalogBackup>;
