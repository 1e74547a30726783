import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, type Table } from "./table";

export interface GameRow {
	id: string;
	externalId: number | null;
	name: string;
	nameKey: string;
	year: number | null;
	minPlayers: number | null;
	maxPlayers: number | null;
	playMinutes: number | null;
	difficulty: number | null;
	designers?: string[] | null;
	minAge?: number | null;
	bestPlayerCounts?: number[] | null;
	recommendedPlayerCounts?: number[] | null;
	barcodes: string[];
	coverUrl: string | null;
	isExpansion: boolean;
	popularity: number;
	isManual: boolean;
	createdBy: string | null;
	stamps: Record<string, number>;
}

/** The columns for which a shelf can have values of its own. */
export const gameDetailColumns = {
	name: DataTypes.TEXT,
	coverUrl: DataTypes.TEXT,
	year: DataTypes.INTEGER,
	minPlayers: DataTypes.INTEGER,
	maxPlayers: DataTypes.INTEGER,
	playMinutes: DataTypes.INTEGER,
	difficulty: DataTypes.DOUBLE,
	designers: DataTypes.ARRAY(DataTypes.TEXT),
	minAge: DataTypes.INTEGER,
	bestPlayerCounts: DataTypes.ARRAY(DataTypes.INTEGER),
	recommendedPlayerCounts: DataTypes.ARRAY(DataTypes.INTEGER),
	isExpansion: DataTypes.BOOLEAN,
};

export function defineGame(
	sequelize: Sequelize,
): Table<GameRow, "name" | "nameKey"> {
	return sequelize.define("games", {
		id: idColumn(),
		externalId: DataTypes.INTEGER,
		...gameDetailColumns,
		nameKey: DataTypes.TEXT,
		barcodes: DataTypes.ARRAY(DataTypes.TEXT),
		popularity: DataTypes.INTEGER,
		isManual: DataTypes.BOOLEAN,
		createdBy: DataTypes.UUID,
		stamps: DataTypes.JSONB,
	});
}
