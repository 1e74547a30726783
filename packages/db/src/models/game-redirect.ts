import { DataTypes, type Sequelize } from "sequelize";
import { keyColumn, type Table } from "./table";

export interface GameRedirectRow {
	profileId: string;
	fromId: string;
	toId: string;
}

export function defineGameRedirect(
	sequelize: Sequelize,
): Table<GameRedirectRow> {
	return sequelize.define("game_redirects", {
		profileId: keyColumn(),
		fromId: keyColumn(),
		toId: DataTypes.UUID,
	});
}
