import { createCollectionTable } from "./create-collection-table";

export const covers = `
${createCollectionTable("covers", { scope: "shelf", key: "gameId", columns: "photo_id uuid" })}
CREATE INDEX ON covers (photo_id);

CREATE TABLE cover_photos (
	id uuid,
	profile_id uuid REFERENCES profiles ON DELETE CASCADE,
	jpeg bytea NOT NULL,
	byte_count integer NOT NULL,
	PRIMARY KEY (id, profile_id)
);
CREATE INDEX ON cover_photos (profile_id);`;
