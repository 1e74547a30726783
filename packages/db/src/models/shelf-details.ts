import { DataTypes } from "sequelize";
import type { shelfDetails } from "@lidlift/core/games/shelf-details";
import type { CollectionTable } from "./collection-table";
import { gameDetailColumns } from "./game";

export const shelfDetailsTable: CollectionTable<typeof shelfDetails> = {
	tableName: "shelf_details",
	columns: { ...gameDetailColumns, baseGameId: DataTypes.UUID },
};
