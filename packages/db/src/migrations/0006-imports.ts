/** Import jobs, their files, and a record of what each did: for resuming, for re-imports and for Undo. */
export const imports = `
CREATE TABLE import_uploads (
	id uuid PRIMARY KEY,
	profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	name text NOT NULL,
	source text NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON import_uploads (profile_id);

CREATE TABLE import_upload_pieces (
	upload_id uuid REFERENCES import_uploads ON DELETE CASCADE,
	position integer,
	bytes bytea NOT NULL,
	PRIMARY KEY (upload_id, position)
);
-- Kept for minutes, so compressing them is not worth the time.
ALTER TABLE import_upload_pieces ALTER bytes SET STORAGE EXTERNAL;

CREATE TABLE import_jobs (
	id uuid PRIMARY KEY,
	profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	source text NOT NULL CHECK (source IN ('bgg', 'csv', 'bgstats', 'lidlift')),
	name text NOT NULL,
	upload_id uuid UNIQUE REFERENCES import_uploads ON DELETE SET NULL,
	mapping json,
	state text NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'running', 'done', 'failed')),
	-- Only the latest attempt may write, which stops one that was given up for dead.
	attempt integer NOT NULL DEFAULT 0,
	steps json NOT NULL DEFAULT '[]',
	counts json NOT NULL DEFAULT '{"owned": 0, "wishlist": 0, "ratings": 0, "plays": 0}',
	skipped integer NOT NULL DEFAULT 0,
	skips json NOT NULL DEFAULT '[]',
	remarks json NOT NULL DEFAULT '[]',
	code text,
	message text,
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON import_jobs (profile_id, created_at);

-- The manual games that a job made. One that was manual in our own export has no reason.
CREATE TABLE imported_games (
	game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
	job_id uuid NOT NULL REFERENCES import_jobs ON DELETE CASCADE,
	position bigint GENERATED ALWAYS AS IDENTITY,
	reason text
);
CREATE INDEX ON imported_games (job_id, position);
CREATE INDEX ON games (external_id) WHERE is_manual AND external_id IS NOT NULL;

CREATE TABLE imported_items (
	profile_id uuid NOT NULL,
	game_id uuid REFERENCES games ON DELETE CASCADE,
	job_id uuid REFERENCES import_jobs ON DELETE CASCADE,
	-- The fields that the source had. If one of them is blank later, the person made it so.
	offered text[] NOT NULL,
	written jsonb NOT NULL,
	PRIMARY KEY (game_id, profile_id, job_id)
);
CREATE INDEX ON imported_items (job_id);

-- A play that outlives the undoing of its import keeps its keys, so that it can't come twice.
CREATE TABLE imported_plays (
	profile_id uuid NOT NULL,
	source_key text COLLATE "C",
	play_id uuid NOT NULL REFERENCES plays ON DELETE CASCADE,
	job_id uuid REFERENCES import_jobs ON DELETE SET NULL,
	-- False where the job recognised a play that was already there.
	made boolean NOT NULL,
	photo_id uuid,
	PRIMARY KEY (source_key, profile_id)
);
CREATE INDEX ON imported_plays (play_id);
CREATE INDEX ON imported_plays (job_id);

CREATE TABLE filled_plays (
	play_id uuid REFERENCES plays ON DELETE CASCADE,
	job_id uuid REFERENCES import_jobs ON DELETE CASCADE,
	before jsonb NOT NULL,
	PRIMARY KEY (play_id, job_id)
);
CREATE INDEX ON filled_plays (job_id);
`;
