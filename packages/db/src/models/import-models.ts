import type { Sequelize } from "sequelize";

export type ImportModels = object;

export function defineImportModels(_sequelize: Sequelize): ImportModels {
	return {};
}
