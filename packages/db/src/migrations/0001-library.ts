/** Profiles, games, shelves and plays. A `stamps` column maps each field to the stamp of its last write. */
export const library = `
CREATE TABLE profiles (
	id uuid PRIMARY KEY,
	handle text NOT NULL UNIQUE CHECK (handle = lower(handle)),
	display_name text NOT NULL,
	household_id uuid,
	household_joined_at timestamptz,
	-- False while the personal shelf is kept aside from the household's.
	brought_games boolean NOT NULL DEFAULT true,
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON profiles (household_id);

CREATE TABLE households (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	owner_id uuid NOT NULL REFERENCES profiles,
	invite_code text NOT NULL UNIQUE,
	invite_expires_at timestamptz NOT NULL,
	membership_renews_at timestamptz
);
CREATE INDEX ON households (owner_id);
ALTER TABLE profiles ADD FOREIGN KEY (household_id) REFERENCES households;

CREATE TABLE friendships (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	requester_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	addressee_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	state text NOT NULL CHECK (state IN ('pending', 'accepted', 'declined')),
	CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX friendships_pair
	ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX ON friendships (requester_id);
CREATE INDEX ON friendships (addressee_id);

CREATE TABLE games (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	external_id integer,
	name text NOT NULL,
	name_key text NOT NULL,
	year integer,
	min_players integer,
	max_players integer,
	play_minutes integer,
	difficulty double precision CHECK (difficulty BETWEEN 1 AND 5),
	barcodes text[] NOT NULL DEFAULT '{}',
	cover_url text,
	is_expansion boolean NOT NULL DEFAULT false,
	popularity integer NOT NULL DEFAULT 0,
	is_manual boolean NOT NULL DEFAULT false,
	created_by uuid REFERENCES profiles ON DELETE SET NULL,
	-- A linked manual game stays as a signpost, for edits that were queued before the link.
	linked_to_id uuid REFERENCES games,
	stamps jsonb NOT NULL DEFAULT '{}'
);
CREATE UNIQUE INDEX games_catalog_external_id ON games (external_id) WHERE NOT is_manual;
-- A hash index, because a folded name can outgrow a B-tree entry.
CREATE INDEX ON games USING hash (name_key);
CREATE INDEX ON games (created_by) WHERE created_by IS NOT NULL;
CREATE INDEX games_without_creator ON games (id) WHERE is_manual AND created_by IS NULL;
CREATE INDEX ON games (linked_to_id) WHERE linked_to_id IS NOT NULL;

CREATE TABLE game_expansions (
	expansion_id uuid REFERENCES games ON DELETE CASCADE,
	base_id uuid REFERENCES games ON DELETE CASCADE,
	position bigint GENERATED ALWAYS AS IDENTITY,
	PRIMARY KEY (expansion_id, base_id)
);
CREATE INDEX ON game_expansions (base_id);

CREATE TABLE shelf_items (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	owner_profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	household_id uuid REFERENCES households ON DELETE CASCADE,
	shelf_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(household_id, owner_profile_id)) STORED,
	game_id uuid NOT NULL REFERENCES games,
	status text NOT NULL CHECK (status IN ('owned', 'wishlist')),
	tags text[] NOT NULL DEFAULT '{}',
	added_at timestamptz(3) NOT NULL DEFAULT now(),
	added_by uuid REFERENCES profiles ON DELETE SET NULL,
	-- Who gets the game back on leaving: those who brought or added it and did not remove it themselves.
	contributor_ids uuid[] NOT NULL DEFAULT '{}',
	-- The contributor who removed it, and who is one again after Undo.
	withdrawn_by uuid,
	-- A removed item keeps its row, for its stamps, for Undo and for its contributors.
	removed boolean NOT NULL DEFAULT false,
	stamps jsonb NOT NULL DEFAULT '{}',
	CHECK (num_nonnulls(owner_profile_id, household_id) = 1),
	UNIQUE (shelf_id, game_id)
);
CREATE INDEX ON shelf_items (game_id);
CREATE INDEX ON shelf_items (owner_profile_id);
CREATE INDEX ON shelf_items (household_id) WHERE household_id IS NOT NULL;
CREATE INDEX ON shelf_items (added_by);

CREATE TABLE personal_game_data (
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	game_id uuid REFERENCES games,
	rating integer CHECK (rating BETWEEN 1 AND 10),
	favorite boolean NOT NULL DEFAULT false,
	private_note text NOT NULL DEFAULT '',
	stamps jsonb NOT NULL DEFAULT '{}',
	PRIMARY KEY (profile_id, game_id)
);
CREATE INDEX ON personal_game_data (game_id);

CREATE TABLE plays (
	id uuid PRIMARY KEY,
	created_by uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	game_id uuid NOT NULL REFERENCES games,
	played_on date,
	-- Puts undated plays last, in a month of their own.
	sort_day date NOT NULL GENERATED ALWAYS AS (coalesce(played_on, '0001-01-01')) STORED,
	logged_at timestamptz(3) NOT NULL DEFAULT now(),
	duration_min integer,
	place text,
	notes text,
	rule text NOT NULL DEFAULT 'highest' CHECK (rule IN ('highest', 'lowest', 'cooperative', 'noPoints')),
	unfinished boolean NOT NULL DEFAULT false,
	nobody_won boolean NOT NULL DEFAULT false,
	categories text[] NOT NULL DEFAULT '{}',
	expansion_ids uuid[] NOT NULL DEFAULT '{}',
	-- No foreign key: later rounds stay together when the first is gone.
	round_of uuid,
	photo_id uuid,
	-- A deleted play keeps its row, so that Undo can restore it and a late edit can't.
	deleted boolean NOT NULL DEFAULT false,
	-- Raised by every change to the play or its participants. Devices compare digests of it.
	revision integer NOT NULL DEFAULT 1,
	-- Those of its participants too, so that a removed seat keeps its stamp.
	stamps jsonb NOT NULL DEFAULT '{}'
);
-- Holds all that a device's poll reads.
CREATE INDEX plays_history ON plays (created_by, sort_day, logged_at, id) INCLUDE (deleted, revision, game_id);
CREATE INDEX ON plays (game_id);
CREATE INDEX plays_with_expansions ON plays (created_by) WHERE expansion_ids <> '{}';

CREATE TABLE play_participants (
	play_id uuid REFERENCES plays ON DELETE CASCADE,
	id uuid,
	position integer NOT NULL,
	profile_id uuid REFERENCES profiles,
	-- The play's logger, in a seat that is someone else's.
	tagged_by uuid,
	guest_name text,
	is_anonymous boolean NOT NULL DEFAULT false,
	team text,
	is_winner boolean NOT NULL DEFAULT false,
	category_scores jsonb NOT NULL DEFAULT '{}',
	total double precision,
	-- Set for a guest's past seat that a friend took over: the notes and photo were not written for them.
	hides_notes boolean NOT NULL DEFAULT false,
	PRIMARY KEY (play_id, id),
	CHECK (num_nonnulls(profile_id, guest_name) = 1)
);
CREATE INDEX ON play_participants (profile_id, play_id) WHERE profile_id IS NOT NULL;
CREATE INDEX tags_received ON play_participants (profile_id, play_id) WHERE tagged_by IS NOT NULL;
CREATE INDEX tags_given ON play_participants (tagged_by, profile_id) WHERE tagged_by IS NOT NULL;

CREATE TABLE play_departures (
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	play_id uuid REFERENCES plays ON DELETE CASCADE,
	PRIMARY KEY (profile_id, play_id)
);
CREATE INDEX ON play_departures (play_id);

CREATE TABLE applied_edits (
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	id uuid,
	outcome json,
	-- Every UUID in the outcome, so that account deletion can look up the outcomes that name a profile.
	mentioned_ids uuid[] NOT NULL DEFAULT '{}',
	applied_at timestamptz NOT NULL DEFAULT now(),
	PRIMARY KEY (profile_id, id)
);
CREATE INDEX ON applied_edits USING gin (mentioned_ids);
CREATE INDEX ON applied_edits (applied_at);
`;
