import { z } from "zod";
import { account } from "../account/schemas";
import { game } from "../games/schemas";
import { play } from "../plays/schemas";
import { person } from "../profile/schemas";
import { personalGameData, shelfEntry } from "../shelf/schemas";
import { PART_NAMES } from "./part-names";

/** The "month" of the plays that have no date. */
export const UNDATED = "undated";

export const month = z
	.string()
	.regex(
		/^(undated|[1-9]\d{3}-(0[1-9]|1[0-2]))$/,
		'A month looks like 2027-04, or is "undated"',
	);

export const partName = z.enum(PART_NAMES);
export type PartName = z.infer<typeof partName>;

/** Opaque. It differs whenever the content does. */
const digest = z.string();

export const manifest = z.object({
	parts: z.record(partName, digest),
	/** The months that have plays, newest first and undated last. */
	months: z.array(z.object({ month, digest, count: z.int() })),
});
export type Manifest = z.infer<typeof manifest>;

export const parts = z.object({
	account: z.object({ digest, data: account }),
	shelf: z.object({
		digest,
		data: z.object({
			items: z.array(shelfEntry),
			keptAside: z.array(shelfEntry),
			/** As they were when removed, so that Undo shows at once. */
			removed: z.array(shelfEntry),
		}),
	}),
	personal: z.object({ digest, data: z.array(personalGameData) }),
	games: z.object({ digest, data: z.array(game) }),
	people: z.object({ digest, data: z.array(person) }),
});
export type Parts = z.infer<typeof parts>;

export const monthOfPlays = z.object({
	month,
	digest,
	/** Newest first. */
	plays: z.array(play),
});
export type MonthOfPlays = z.infer<typeof monthOfPlays>;
