import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, type Table } from "./table";

export interface FriendshipRow {
	id: string;
	requesterId: string;
	addresseeId: string;
	state: "pending" | "accepted" | "declined";
}

export function defineFriendship(
	sequelize: Sequelize,
): Table<FriendshipRow, "requesterId" | "addresseeId" | "state"> {
	return sequelize.define("friendships", {
		id: idColumn(),
		requesterId: DataTypes.UUID,
		addresseeId: DataTypes.UUID,
		state: DataTypes.TEXT,
	});
}
