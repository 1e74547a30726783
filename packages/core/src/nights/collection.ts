import { z } from "zod";
import {
	defineCollection,
	type RecordOf,
} from "../collections/define-collection";
import { freeText, id, shortText, wholeNumber } from "../field-schemas";
import { party } from "../people/party-schema";

export const MAX_SHORTLIST_LENGTH = 30;
const MAX_DURATION_MINUTES = 24 * 60;

function isTimeZone(timeZone: string): boolean {
	try {
		new Intl.DateTimeFormat("en", { timeZone });
		return true;
	} catch {
		return false;
	}
}

/** What a host plans. `profileIds` are the invited friends, and `guestIds` the guests who are expected. */
export const gameNights = defineCollection({
	name: "gameNights",
	recordName: "GameNight",
	path: "/game-nights",
	scope: "profile",
	key: "id",
	createSchema: () =>
		party.extend({
			title: shortText("The title"),
			startsAt: z.iso
				.datetime({
					offset: true,
					abort: true,
					error: "That time is not valid",
				})
				.overwrite((time) => new Date(time).toISOString())
				.refine(
					(time) => time >= "1900" && time < "2200",
					"Choose a date between 1900 and 2199",
				),
			/** The host's IANA time zone, for mail and chat previews, which can't know the reader's. */
			timeZone: freeText("The time zone", 100).refine(
				isTimeZone,
				"That time zone does not exist",
			),
			durationMin: wholeNumber("The duration", 15, MAX_DURATION_MINUTES),
			place: shortText("The place").nullable(),
			gameIds: z
				.array(id)
				.max(
					MAX_SHORTLIST_LENGTH,
					`A shortlist has at most ${MAX_SHORTLIST_LENGTH} games`,
				),
			isCancelled: z.boolean(),
		}),
	createResponseShape: () => ({
		token: z.string().optional(),
		url: z.string().optional(),
	}),
	defaults: {
		profileIds: [],
		guestIds: [],
		gameIds: [],
		timeZone: "UTC",
		durationMin: 180,
		place: null,
		isCancelled: false,
	},
	references: { gameIds: "games", profileIds: "people", guestIds: "guests" },
	describeRecord: ({ title }) => `the game night ${title}`,
});

export type NightPlan = RecordOf<typeof gameNights>;
