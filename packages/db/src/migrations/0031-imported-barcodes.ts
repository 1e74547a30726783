/** Lets Undo find the barcodes that an import linked. */
export const importedBarcodes = `
ALTER TABLE barcode_votes ADD import_job_id uuid REFERENCES import_jobs ON DELETE SET NULL;
CREATE INDEX ON barcode_votes (import_job_id) WHERE import_job_id IS NOT NULL;
`;
