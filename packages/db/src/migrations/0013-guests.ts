import { foldName } from "@lidlift/core/names";
import type { Database } from "../database";
import { createCollectionTable } from "./create-collection-table";

const SCHEMA = `
${createCollectionTable("guests", {
	scope: "profile",
	key: "id",
	columns: "name text NOT NULL, merged_ids uuid[] NOT NULL DEFAULT '{}'",
})}
-- guest_name stays, because tagged friends read it and cannot read the logger's guests.
ALTER TABLE play_participants ADD guest_id uuid;
ALTER TABLE play_offers ADD guest_id uuid;
ALTER TABLE personal_game_data ADD import_job_id uuid REFERENCES import_jobs ON DELETE SET NULL;
CREATE INDEX ON personal_game_data (import_job_id) WHERE import_job_id IS NOT NULL;`;

// A guest takes the spelling of the logger's latest play. Each play keeps its own.
const CREATE_GUESTS = `
WITH spelling AS (
	SELECT * FROM unnest($names::text[], $nameKeys::text[]) AS given (guest_name, name_key)
), guest AS MATERIALIZED (
	SELECT DISTINCT ON (p.created_by, name_key) p.created_by, name_key, gen_random_uuid() AS id, guest_name AS name
	FROM plays p JOIN play_participants participant ON participant.play_id = p.id JOIN spelling USING (guest_name)
	WHERE NOT participant.is_anonymous
	ORDER BY p.created_by, name_key, p.deleted, p.sort_day DESC, p.logged_at DESC
), inserted AS (
	INSERT INTO guests (profile_id, id, name) SELECT created_by, id, name FROM guest
), offered AS (
	UPDATE play_offers offer SET guest_id = guest.id FROM spelling JOIN guest USING (name_key)
	WHERE offer.logger_id = guest.created_by AND offer.guest_name = spelling.guest_name
)
UPDATE play_participants participant SET guest_id = guest.id
FROM plays p JOIN guest USING (created_by) JOIN spelling USING (name_key)
WHERE p.id = participant.play_id AND participant.guest_name = spelling.guest_name AND NOT participant.is_anonymous`;

/** Creates one guest for each logger and normalized name. Names are normalized here, because SQL cannot do it the same way. */
export async function guests(db: Database): Promise<void> {
	const { sequelize, transaction } = db;
	await sequelize.query(SCHEMA, { transaction });
	const rows = await db.query<{ name: string }>(
		"SELECT guest_name AS name FROM play_participants WHERE guest_name IS NOT NULL UNION SELECT guest_name FROM play_offers",
	);
	const names = rows.map(({ name }) => name);
	await db.query(CREATE_GUESTS, { names, nameKeys: names.map(foldName) });
	await sequelize.query(
		"CREATE INDEX ON play_participants (guest_id) WHERE guest_id IS NOT NULL",
		{ transaction },
	);
}
