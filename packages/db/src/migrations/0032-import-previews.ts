/** A preview job downloads a BoardGameGeek account into an upload, and imports nothing. */
export const importPreviews = `
ALTER TABLE import_jobs ADD is_preview boolean NOT NULL DEFAULT false;
`;
