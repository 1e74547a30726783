import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, type Table } from "./table";

export interface PlayOfferRow {
	id: string;
	friendshipId: string;
	loggerId: string;
	friendId: string;
	/** Null in an offer from 1.0 whose guest was in no play any more. */
	guestId: string | null;
	guestName: string;
	playIds: string[];
}

export interface FriendModels {
	PlayOffer: Table<PlayOfferRow, Exclude<keyof PlayOfferRow, "id">>;
}

export function defineFriendModels(sequelize: Sequelize): FriendModels {
	return {
		PlayOffer: sequelize.define("play_offers", {
			id: idColumn(),
			friendshipId: DataTypes.UUID,
			loggerId: DataTypes.UUID,
			friendId: DataTypes.UUID,
			guestId: DataTypes.UUID,
			guestName: DataTypes.TEXT,
			playIds: DataTypes.ARRAY(DataTypes.UUID),
		}),
	};
}
