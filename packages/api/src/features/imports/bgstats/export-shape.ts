import { z } from "zod";
import { createListSchema, flag, number, text } from "../lenient-schemas";
import { bgStatsChallenge } from "./read-challenges";

/** Some fields are JSON inside a string. Null when that is missing or damaged. */
function nested<Shape extends z.ZodType>(shape: Shape) {
	const schema = z.compile(shape);
	return z
		.unknown()
		.optional()
		.transform((value): z.output<Shape> | null => {
			try {
				return value
					? schema.parse(typeof value === "string" ? JSON.parse(value) : value)
					: null;
			} catch {
				return null;
			}
		});
}

const tagReferences = createListSchema(z.object({ tagRefId: text }));

const copy = z.object({
	statusOwned: flag,
	statusWishlist: flag,
	statusWantToBuy: flag,
	statusPreordered: flag,
	statusForTrade: flag,
	statusPrevOwned: flag,
	statusWantToPlay: flag,
	statusWantInTrade: flag,
	/** The wishlist priority. */
	wishlistStatus: number,
	versionName: text,
	gameName: text,
	year: number,
	urlThumb: text,
	metaData: nested(
		z.object({
			Rating: number,
			AcquisitionDate: text,
			PublicComment: text,
			PrivateComment: text,
			PricePaid: text,
			PricePaidCurrency: text,
			AcquiredFrom: text,
			InventoryLocation: text,
			Barcode: text,
		}),
	),
});
export type BgStatsCopy = z.infer<typeof copy>;

const game = z.object({
	id: text,
	name: text,
	bggName: text,
	bggId: number,
	bggYear: number,
	minPlayerCount: number,
	maxPlayerCount: number,
	minPlayTime: number,
	maxPlayTime: number,
	minAge: number,
	designers: text,
	urlThumb: text,
	urlImage: text,
	isBaseGame: flag,
	isExpansion: flag,
	cooperative: flag,
	highestWins: flag.prefault(true),
	noPoints: flag,
	/** Out of 100. */
	rating: number,
	previouslyPlayedAmount: number,
	tags: tagReferences,
	copies: createListSchema(copy),
});
export type BgStatsGame = z.infer<typeof game>;

const sheetGroup = z.object({
	label: text,
	templateId: text,
	rows: createListSchema(
		z.object({
			label: text,
			type: text,
			repetition: number,
			negative: flag,
			scores: z.record(z.string(), text).catch({}),
		}),
	),
});

const play = z.object({
	uuid: text,
	/** The play's id on BoardGameGeek. */
	bggId: number,
	gameRefId: text,
	locationRefId: text,
	playDate: text,
	durationMin: number,
	usesTeams: flag,
	ignored: flag,
	scoringSetting: number,
	board: text,
	rounds: number,
	tags: tagReferences,
	comments: text,
	rating: number,
	playImages: text,
	scoresheet: nested(
		z.object({
			groups: createListSchema(sheetGroup),
			rounds: createListSchema(sheetGroup),
		}),
	),
	expansionPlays: createListSchema(z.object({ gameRefId: text })),
	playerScores: createListSchema(
		z.object({
			playerRefId: text,
			anonymousName: text,
			// The app's keypad allows a double minus, as in "5--3".
			score: text.transform((sum) => sum.replaceAll("--", "+")),
			startPlayer: flag,
			newPlayer: flag,
			winner: flag,
			rank: number,
			seatOrder: number,
			startPosition: text,
			team: text,
			role: text,
			teamRole: text,
			metaData: nested(z.object({ scoreUuid: text })),
		}),
	),
});
/** Compiled, because a backup has tens of thousands. */
export const bgStatsPlay = z.compile(play);
export type BgStatsPlay = z.infer<typeof bgStatsPlay>;

export const bgStatsExport = z.object({
	/** Only a shared .bgsplay file has it. */
	about: text,
	games: z.array(game),
	/** Parsed one at a time with `bgStatsPlay`, so that no second copy of them all is in memory. */
	plays: z.array(z.unknown()),
	players: createListSchema(
		z.object({
			id: text,
			uuid: text,
			name: text,
			isAnonymous: flag,
			bggUsername: text,
			tags: tagReferences,
			metaData: nested(z.object({ isNpc: flag })),
		}),
	),
	locations: createListSchema(
		z.object({ id: text, name: text, tags: tagReferences }),
	),
	challenges: createListSchema(bgStatsChallenge),
	tags: createListSchema(
		z.object({ id: text, uuid: text, name: text, isInternal: flag }),
	),
	/** Saved filters. A group of people is a tag on players. */
	groups: createListSchema(z.object({ isDefault: flag })),
	userInfo: nested(z.object({ meRefId: text })),
});
export type BgStatsExport = z.infer<typeof bgStatsExport>;
