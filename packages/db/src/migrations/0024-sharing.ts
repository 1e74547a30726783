export const sharing = `
CREATE TABLE share_links (
	id uuid PRIMARY KEY,
	token text NOT NULL UNIQUE,
	profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	kind text NOT NULL,
	title text,
	created_at timestamptz NOT NULL DEFAULT now(),
	expires_at timestamptz
);
CREATE INDEX ON share_links (profile_id);

CREATE TABLE blocks (
	blocker_id uuid REFERENCES profiles ON DELETE CASCADE,
	blocked_id uuid REFERENCES profiles ON DELETE CASCADE,
	created_at timestamptz NOT NULL DEFAULT now(),
	PRIMARY KEY (blocker_id, blocked_id),
	CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE notifications (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	actor_id uuid REFERENCES profiles ON DELETE CASCADE,
	kind text NOT NULL,
	subject_id uuid,
	title text,
	mail_lines text[] NOT NULL DEFAULT '{}',
	is_read boolean NOT NULL DEFAULT false,
	created_at timestamptz NOT NULL DEFAULT now(),
	UNIQUE (subject_id, kind, profile_id)
);
CREATE INDEX ON notifications (profile_id, is_read, created_at DESC);
CREATE INDEX ON notifications (actor_id);

CREATE TABLE mail_opt_outs (
	profile_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE
);

CREATE TABLE pending_reports (
	id uuid PRIMARY KEY,
	subject text NOT NULL,
	text text NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now()
);`;
