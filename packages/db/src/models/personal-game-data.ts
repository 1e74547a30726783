import { DataTypes, type Sequelize } from "sequelize";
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
