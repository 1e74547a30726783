import type { Sequelize } from "sequelize";

export type FriendModels = object;

export function defineFriendModels(_sequelize: Sequelize): FriendModels {
	return {};
}
