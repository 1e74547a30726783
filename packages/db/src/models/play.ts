import { DataTypes, type Sequelize } from "sequelize";
import type { PlayRule } from "@lidlift/core/plays/schemas";
import { idColumn, type Table } from "./table";

export interface PlayRow {
	id: string;
	createdBy: string;
	gameId: string;
	playedOn: string | null;
	loggedAt: Date;
	durationMin: number | null;
	place: string | null;
	notes: string | null;
	rule: PlayRule;
	unfinished: boolean;
	nobodyWon: boolean;
	categories: string[];
	expansionIds: string[];
	roundOf: string | null;
	photoId: string | null;
	deleted: boolean;
	revision: number;
	stamps: Record<string, number>;
}

export function definePlay(
	sequelize: Sequelize,
): Table<PlayRow, "createdBy" | "gameId"> {
	return sequelize.define("plays", {
		id: idColumn(),
		createdBy: DataTypes.UUID,
		gameId: DataTypes.UUID,
		playedOn: DataTypes.DATEONLY,
		loggedAt: DataTypes.DATE,
		durationMin: DataTypes.INTEGER,
		place: DataTypes.TEXT,
		notes: DataTypes.TEXT,
		rule: DataTypes.TEXT,
		unfinished: DataTypes.BOOLEAN,
		nobodyWon: DataTypes.BOOLEAN,
		categories: DataTypes.ARRAY(DataTypes.TEXT),
		expansionIds: DataTypes.ARRAY(DataTypes.UUID),
		roundOf: DataTypes.UUID,
		photoId: DataTypes.UUID,
		deleted: DataTypes.BOOLEAN,
		revision: DataTypes.INTEGER,
		stamps: DataTypes.JSONB,
	});
}
