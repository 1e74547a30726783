import { DataTypes } from "sequelize";
import type { personal } from "@lidlift/core/games/personal-data";
import type { CollectionTable } from "./collection-table";

export const personalTable: CollectionTable<typeof personal> = {
	tableName: "personal_game_data",
	columns: {
		rating: DataTypes.INTEGER,
		exactRating: DataTypes.DOUBLE,
		favorite: DataTypes.BOOLEAN,
		privateNote: DataTypes.TEXT,
	},
};
