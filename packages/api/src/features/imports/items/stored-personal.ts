import type { Stamps } from "@lidlift/core/edits/field-timestamps";
import type { PersonalGameData } from "@lidlift/core/shelf/schemas";
import type { Database } from "@lidlift/db/database";

export type StoredPersonal = PersonalGameData & { stamps: Stamps };

/** By game id, held until the transaction ends. */
export async function lockPersonal(
	db: Database,
	profileId: string,
	gameIds: string[],
): Promise<Map<string, StoredPersonal>> {
	const rows = await db.models.PersonalGameData.findAll({
		where: { profileId, gameId: gameIds },
		transaction: db.transaction,
		lock: true,
		raw: true,
	});
	return new Map(rows.map((row) => [row.gameId, row]));
}

/** It stamps nothing, so an edit that still waits on some device wins over what was imported. */
export async function savePersonal(
	db: Database,
	profileId: string,
	rows: PersonalGameData[],
): Promise<void> {
	await db.query(
		`INSERT INTO personal_game_data (profile_id, game_id, rating, favorite, private_note)
		SELECT $profileId, * FROM json_to_recordset($rows)
			AS given ("gameId" uuid, rating integer, favorite boolean, "privateNote" text)
		ON CONFLICT (profile_id, game_id) DO UPDATE
		SET rating = excluded.rating, favorite = excluded.favorite, private_note = excluded.private_note`,
		{ profileId, rows: JSON.stringify(rows) },
	);
}
