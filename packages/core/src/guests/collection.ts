import { z } from "zod";
import {
	defineCollection,
	type RecordOf,
} from "../collections/define-collection";
import { MAX_MERGED_IDS } from "../collections/records";
import { id, shortText } from "../field-schemas";
import { foldName } from "../names";
import { PLAYER_COLORS } from "./player-colors";

export const guests = defineCollection({
	name: "guests",
	recordName: "Guest",
	path: "/guests",
	scope: "profile",
	key: "id",
	createSchema: () =>
		z.object({
			name: shortText("A guest's name"),
			/** An automated opponent. Statistics about people exclude it. */
			isBot: z.boolean(),
			/** Null leaves the choice to `PlayerStyleIndex`. */
			color: z.enum(PLAYER_COLORS).nullable(),
			/** The ids of the guests that were merged into this one. Drafts and queued edits may still use them. */
			mergedIds: z.array(id).max(MAX_MERGED_IDS),
		}),
	defaults: { isBot: false, color: null, mergedIds: [] },
	// Queued edits resolve `mergedIds`, and a tagged friend's statistics read `isBot` for the plays that still have the guest.
	retainedFields: ["isBot", "mergedIds"],
	describeRecord: ({ name }) => `the guest ${name}`,
	getNaturalKey: ({ name }) => foldName(name),
});

export type GuestRecord = RecordOf<typeof guests>;
