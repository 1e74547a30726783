import { z } from "zod";
import {
	defineCollection,
	type RecordOf,
} from "../collections/define-collection";
import { id, shortText } from "../field-schemas";
import { party } from "../people/party-schema";

export const campaigns = defineCollection({
	name: "campaigns",
	recordName: "Campaign",
	path: "/campaigns",
	scope: "profile",
	key: "id",
	createSchema: () =>
		party.extend({
			name: shortText("A campaign's name"),
			gameId: id,
			isFinished: z.boolean(),
		}),
	defaults: { profileIds: [], guestIds: [], isFinished: false },
	references: { gameId: "games", profileIds: "people", guestIds: "guests" },
	describeRecord: ({ name }) => `the campaign ${name}`,
});

export type Campaign = RecordOf<typeof campaigns>;
