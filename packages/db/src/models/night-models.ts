import { DataTypes, type Sequelize } from "sequelize";
import type { gameNights } from "@lidlift/core/nights/collection";
import type { Answer } from "@lidlift/core/nights/schemas";
import type { CollectionTable } from "./collection-table";
import { idColumn, keyColumn, type Table } from "./table";

export const gameNightTable: CollectionTable<typeof gameNights> = {
	tableName: "game_nights",
	columns: {
		title: DataTypes.TEXT,
		startsAt: DataTypes.TEXT,
		timeZone: DataTypes.TEXT,
		durationMin: DataTypes.INTEGER,
		place: DataTypes.TEXT,
		profileIds: DataTypes.ARRAY(DataTypes.UUID),
		guestIds: DataTypes.ARRAY(DataTypes.UUID),
		gameIds: DataTypes.ARRAY(DataTypes.UUID),
		isCancelled: DataTypes.BOOLEAN,
	},
};

/** A night's id is unique only for its host. */
export type NightKey = { hostId: string; nightId: string };

export interface NightReplyRow extends NightKey {
	id: string;
	/** Null for a reply without an account, which has `name` and `keyHash` instead. */
	profileId: string | null;
	name: string | null;
	keyHash: string | null;
	/** Null for an unanswered invitation. */
	answer: Answer | null;
	votedGameIds: string[];
	suggestedGameIds: string[];
	createdAt: Date;
}

export interface NightModels {
	NightReply: Table<NightReplyRow, keyof NightKey>;
	NightLink: Table<NightKey & { linkId: string }>;
}

export function defineNightModels(sequelize: Sequelize): NightModels {
	const models: NightModels = {
		NightReply: sequelize.define("night_replies", {
			id: idColumn(),
			hostId: DataTypes.UUID,
			nightId: DataTypes.UUID,
			profileId: DataTypes.UUID,
			name: DataTypes.TEXT,
			keyHash: DataTypes.TEXT,
			answer: DataTypes.TEXT,
			votedGameIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
			suggestedGameIds: {
				type: DataTypes.ARRAY(DataTypes.UUID),
				defaultValue: [],
			},
			createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
		}),
		NightLink: sequelize.define("night_links", {
			linkId: keyColumn(),
			hostId: DataTypes.UUID,
			nightId: DataTypes.UUID,
		}),
	};
	models.NightReply.belongsTo(sequelize.model("profiles"), {
		as: "profile",
		foreignKey: "profileId",
	});
	models.NightLink.belongsTo(sequelize.model("share_links"), {
		as: "link",
		foreignKey: "linkId",
	});
	return models;
}
