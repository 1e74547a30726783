import { DataTypes } from "sequelize";
import type { challenges } from "@lidlift/core/challenges/collection";
import type { CollectionTable } from "./collection-table";

export const challengeTable: CollectionTable<typeof challenges> = {
	tableName: "challenges",
	columns: {
		name: DataTypes.TEXT,
		kind: DataTypes.TEXT,
		startsOn: DataTypes.DATEONLY,
		endsOn: DataTypes.DATEONLY,
		gameCount: DataTypes.INTEGER,
		playCount: DataTypes.INTEGER,
		costPerPlay: DataTypes.DOUBLE,
		gameIds: DataTypes.ARRAY(DataTypes.UUID),
		excludedGameIds: DataTypes.ARRAY(DataTypes.UUID),
	},
};
