import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";

const UPDATE_DETAILS = `ON CONFLICT (id) DO UPDATE SET
	duration_min = excluded.duration_min, place = excluded.place, notes = excluded.notes, rule = excluded.rule,
	nobody_won = excluded.nobody_won, categories = excluded.categories, expansion_ids = excluded.expansion_ids,
	revision = plays.revision + 1`;

const UPDATE_SCORES = `ON CONFLICT (play_id, id) DO UPDATE SET
	team = excluded.team, is_winner = excluded.is_winner,
	category_scores = excluded.category_scores, total = excluded.total`;

async function insertPlayRows(
	db: Database,
	plays: Play[],
	conflictClause = "",
): Promise<void> {
	await db.query(
		`INSERT INTO plays
			(id, created_by, game_id, played_on, logged_at, duration_min, place, notes, rule, unfinished, nobody_won,
			categories, expansion_ids, round_of)
		SELECT * FROM json_to_recordset($plays) AS given (
			id uuid, "createdBy" uuid, "gameId" uuid, "playedOn" date, "loggedAt" timestamptz, "durationMin" integer,
			place text, notes text, rule text, unfinished boolean, "nobodyWon" boolean,
			categories text[], "expansionIds" uuid[], "roundOf" uuid
		) ${conflictClause}`,
		{ plays: JSON.stringify(plays.map(({ participants, ...play }) => play)) },
	);
}

async function insertParticipantRows(
	db: Database,
	plays: Play[],
	conflictClause = "",
): Promise<void> {
	const seats = plays.flatMap(({ id, participants }) =>
		participants.map((seat, position) => ({ playId: id, position, ...seat })),
	);
	await db.query(
		`INSERT INTO play_participants
			(play_id, id, position, profile_id, guest_name, is_anonymous, team, is_winner, category_scores, total)
		SELECT * FROM json_to_recordset($seats) AS given (
			"playId" uuid, id uuid, position integer, "profileId" uuid, "guestName" text, "isAnonymous" boolean,
			team text, "isWinner" boolean, "categoryScores" jsonb, total double precision
		) ${conflictClause}`,
		{ seats: JSON.stringify(seats) },
	);
}

/** For plays that tag nobody. It has no conflict clause, which would cost an index lookup for each row. */
export async function insertPlays(db: Database, plays: Play[]): Promise<void> {
	if (plays.length === 0) return;
	await insertPlayRows(db, plays);
	await insertParticipantRows(db, plays);
}

/** Writes the details and scores of existing plays, and adds their new seats. It never changes who sits in a seat, and stamps nothing. */
export async function updatePlays(db: Database, plays: Play[]): Promise<void> {
	if (plays.length === 0) return;
	await insertPlayRows(db, plays, UPDATE_DETAILS);
	await insertParticipantRows(db, plays, UPDATE_SCORES);
}
