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
			fortrade: flag,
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
	customData: listOf(z.unknown()),
});
export type BgCatalogBackup = z.infer<typeof bgCatalogBackup>;
