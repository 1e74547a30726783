/** Lets the server and its devices detect that the database was restored from a backup. */
export const restores = `
-- A dump stores only the definition of a materialized view, so every restore of a dump recomputes this row.
CREATE MATERIALIZED VIEW latest_restore AS
SELECT now()::timestamptz(3) AS restored_at, coalesce(max(applied_at), 'epoch')::timestamptz(3) AS backup_at FROM applied_edits;

-- The restores whose sessions have been ended. The first row marks this migration, and rolls nothing back.
CREATE TABLE restores (restored_at timestamptz(3) PRIMARY KEY, backup_at timestamptz(3));
INSERT INTO restores (restored_at) SELECT restored_at FROM latest_restore;

-- A counter would repeat its values, with other content, after a restore.
CREATE FUNCTION assign_revision() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
	NEW.revision := floor(random() * 2000000000);
	RETURN NEW;
END';
CREATE TRIGGER assign_revision BEFORE UPDATE ON plays FOR EACH ROW EXECUTE FUNCTION assign_revision();
ALTER TABLE plays ALTER revision SET DEFAULT floor(random() * 2000000000);
`;
