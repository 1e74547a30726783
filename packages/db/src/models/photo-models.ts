import { DataTypes, type Sequelize } from "sequelize";
import { keyColumn, type Table } from "./table";

export interface PhotoModels {
	PlayPhoto: Table<{ playId: string; jpeg: Buffer }>;
}

export function definePhotoModels(sequelize: Sequelize): PhotoModels {
	const models: PhotoModels = {
		PlayPhoto: sequelize.define("play_photos", {
			playId: keyColumn(),
			jpeg: DataTypes.BLOB,
		}),
	};
	models.PlayPhoto.belongsTo(sequelize.model("plays"), {
		as: "play",
		foreignKey: "playId",
	});
	return models;
}
