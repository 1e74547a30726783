import { DataTypes, type Sequelize } from "sequelize";
import type { Friendship } from "@lidlift/core/friends/schemas";
import { idColumn, type Table } from "./table";

export function defineFriendship(
	sequelize: Sequelize,
): Table<Friendship, "requesterId" | "addresseeId" | "state"> {
	return sequelize.define("friendships", {
		id: idColumn(),
		requesterId: DataTypes.UUID,
		addresseeId: DataTypes.UUID,
		state: DataTypes.TEXT,
	});
}
