import { literal } from "sequelize";
import type { Stamps } from "@lidlift/core/edits/field-timestamps";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import type { PlayRow } from "@lidlift/db/models/play";
import { isoTime, jsonRows } from "../../sql/json";

/** The `sort_day` of an undated play. */
export const NO_DAY = "0001-01-01";

export const NEWEST_FIRST =
	"ORDER BY p.sort_day DESC, p.logged_at DESC, p.id DESC";

const SEATS = `
	SELECT id, profile_id AS "profileId", guest_name AS "guestName", is_anonymous AS "isAnonymous",
		team, is_winner AS "isWinner", category_scores AS "categoryScores", total
	FROM play_participants WHERE play_id = p.id ORDER BY position`;

/** Selects a Play from `p`, a row of `visiblePlays`. */
export const PLAY_COLUMNS = `
	p.id, p.created_by AS "createdBy", p.game_id AS "gameId", p.played_on AS "playedOn",
	${isoTime("p.logged_at")} AS "loggedAt", p.duration_min AS "durationMin", p.place,
	p.rule, p.unfinished, p.nobody_won AS "nobodyWon", p.categories,
	p.expansion_ids AS "expansionIds", p.round_of AS "roundOf",
	CASE WHEN NOT p.hides_notes THEN p.notes END AS notes,
	CASE WHEN NOT p.hides_notes AND p.photo_id IS NOT NULL
		THEN '/api/plays/' || p.id || '/photo?v=' || p.photo_id END AS "photoUrl",
	${jsonRows(SEATS)} AS participants`;

export interface StoredPlay {
	/** As its logger sees it. */
	play: Play;
	stamps: Stamps;
}

/** Anyone's play, deleted or not, held until the transaction ends. */
export async function lockPlay(
	db: Database,
	id: string,
): Promise<StoredPlay | undefined> {
	// Locked first and read after: a statement that waits for a lock would still see the seats as they were.
	const row = await db.models.Play.findByPk(id, {
		attributes: ["stamps"],
		transaction: db.transaction,
		lock: true,
	});
	if (!row) return undefined;
	const [play] = await db.query<Play>(
		`SELECT ${PLAY_COLUMNS} FROM (SELECT *, false AS hides_notes FROM plays WHERE id = $id) p`,
		{ id },
	);
	return play && { play, stamps: row.stamps };
}

/** Every change to a play or its seats ends here, so that devices notice it. */
export async function revisePlay(
	db: Database,
	id: string,
	columns: Partial<PlayRow>,
): Promise<void> {
	await db.models.Play.update(
		{ ...columns, revision: literal("revision + 1") },
		{ where: { id }, transaction: db.transaction },
	);
}

/** Makes the stored seats those of the play. */
export async function saveSeats(db: Database, play: Play): Promise<void> {
	const seats = play.participants.map((seat, position) => ({
		...seat,
		position,
	}));
	await db.query(
		`WITH saved AS (
			INSERT INTO play_participants AS seat
				(play_id, tagged_by, id, position, profile_id, guest_name, is_anonymous, team, is_winner, category_scores, total)
			SELECT $playId::uuid, CASE WHEN "profileId" <> $loggerId THEN $loggerId::uuid END, given.*
			FROM jsonb_to_recordset($seats) AS given (
				id uuid, position integer, "profileId" uuid, "guestName" text, "isAnonymous" boolean,
				team text, "isWinner" boolean, "categoryScores" jsonb, total double precision
			)
			ON CONFLICT (play_id, id) DO UPDATE SET
				position = excluded.position, profile_id = excluded.profile_id, tagged_by = excluded.tagged_by,
				guest_name = excluded.guest_name, is_anonymous = excluded.is_anonymous, team = excluded.team,
				is_winner = excluded.is_winner, category_scores = excluded.category_scores, total = excluded.total,
				hides_notes = seat.hides_notes AND seat.profile_id IS NOT DISTINCT FROM excluded.profile_id
			RETURNING id
		)
		DELETE FROM play_participants WHERE play_id = $playId AND id NOT IN (SELECT id FROM saved)`,
		{ playId: play.id, loggerId: play.createdBy, seats: JSON.stringify(seats) },
	);
}
