import {
	DataTypes,
	type ModelAttributeColumnOptions,
	type Sequelize,
} from "sequelize";
import { keyColumn, type Table } from "./table";

export interface CatalogModels {
	GameName: Table<{
		nameKey: string;
		gameId: string;
		words: string;
		weight: number;
	}>;
	GameWord: Table<{ word: string }>;
	StarterLoad: Table<{ digest: string }>;
	BarcodeVote: Table<
		{
			code: string;
			profileId: string | null;
			gameId: string;
			importJobId: string | null;
		},
		"code" | "profileId" | "gameId"
	>;
	BggPace: Table<{ onlyRow: true; nextCallAt: Date; bookedUntil: Date }>;
	BggLookup: Table<{
		externalId: number;
		requestedAt: Date | null;
		lookedUpAt: Date | null;
	}>;
	BggSearch: Table<{ words: string; failed: boolean; expiresAt: Date }>;
	BggWaitingSearch: Table<{
		profileId: string;
		text: string;
		words: string;
		askedAt: Date;
	}>;
}

function textKeyColumn(): ModelAttributeColumnOptions {
	return { type: DataTypes.TEXT, primaryKey: true };
}

export function defineCatalogModels(sequelize: Sequelize): CatalogModels {
	const models: CatalogModels = {
		GameName: sequelize.define("game_names", {
			nameKey: textKeyColumn(),
			gameId: keyColumn(),
			words: DataTypes.TSVECTOR,
			weight: DataTypes.REAL,
		}),
		GameWord: sequelize.define("game_words", { word: textKeyColumn() }),
		StarterLoad: sequelize.define("starter_loads", { digest: textKeyColumn() }),
		BarcodeVote: sequelize.define("barcode_votes", {
			code: textKeyColumn(),
			profileId: keyColumn(),
			gameId: DataTypes.UUID,
			importJobId: DataTypes.UUID,
		}),
		BggPace: sequelize.define("bgg_pace", {
			onlyRow: { type: DataTypes.BOOLEAN, primaryKey: true },
			nextCallAt: DataTypes.DATE,
			bookedUntil: DataTypes.DATE,
		}),
		BggLookup: sequelize.define("bgg_lookups", {
			externalId: { type: DataTypes.INTEGER, primaryKey: true },
			requestedAt: { type: DataTypes.DATE, field: "wanted_at" },
			lookedUpAt: DataTypes.DATE,
		}),
		BggSearch: sequelize.define("bgg_searches", {
			words: textKeyColumn(),
			failed: DataTypes.BOOLEAN,
			expiresAt: { type: DataTypes.DATE, field: "good_until" },
		}),
		BggWaitingSearch: sequelize.define("bgg_waiting_searches", {
			profileId: keyColumn(),
			text: DataTypes.TEXT,
			words: DataTypes.TEXT,
			askedAt: DataTypes.DATE,
		}),
	};
	const Game = sequelize.model("games");
	const Profile = sequelize.model("profiles");
	models.GameName.belongsTo(Game, { foreignKey: "gameId" });
	models.BarcodeVote.belongsTo(Game, { foreignKey: "gameId" });
	models.BarcodeVote.belongsTo(Profile, { foreignKey: "profileId" });
	models.BggWaitingSearch.belongsTo(Profile, { foreignKey: "profileId" });
	return models;
}
