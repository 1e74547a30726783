import { z } from "zod";
import { id } from "../field-schemas";
import { limits } from "../limits";

const memberIds = z
	.array(id)
	.max(
		limits.playersPerPlay,
		`Choose at most ${limits.playersPerPlay} players`,
	);

/** The members of a saved group or a campaign. */
export const party = z.object({ profileIds: memberIds, guestIds: memberIds });
export type Party = z.infer<typeof party>;
