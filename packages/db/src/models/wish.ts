import { DataTypes } from "sequelize";
import type { wishes } from "@lidlift/core/copies/wishes";
import type { CollectionTable } from "./collection-table";

export const wishTable: CollectionTable<typeof wishes> = {
	tableName: "wishes",
	columns: { priority: DataTypes.SMALLINT },
};
