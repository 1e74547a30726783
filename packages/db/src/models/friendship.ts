import type { Friendship } from "@lidlift/core/shapes/friends";
import { DataTypes, type Sequelize } from "sequelize";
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
