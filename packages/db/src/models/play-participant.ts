import { DataTypes, type DataType, type Sequelize } from "sequelize";
import type { Participant } from "@lidlift/core/plays/schemas";
import { idColumn, keyColumn, type Table } from "./table";

export interface PlayParticipantRow extends Participant {
	playId: string;
	position: number;
	taggedBy: string | null;
	hidesNotes: boolean;
}

/** The columns that hold the fields of a Participant. */
export const participantColumns = {
	profileId: DataTypes.UUID,
	guestId: DataTypes.UUID,
	guestName: DataTypes.TEXT,
	isAnonymous: DataTypes.BOOLEAN,
	team: DataTypes.TEXT,
	isWinner: DataTypes.BOOLEAN,
	rank: DataTypes.INTEGER,
	role: DataTypes.TEXT,
	turnOrder: DataTypes.INTEGER,
	isStartPlayer: DataTypes.BOOLEAN,
	isNewPlayer: DataTypes.BOOLEAN,
	categoryScores: DataTypes.JSONB,
	total: DataTypes.DOUBLE,
} satisfies Record<Exclude<keyof Participant, "id">, DataType>;

export function definePlayParticipant(
	sequelize: Sequelize,
): Table<PlayParticipantRow, "playId" | "position"> {
	return sequelize.define("play_participants", {
		playId: keyColumn(),
		id: idColumn(),
		...participantColumns,
		position: DataTypes.INTEGER,
		taggedBy: DataTypes.UUID,
		hidesNotes: DataTypes.BOOLEAN,
	});
}

export function definePlayDeparture(
	sequelize: Sequelize,
): Table<{ profileId: string; playId: string }> {
	return sequelize.define("play_departures", {
		profileId: keyColumn(),
		playId: keyColumn(),
	});
}
