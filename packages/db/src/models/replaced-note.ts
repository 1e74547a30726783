import { DataTypes } from "sequelize";
import type { replacedNotes } from "@lidlift/core/games/replaced-notes";
import type { CollectionTable } from "./collection-table";

export const replacedNoteTable: CollectionTable<typeof replacedNotes> = {
	tableName: "replaced_notes",
	columns: {
		gameId: DataTypes.UUID,
		playId: DataTypes.UUID,
		text: DataTypes.TEXT,
	},
};
