import { createCollectionTable } from "./create-collection-table";

/** `play_id` has no foreign key, so that an imported note does not depend on its play. */
export const replacedNotes = `
${createCollectionTable("replaced_notes", {
	scope: "profile",
	key: "id",
	columns:
		"game_id uuid NOT NULL REFERENCES games, play_id uuid, text text NOT NULL",
})}
CREATE INDEX ON replaced_notes (game_id);`;
