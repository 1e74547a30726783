import { Refusal } from "@lidlift/core/refusal";
import type { Game } from "@lidlift/core/shapes/game";
import type { Profile } from "@lidlift/core/shapes/profile";
import type { Context } from "../../context";
import { threadPool } from "../../threads/thread-pool";
import { rateLimit } from "../limits/rate-limit";
import { requireMember } from "../membership/is-member";
import { guessTitles } from "./guess-titles";
import { matchTitles } from "./match-titles";
import type * as reading from "./read-box";

const PATIENCE_MS = 60_000;

const inThread = threadPool<typeof reading>(
	new URL("./read-box.ts", import.meta.url),
	// Long enough to fetch the next box without paying for the reader's start again.
	{ maxThreads: 1, idleTimeout: 120_000 },
);

const scans = rateLimit({
	name: "box-scans",
	times: 300,
	perMinutes: 60,
	excess: "Too many box scans",
});

/** The photo is read and then forgotten. */
export async function scanBox(
	context: Context,
	viewer: Profile,
	path: string,
): Promise<{ candidates: Game[]; title: string }> {
	await requireMember(context.db, viewer, "Box scanning is");
	await scans.spend(context, viewer.id);
	const patience = AbortSignal.timeout(PATIENCE_MS);
	const readings = await inThread(context, "readBox", path, patience).catch(
		(error: unknown) => {
			if (!patience.aborted) throw error;
			throw new Refusal(429, "busy", "The scanner is busy. Try again shortly.");
		},
	);
	const guesses = guessTitles(readings);
	return {
		candidates: await matchTitles(context.db, viewer.id, guesses),
		title: guesses[0]?.text ?? "",
	};
}
