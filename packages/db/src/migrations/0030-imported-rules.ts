/** The rulebooks and rules questions that each import created, for Undo. */
export const importedRules = `
CREATE TABLE imported_rules_records (
	-- No foreign key: the row outlives a deleted rulebook, so that a later import does not restore it.
	id uuid PRIMARY KEY,
	job_id uuid NOT NULL REFERENCES import_jobs ON DELETE CASCADE
);
CREATE INDEX ON imported_rules_records (job_id);
`;
