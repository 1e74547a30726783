import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, type Table } from "./table";

export interface HouseholdRow {
	id: string;
	ownerId: string;
	inviteCode: string;
	inviteExpiresAt: Date;
	membershipRenewsAt: Date | null;
}

export function defineHousehold(
	sequelize: Sequelize,
): Table<HouseholdRow, "ownerId" | "inviteCode" | "inviteExpiresAt"> {
	return sequelize.define("households", {
		id: idColumn(),
		ownerId: DataTypes.UUID,
		inviteCode: DataTypes.TEXT,
		inviteExpiresAt: DataTypes.DATE,
		membershipRenewsAt: DataTypes.DATE,
	});
}
