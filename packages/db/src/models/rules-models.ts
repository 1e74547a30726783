import type { Sequelize } from "sequelize";

export type RulesModels = object;

export function defineRulesModels(_sequelize: Sequelize): RulesModels {
	return {};
}
