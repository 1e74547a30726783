/** The corrections that an import offers, and what it changed in existing records, for Undo. */
export const importCorrections = `
CREATE TABLE import_corrections (
	job_id uuid REFERENCES import_jobs ON DELETE CASCADE,
	-- Derived from the record and its changes, so that a later import recognizes a dismissed correction.
	id uuid,
	position bigint GENERATED ALWAYS AS IDENTITY,
	-- "plays", or a collection's name.
	collection text NOT NULL,
	record_key uuid NOT NULL,
	play_id uuid REFERENCES plays ON DELETE CASCADE,
	state text NOT NULL CHECK (state IN ('pending', 'applied', 'added', 'dismissed', 'outdated')),
	description jsonb NOT NULL,
	-- The source's version of the play, or of the record's corrected fields.
	fields jsonb NOT NULL,
	-- Set for a play that was matched by similarity, and may be another play.
	source_key text COLLATE "C",
	PRIMARY KEY (job_id, id)
);
CREATE INDEX ON import_corrections (job_id, position);
CREATE INDEX ON import_corrections (record_key, job_id);
CREATE INDEX ON import_corrections (play_id);

CREATE TABLE filled_records (
	job_id uuid REFERENCES import_jobs ON DELETE CASCADE,
	collection text,
	record_key uuid,
	previous_fields jsonb NOT NULL,
	-- A digest for each field, because a written value can be the id of an account that is deleted later.
	written_digests jsonb NOT NULL,
	PRIMARY KEY (job_id, collection, record_key)
);`;
