import { DataTypes, type Sequelize } from "sequelize";
import { keyColumn, type Table } from "./table";

export interface PhotoModels {
	PlayPhoto: Table<{
		playId: string;
		profileId: string;
		jpeg: Buffer;
		byteCount: number;
	}>;
}

export function definePhotoModels(sequelize: Sequelize): PhotoModels {
	const models: PhotoModels = {
		PlayPhoto: sequelize.define("play_photos", {
			playId: keyColumn(),
			profileId: DataTypes.UUID,
			jpeg: DataTypes.BLOB,
			byteCount: DataTypes.INTEGER,
		}),
	};
	models.PlayPhoto.belongsTo(sequelize.model("plays"), {
		as: "play",
		foreignKey: "playId",
	});
	return models;
}
