/** Lets Undo find the blocks and the mail opt-out that an import created. */
export const importedPreferences = `
ALTER TABLE blocks ADD import_job_id uuid REFERENCES import_jobs ON DELETE SET NULL;
CREATE INDEX ON blocks (import_job_id) WHERE import_job_id IS NOT NULL;

ALTER TABLE mail_opt_outs ADD import_job_id uuid REFERENCES import_jobs ON DELETE SET NULL;
CREATE INDEX ON mail_opt_outs (import_job_id) WHERE import_job_id IS NOT NULL;
`;
