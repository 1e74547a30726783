import type { Sequelize } from "sequelize";

export type CatalogModels = object;

export function defineCatalogModels(_sequelize: Sequelize): CatalogModels {
	return {};
}
