import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, keyColumn, type Table } from "./table";

export interface PlayParticipantRow {
	playId: string;
	id: string;
	position: number;
	profileId: string | null;
	taggedBy: string | null;
	guestName: string | null;
	isAnonymous: boolean;
	team: string | null;
	isWinner: boolean;
	categoryScores: Record<string, number>;
	total: number | null;
	hidesNotes: boolean;
}

export function definePlayParticipant(
	sequelize: Sequelize,
): Table<PlayParticipantRow, "playId" | "position"> {
	return sequelize.define("play_participants", {
		playId: keyColumn(),
		id: idColumn(),
		position: DataTypes.INTEGER,
		profileId: DataTypes.UUID,
		taggedBy: DataTypes.UUID,
		guestName: DataTypes.TEXT,
		isAnonymous: DataTypes.BOOLEAN,
		team: DataTypes.TEXT,
		isWinner: DataTypes.BOOLEAN,
		categoryScores: DataTypes.JSONB,
		total: DataTypes.DOUBLE,
		hidesNotes: DataTypes.BOOLEAN,
	});
}
