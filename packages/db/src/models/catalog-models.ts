import { DataTypes, type Sequelize } from "sequelize";
import { keyColumn, type Table } from "./table";

export interface CatalogModels {
	GameName: Table<{
		nameKey: string;
		gameId: string;
		words: string;
		weight: number;
	}>;
	GameRedirect: Table<{ profileId: string; fromId: string; toId: string }>;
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

export function defineCatalogModels(sequelize: Sequelize): CatalogModels {
	return {
		GameName: sequelize.define("game_names", {
			nameKey: keyColumn(DataTypes.TEXT),
			gameId: keyColumn(),
			words: DataTypes.TSVECTOR,
			weight: DataTypes.REAL,
		}),
		GameRedirect: sequelize.define("game_redirects", {
			profileId: keyColumn(),
			fromId: keyColumn(),
			toId: DataTypes.UUID,
		}),
		StarterLoad: sequelize.define("starter_loads", {
			digest: keyColumn(DataTypes.TEXT),
		}),
		BarcodeVote: sequelize.define("barcode_votes", {
			code: keyColumn(DataTypes.TEXT),
			profileId: keyColumn(),
			gameId: DataTypes.UUID,
			importJobId: DataTypes.UUID,
		}),
		BggLookup: sequelize.define("bgg_lookups", {
			externalId: keyColumn(DataTypes.INTEGER),
			requestedAt: { type: DataTypes.DATE, field: "wanted_at" },
			lookedUpAt: DataTypes.DATE,
		}),
		BggSearch: sequelize.define("bgg_searches", {
			words: keyColumn(DataTypes.TEXT),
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
}
