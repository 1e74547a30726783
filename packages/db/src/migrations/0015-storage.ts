/** File sizes for the storage quota, and the erasure of deleted plays. */
export const storage = `
ALTER TABLE play_photos
	ADD profile_id uuid,
	ADD byte_count integer;
UPDATE play_photos SET profile_id = plays.created_by, byte_count = octet_length(jpeg) FROM plays WHERE plays.id = play_id;
ALTER TABLE play_photos ALTER profile_id SET NOT NULL, ALTER byte_count SET NOT NULL;
CREATE INDEX ON play_photos (profile_id) INCLUDE (byte_count);

DELETE FROM rulebook_pieces WHERE rulebook_id IN (SELECT id FROM rulebooks WHERE status = 'failed');
ALTER TABLE rulebooks ADD byte_count integer NOT NULL DEFAULT 0;
UPDATE rulebooks SET byte_count = (SELECT coalesce(sum(octet_length(bytes)), 0) FROM rulebook_pieces WHERE rulebook_id = id);

ALTER TABLE import_uploads ADD size_mb integer NOT NULL DEFAULT 0;

-- By the server's clock: the timestamp of a queued deletion can be weeks old.
ALTER TABLE plays ADD deleted_at timestamptz;
UPDATE plays SET deleted_at = now() WHERE deleted;
CREATE INDEX ON plays (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE FUNCTION assign_deleted_at() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
	NEW.deleted_at := CASE WHEN NEW.deleted THEN now() END;
	RETURN NEW;
END';
CREATE TRIGGER assign_deleted_at BEFORE UPDATE OF deleted ON plays
	FOR EACH ROW WHEN (OLD.deleted <> NEW.deleted) EXECUTE FUNCTION assign_deleted_at();

-- All that remains of an erased play. As in imported_plays, undoing the job that made the play releases its key.
CREATE TABLE erased_play_keys (
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	source_key text COLLATE "C",
	job_id uuid REFERENCES import_jobs ON DELETE CASCADE,
	PRIMARY KEY (profile_id, source_key)
);
CREATE INDEX ON erased_play_keys (job_id);
`;
