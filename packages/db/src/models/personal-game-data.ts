import { DataTypes, type Sequelize } from "sequelize";
import type { personal } from "@lidlift/core/games/personal-data";
import type { CollectionTable } from "./collection-table";
import { keyColumn, type Table } from "./table";

export interface PersonalGameDataRow {
	profileId: string;
	gameId: string;
	rating: number | null;
	favorite: boolean;
	privateNote: string;
	stamps: Record<string, number>;
}

export function definePersonalGameData(
	sequelize: Sequelize,
): Table<PersonalGameDataRow, "profileId" | "gameId"> {
	return sequelize.define("personal_game_data", {
		profileId: keyColumn(),
		gameId: keyColumn(),
		rating: DataTypes.INTEGER,
		favorite: DataTypes.BOOLEAN,
		privateNote: DataTypes.TEXT,
		stamps: DataTypes.JSONB,
	});
}

export const personalTable: CollectionTable<typeof personal> = {
	tableName: "personal_game_data",
	columns: {
		rating: DataTypes.INTEGER,
		favorite: DataTypes.BOOLEAN,
		privateNote: DataTypes.TEXT,
	},
};
