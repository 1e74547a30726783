/** Rulebooks, their text, and the questions asked of them. */
export const rules = `
CREATE TABLE rulebooks (
	id uuid PRIMARY KEY,
	game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
	uploaded_by uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	name text NOT NULL,
	pages integer NOT NULL,
	status text NOT NULL DEFAULT 'processing' CHECK (status IN ('processing', 'ready', 'failed')),
	message text,
	guide jsonb NOT NULL DEFAULT '[]',
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON rulebooks (uploaded_by);
CREATE INDEX ON rulebooks (game_id);

-- The PDF in pieces, so that no process holds 100 MB in one value.
CREATE TABLE rulebook_pieces (
	rulebook_id uuid REFERENCES rulebooks ON DELETE CASCADE,
	position integer,
	bytes bytea NOT NULL,
	PRIMARY KEY (rulebook_id, position)
);
-- A PDF is compressed already.
ALTER TABLE rulebook_pieces ALTER bytes SET STORAGE EXTERNAL;

CREATE TABLE rulebook_chunks (
	rulebook_id uuid REFERENCES rulebooks ON DELETE CASCADE,
	position integer,
	page integer NOT NULL,
	heading text NOT NULL,
	text text NOT NULL,
	-- Stems in text order, separated by spaces. terms has one line for each sentence.
	heading_terms text NOT NULL,
	terms text NOT NULL,
	PRIMARY KEY (rulebook_id, position)
);

CREATE TABLE rules_questions (
	id uuid PRIMARY KEY,
	profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
	rulebook_id uuid REFERENCES rulebooks ON DELETE SET NULL,
	question text NOT NULL,
	answer text,
	cited_pages integer[] NOT NULL,
	-- Each chunk's position and marks, but not its text, which must go when the right to read the rulebook does.
	passages jsonb NOT NULL,
	created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON rules_questions (profile_id, created_at);
CREATE INDEX ON rules_questions (game_id);
CREATE INDEX ON rules_questions (rulebook_id);

-- Apart from the questions, so that deleting a rulebook or a game gives none back.
CREATE TABLE question_charges (
	id uuid PRIMARY KEY,
	profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
	asked_at timestamptz NOT NULL,
	-- Set while the answer is awaited. The reservation of a killed process runs out by itself.
	reserved_until timestamptz
);
CREATE INDEX ON question_charges (profile_id, asked_at);
`;
