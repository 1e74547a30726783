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
	barcodes: string[];
	coverUrl: string | null;
	isExpansion: boolean;
	popularity: number;
	isManual: boolean;
	createdBy: string | null;
	stamps: Record<string, number>;
}

export function defineGame(
	sequelize: Sequelize,
): Table<GameRow, "name" | "nameKey"> {
	return sequelize.define("games", {
		id: idColumn(),
		externalId: DataTypes.INTEGER,
		name: DataTypes.TEXT,
		nameKey: DataTypes.TEXT,
		year: DataTypes.INTEGER,
		minPlayers: DataTypes.INTEGER,
		maxPlayers: DataTypes.INTEGER,
		playMinutes: DataTypes.INTEGER,
		difficulty: DataTypes.DOUBLE,
		barcodes: DataTypes.ARRAY(DataTypes.TEXT),
		coverUrl: DataTypes.TEXT,
		isExpansion: DataTypes.BOOLEAN,
		popularity: DataTypes.INTEGER,
		isManual: DataTypes.BOOLEAN,
		createdBy: DataTypes.UUID,
		stamps: DataTypes.JSONB,
	});
}
