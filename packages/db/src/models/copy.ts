import { DataTypes } from "sequelize";
import type { copies } from "@lidlift/core/copies/collection";
import type { CollectionTable } from "./collection-table";

export const copyTable: CollectionTable<typeof copies> = {
	tableName: "copies",
	columns: {
		gameId: DataTypes.UUID,
		status: DataTypes.TEXT,
		edition: DataTypes.TEXT,
		language: DataTypes.TEXT,
		price: DataTypes.DOUBLE,
		currency: DataTypes.TEXT,
		acquiredOn: DataTypes.DATEONLY,
		acquiredFrom: DataTypes.TEXT,
		storageLocation: DataTypes.TEXT,
		condition: DataTypes.TEXT,
	},
};
