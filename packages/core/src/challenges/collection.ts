import { z } from "zod";
import {
	defineCollection,
	type FieldsOf,
	type RecordOf,
} from "../collections/define-collection";
import { MAX_PRICE } from "../copies/collection";
import { day, id, shortText, wholeNumber } from "../field-schemas";
import { invalid } from "../http/api-error";

export const CHALLENGE_KINDS = [
	"games",
	"plays",
	"newGames",
	"alphabet",
	"hIndex",
	"costPerPlay",
] as const;

const MAX_GAME_COUNT = 2000;
const MAX_PLAY_COUNT = 10_000;

const createGameListSchema = () =>
	z
		.array(id)
		.max(
			MAX_GAME_COUNT,
			`A challenge can list at most ${MAX_GAME_COUNT} games`,
		);

export const challenges = defineCollection({
	name: "challenges",
	recordName: "Challenge",
	path: "/challenges",
	scope: "profile",
	key: "id",
	createSchema: () =>
		z.object({
			name: shortText("A challenge's name"),
			kind: z.enum(CHALLENGE_KINDS),
			startsOn: day,
			/** Inclusive. */
			endsOn: day,
			/** For the kinds "games", "newGames" and "hIndex". */
			gameCount: wholeNumber("The target", 1, MAX_GAME_COUNT),
			/** Per game for the kind "games", and in total for "plays". */
			playCount: wholeNumber("The number of plays", 1, MAX_PLAY_COUNT),
			/** For the kind "costPerPlay", in the shelf's most used currency. */
			costPerPlay: z
				.number("The cost per play must be an amount")
				.min(0.01, "That cost per play is too low")
				.max(MAX_PRICE, "That cost per play is too high"),
			/** Empty for a challenge that chooses its games automatically. */
			gameIds: createGameListSchema(),
			/** Never chosen automatically. */
			excludedGameIds: createGameListSchema(),
		}),
	defaults: {
		kind: "games" as const,
		gameCount: 10,
		playCount: 10,
		costPerPlay: 5,
		gameIds: [],
		excludedGameIds: [],
	},
	references: { gameIds: "games", excludedGameIds: "games" },
	describeRecord: ({ name }) => `the challenge ${name}`,
	validateRecord: ({ startsOn, endsOn }) => {
		if (endsOn < startsOn)
			throw invalid("A challenge can't end before it starts");
	},
});

export type Challenge = RecordOf<typeof challenges>;
export type ChallengeFields = FieldsOf<typeof challenges>;
export type ChallengeKind = Challenge["kind"];
