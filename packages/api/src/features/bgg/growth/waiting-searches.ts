import type { Database } from "@lidlift/db/database";

export interface WaitingSearch {
	text: string;
	/** Equal for searches that differ only in case, accents or punctuation. */
	words: string;
}

const ANSWERED = "SELECT words FROM bgg_searches WHERE good_until > now()";

/** Makes it the person's one waiting search. False if BoardGameGeek has answered it lately. */
export async function addWaitingSearch(
	db: Database,
	profileId: string,
	search: WaitingSearch,
): Promise<boolean> {
	const waiting = await db.query(
		`INSERT INTO bgg_waiting_searches AS earlier (profile_id, text, words)
		SELECT $profileId, $text, $words WHERE NOT EXISTS (${ANSWERED} AND words = $words)
		ON CONFLICT (profile_id) DO UPDATE SET text = $text, words = $words,
			asked_at = CASE WHEN earlier.words = $words THEN earlier.asked_at ELSE now() END
		RETURNING words`,
		{ profileId, ...search },
	);
	return waiting.length > 0;
}

/** The search that has waited longest, of those that somebody may still be looking at. */
export async function nextWaitingSearch(
	db: Database,
): Promise<(WaitingSearch & { waitedMs: number }) | undefined> {
	await db.query(
		`DELETE FROM bgg_waiting_searches
		WHERE asked_at < now() - interval '2 minutes' OR words IN (${ANSWERED})`,
	);
	const [next] = await db.query<WaitingSearch & { waitedMs: number }>(
		`SELECT text, words, extract(epoch FROM now() - asked_at)::float8 * 1000 AS "waitedMs"
		FROM bgg_waiting_searches ORDER BY asked_at LIMIT 1`,
	);
	return next;
}

export async function rememberSearch(
	db: Database,
	{ words }: WaitingSearch,
	period: "7 days" | "2 minutes",
): Promise<void> {
	await db.query(
		`INSERT INTO bgg_searches VALUES ($words, now() + $period::interval)
		ON CONFLICT (words) DO UPDATE SET good_until = excluded.good_until`,
		{ words, period },
	);
}
