import type { Sequelize } from "sequelize";
import { keyColumn, type Table } from "./table";

export interface PlayDepartureRow {
	profileId: string;
	playId: string;
}

export function definePlayDeparture(
	sequelize: Sequelize,
): Table<PlayDepartureRow> {
	return sequelize.define("play_departures", {
		profileId: keyColumn(),
		playId: keyColumn(),
	});
}
