import type { Sequelize } from "sequelize";

export type AccountModels = object;

export function defineAccountModels(_sequelize: Sequelize): AccountModels {
	return {};
}
