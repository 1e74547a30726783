import { setImmediate } from "node:timers/promises";
import { literal } from "sequelize";
import type { FieldTimestamps } from "@lidlift/core/edits/field-timestamps";
import { byId } from "@lidlift/core/index-rows";
import { isOverruled } from "@lidlift/core/plays/derive-result";
import {
	PARTICIPANT_DEFAULTS,
	PLAY_DEFAULTS,
} from "@lidlift/core/plays/fields";
import type { Play } from "@lidlift/core/plays/schemas";
import type { Database } from "@lidlift/db/database";
import { playColumns, type PlayRow } from "@lidlift/db/models/play";
import { participantColumns } from "@lidlift/db/models/play-participant";
import {
	insertRows,
	prepareInsert,
	selectFields,
} from "../../sql/bulk-repository";
import { isoTime, jsonRows } from "../../sql/json";

/** A play as its logger sees it, with the state that devices never receive. */
export type StoredPlay = Play & { deleted: boolean; stamps: FieldTimestamps };

/** The `sort_day` of an undated play. */
export const NO_DAY = "0001-01-01";

export const NEWEST_FIRST =
	"ORDER BY p.sort_day DESC, p.logged_at DESC, p.id DESC";

const PARTICIPANTS = `
	SELECT ${selectFields("participant", ["id", ...Object.keys(participantColumns)])}
	FROM play_participants participant WHERE play_id = p.id ORDER BY position`;

const PLAIN_FIELDS = Object.keys(playColumns).filter(
	(field) => !["gameId", "expansionIds", "loggedAt", "notes"].includes(field),
);

/** `PLAY_COLUMNS` without `gameId` and `expansionIds`. */
export const NON_GAME_COLUMNS = `
	p.id, ${selectFields("p", PLAIN_FIELDS)}, ${isoTime("p.logged_at")} AS "loggedAt",
	CASE WHEN NOT p.hides_notes THEN p.notes END AS notes,
	CASE WHEN NOT p.hides_notes AND p.photo_id IS NOT NULL THEN '/api/plays/' || p.id || '/photo?v=' || p.photo_id END AS "photoUrl",
	${jsonRows(PARTICIPANTS)} AS participants`;

/** Selects a Play from `p`, a row of `visiblePlays`. */
export const PLAY_COLUMNS = `${NON_GAME_COLUMNS}, ${selectFields("p", ["gameId", "expansionIds"])}`;

/** Anyone's plays by id, deleted ones included, locked in id order until the transaction ends. */
export async function lockPlays(
	db: Database,
	ids: string[],
): Promise<Map<string, StoredPlay>> {
	if (ids.length === 0) return new Map();
	// Two statements, because one that waits for a lock would still read the participants as they were.
	const locked = await db.models.Play.findAll({
		attributes: ["id"],
		where: { id: ids },
		order: ["id"],
		transaction: db.transaction,
		lock: true,
		raw: true,
	});
	if (locked.length === 0) return new Map();
	return byId(
		await db.query<StoredPlay>(
			`SELECT ${PLAY_COLUMNS}, p.deleted, p.stamps
			FROM (SELECT *, false AS hides_notes FROM plays WHERE id = ANY ($ids::uuid[])) p`,
			{ ids },
		),
	);
}

/** Call it after every change to participants that `updatePlays` did not write, so that devices fetch the plays again. */
export async function revisePlay(
	db: Database,
	id: string | string[],
	columns: Partial<PlayRow> = {},
): Promise<void> {
	await db.models.Play.update(
		{ ...columns, revision: literal("revision + 1") },
		{ where: { id }, transaction: db.transaction },
	);
}

// The defaults complete a play that an earlier release stored as JSON, for undoing an import.
// The spreads come last: V8 is ten times slower to add fields to an object that starts with one.
function toPlayRow(play: Play): object {
	const { participants, ...fields } = play;
	return { isOverruled: isOverruled(play), ...PLAY_DEFAULTS, ...fields };
}

function toParticipantRows({ id, createdBy, participants }: Play): object[] {
	return participants.map((participant, position) => ({
		playId: id,
		position,
		taggedBy:
			participant.profileId && participant.profileId !== createdBy
				? createdBy
				: null,
		...PARTICIPANT_DEFAULTS,
		guestId: null,
		...participant,
	}));
}

export async function insertPlays(
	db: Database,
	plays: readonly Play[],
): Promise<void> {
	const { Play, PlayParticipant } = db.models;
	// The participants are serialized while PostgreSQL inserts the plays.
	const [, insertParticipants] = await Promise.all([
		insertRows(db, Play, plays.map(toPlayRow)),
		setImmediate().then(() =>
			prepareInsert(PlayParticipant, plays.flatMap(toParticipantRows)),
		),
	]);
	await insertParticipants(db);
}

/** Replaces the stored plays and their participants. */
export async function updatePlays(
	db: Database,
	plays: readonly StoredPlay[],
): Promise<void> {
	if (plays.length === 0) return;
	const participantRows = plays.flatMap(toParticipantRows);
	await insertRows(db, db.models.Play, plays.map(toPlayRow), {
		keyFields: ["id"],
		overrides: { revision: "existing.revision + 1" },
	});
	await insertRows(db, db.models.PlayParticipant, participantRows, {
		keyFields: ["playId", "id"],
		overrides: {
			hidesNotes:
				"existing.hides_notes AND existing.profile_id IS NOT DISTINCT FROM excluded.profile_id",
		},
	});
	await db.query(
		`DELETE FROM play_participants WHERE play_id = ANY ($playIds::uuid[]) AND play_id::text || id <> ALL ($keptKeys::text[])`,
		{
			playIds: plays.map(({ id }) => id),
			keptKeys: plays.flatMap((play) =>
				play.participants.map(({ id }) => play.id + id),
			),
		},
	);
}

/** The profiles that removed themselves from the play. */
export async function listDepartedIds(
	db: Database,
	playId: string,
): Promise<string[]> {
	const departures = await db.models.PlayDeparture.findAll({
		where: { playId },
		transaction: db.transaction,
	});
	return departures.map(({ profileId }) => profileId);
}

export async function addDeparture(
	db: Database,
	playId: string,
	profileId: string,
): Promise<void> {
	await db.models.PlayDeparture.create(
		{ playId, profileId },
		{ transaction: db.transaction },
	);
}
