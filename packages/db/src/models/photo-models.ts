import type { Sequelize } from "sequelize";

export type PhotoModels = object;

export function definePhotoModels(_sequelize: Sequelize): PhotoModels {
	return {};
}
