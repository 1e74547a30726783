import { createCollectionTable } from "./create-collection-table";

const NIGHT_REFERENCE = `host_id uuid NOT NULL, night_id uuid NOT NULL,
	FOREIGN KEY (host_id, night_id) REFERENCES game_nights (profile_id, id) ON DELETE CASCADE`;

export const gameNights = `
${createCollectionTable("game_nights", {
	scope: "profile",
	key: "id",
	columns: `title text NOT NULL, starts_at text NOT NULL, time_zone text NOT NULL, duration_min integer NOT NULL, place text,
	profile_ids uuid[] NOT NULL, guest_ids uuid[] NOT NULL, game_ids uuid[] NOT NULL, is_cancelled boolean NOT NULL`,
})}
CREATE INDEX ON game_nights USING gin (profile_ids);
CREATE INDEX ON game_nights USING gin (game_ids);

CREATE TABLE night_links (
	link_id uuid PRIMARY KEY REFERENCES share_links ON DELETE CASCADE,
	${NIGHT_REFERENCE},
	UNIQUE (host_id, night_id)
);

CREATE TABLE night_replies (
	id uuid PRIMARY KEY,
	${NIGHT_REFERENCE},
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	name text,
	key_hash text,
	answer text CHECK (answer IN ('yes', 'maybe', 'no')),
	voted_game_ids uuid[] NOT NULL,
	suggested_game_ids uuid[] NOT NULL,
	created_at timestamptz NOT NULL,
	CHECK (profile_id IS NOT NULL OR name IS NOT NULL AND key_hash IS NOT NULL),
	UNIQUE (host_id, night_id, key_hash),
	UNIQUE (profile_id, night_id)
);`;
