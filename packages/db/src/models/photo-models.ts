import { DataTypes, type Sequelize } from "sequelize";
import { keyColumn, type Table } from "./table";

export interface PhotoModels {
	CoverPhoto: Table<{
		id: string;
		profileId: string;
		jpeg: Buffer;
		byteCount: number;
	}>;
	PlayPhoto: Table<{
		playId: string;
		profileId: string;
		jpeg: Buffer;
		byteCount: number;
	}>;
}

export function definePhotoModels(sequelize: Sequelize): PhotoModels {
	return {
		CoverPhoto: sequelize.define("cover_photos", {
			id: keyColumn(),
			profileId: keyColumn(),
			jpeg: DataTypes.BLOB,
			byteCount: DataTypes.INTEGER,
		}),
		PlayPhoto: sequelize.define("play_photos", {
			playId: keyColumn(),
			profileId: DataTypes.UUID,
			jpeg: DataTypes.BLOB,
			byteCount: DataTypes.INTEGER,
		}),
	};
}
