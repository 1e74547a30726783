import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, type Table } from "./table";

export interface ProfileRow {
	id: string;
	handle: string;
	displayName: string;
	householdId: string | null;
	householdJoinedAt: Date | null;
	broughtGames: boolean;
	createdAt: Date;
}

export function defineProfile(
	sequelize: Sequelize,
): Table<ProfileRow, "id" | "handle" | "displayName"> {
	return sequelize.define("profiles", {
		id: idColumn(),
		handle: DataTypes.TEXT,
		displayName: DataTypes.TEXT,
		householdId: DataTypes.UUID,
		householdJoinedAt: DataTypes.DATE,
		broughtGames: DataTypes.BOOLEAN,
		createdAt: DataTypes.DATE,
	});
}
