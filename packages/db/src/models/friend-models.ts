import { DataTypes, type Sequelize } from "sequelize";
import type { Friendship } from "@lidlift/core/friends/schemas";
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
	Friendship: Table<Friendship, "requesterId" | "addresseeId" | "state">;
	PlayOffer: Table<PlayOfferRow, Exclude<keyof PlayOfferRow, "id">>;
}

export function defineFriendModels(sequelize: Sequelize): FriendModels {
	return {
		Friendship: sequelize.define("friendships", {
			id: idColumn(),
			requesterId: DataTypes.UUID,
			addresseeId: DataTypes.UUID,
			state: DataTypes.TEXT,
		}),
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
