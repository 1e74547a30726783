import { DataTypes } from "sequelize";
import type { guests } from "@lidlift/core/guests/collection";
import type { CollectionTable } from "./collection-table";

export const guestTable: CollectionTable<typeof guests> = {
	tableName: "guests",
	columns: {
		name: DataTypes.TEXT,
		isBot: DataTypes.BOOLEAN,
		color: DataTypes.TEXT,
		mergedIds: DataTypes.ARRAY(DataTypes.UUID),
	},
};
