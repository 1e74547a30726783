/** Who says which game a barcode is on. `games.barcodes` holds the outcome that everyone gets. */
export const barcodes = `
CREATE TABLE barcode_votes (
	code text NOT NULL CHECK (code ~ '^[0-9]{13}$'),
	-- Null for the link in the operator's file.
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	game_id uuid NOT NULL REFERENCES games ON DELETE CASCADE,
	voted_at timestamptz NOT NULL DEFAULT clock_timestamp(),
	UNIQUE (code, profile_id)
);
CREATE UNIQUE INDEX ON barcode_votes (code) WHERE profile_id IS NULL;
CREATE INDEX ON barcode_votes (profile_id);
CREATE INDEX ON barcode_votes (game_id);
CREATE INDEX ON games USING gin (barcodes) WHERE barcodes <> '{}';
`;
