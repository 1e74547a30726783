/** The search index over catalog games, and what server processes share about BoardGameGeek. */
export const catalog = `
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Each catalog game's name and alternate names. Manual games are never here.
CREATE TABLE game_names (
	name_key text COLLATE "C",
	game_id uuid REFERENCES games ON DELETE CASCADE,
	words tsvector NOT NULL,
	weight real NOT NULL,
	PRIMARY KEY (name_key, game_id)
);
CREATE INDEX ON game_names (game_id);
CREATE INDEX ON game_names (weight DESC);
-- With fastupdate, every search would read through the entries of the last load.
CREATE INDEX ON game_names USING gin (words) WITH (fastupdate = off);

-- Every word of those names: the dictionary that typos are corrected against.
CREATE TABLE game_words (word text COLLATE "C" PRIMARY KEY);
CREATE INDEX ON game_words USING gin (word gin_trgm_ops) WITH (fastupdate = off);

CREATE TABLE starter_loads (digest text PRIMARY KEY);

CREATE TABLE bgg_pace (
	only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
	next_call_at timestamptz NOT NULL DEFAULT now(),
	-- The turns up to then are promised to imports and searches, and background work stands back.
	booked_until timestamptz NOT NULL DEFAULT now()
);
INSERT INTO bgg_pace DEFAULT VALUES;

CREATE TABLE bgg_lookups (
	external_id integer PRIMARY KEY,
	wanted_at timestamptz,
	looked_up_at timestamptz
);
CREATE INDEX ON bgg_lookups (wanted_at) WHERE wanted_at IS NOT NULL;

CREATE TABLE bgg_searches (
	words text PRIMARY KEY,
	good_until timestamptz NOT NULL
);

-- One row a person: what they type next replaces what they typed before.
CREATE TABLE bgg_waiting_searches (
	profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
	text text NOT NULL,
	words text NOT NULL,
	asked_at timestamptz NOT NULL DEFAULT now()
);
`;
