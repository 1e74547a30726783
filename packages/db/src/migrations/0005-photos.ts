/** `plays.photo_id` changes with each new picture, so that its address does too. */
export const photos = `
CREATE TABLE play_photos (
	play_id uuid PRIMARY KEY REFERENCES plays ON DELETE CASCADE,
	jpeg bytea NOT NULL
);
-- A JPEG is already compressed.
ALTER TABLE play_photos ALTER jpeg SET STORAGE EXTERNAL;
`;
