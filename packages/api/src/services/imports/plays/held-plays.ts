import type { Stamps } from "@lidlift/core/records/ledger";
import type { Play } from "@lidlift/core/shapes/play";
import type { Database } from "@lidlift/db/database";
import { PLAY_COLUMNS } from "../../plays/visible-plays";

export type HeldPlay = Play & { deleted: boolean; stamps: Stamps };

/** Plays as their logger sees them, deleted ones too, by id and held until the transaction ends. */
export async function lockPlays(
	db: Database,
	ids: string[],
): Promise<Map<string, HeldPlay>> {
	if (ids.length === 0) return new Map();
	// Locked first and read after: a statement that waits for a lock would still see the seats as they were.
	await db.query(
		"SELECT FROM plays WHERE id = ANY ($ids::uuid[]) ORDER BY id FOR UPDATE",
		{ ids },
	);
	const plays = await db.query<HeldPlay>(
		`SELECT ${PLAY_COLUMNS}, p.deleted, p.stamps
		FROM (SELECT *, false AS hides_notes FROM plays WHERE id = ANY ($ids::uuid[])) p`,
		{ ids },
	);
	return new Map(plays.map((play) => [play.id, play]));
}

/** Writes new plays, and the details and scores of existing ones. It never changes who sits in a seat, and stamps nothing. */
export async function savePlays(db: Database, plays: Play[]): Promise<void> {
	if (plays.length === 0) return;
	await db.query(
		`INSERT INTO plays
			(id, created_by, game_id, played_on, logged_at, duration_min, place, notes, rule, unfinished, nobody_won,
			categories, expansion_ids, round_of)
		SELECT * FROM json_to_recordset($plays) AS given (
			id uuid, "createdBy" uuid, "gameId" uuid, "playedOn" date, "loggedAt" timestamptz, "durationMin" integer,
			place text, notes text, rule text, unfinished boolean, "nobodyWon" boolean,
			categories text[], "expansionIds" uuid[], "roundOf" uuid
		)
		ON CONFLICT (id) DO UPDATE SET
			duration_min = excluded.duration_min, place = excluded.place, notes = excluded.notes, rule = excluded.rule,
			nobody_won = excluded.nobody_won, categories = excluded.categories, expansion_ids = excluded.expansion_ids,
			revision = plays.revision + 1`,
		{ plays: JSON.stringify(plays.map(({ participants, ...play }) => play)) },
	);
	const seats = plays.flatMap(({ id, participants }) =>
		participants.map((seat, position) => ({ playId: id, position, ...seat })),
	);
	await db.query(
		`INSERT INTO play_participants
			(play_id, id, position, profile_id, guest_name, is_anonymous, team, is_winner, category_scores, total)
		SELECT * FROM json_to_recordset($seats) AS given (
			"playId" uuid, id uuid, position integer, "profileId" uuid, "guestName" text, "isAnonymous" boolean,
			team text, "isWinner" boolean, "categoryScores" jsonb, total double precision
		)
		ON CONFLICT (play_id, id) DO UPDATE SET
			team = excluded.team, is_winner = excluded.is_winner,
			category_scores = excluded.category_scores, total = excluded.total`,
		{ seats: JSON.stringify(seats) },
	);
}
