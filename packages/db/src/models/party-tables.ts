import { DataTypes } from "sequelize";
import type { campaigns } from "@lidlift/core/campaigns/collection";
import type { groups } from "@lidlift/core/people/groups";
import type { CollectionTable } from "./collection-table";

const partyColumns = {
	name: DataTypes.TEXT,
	profileIds: DataTypes.ARRAY(DataTypes.UUID),
	guestIds: DataTypes.ARRAY(DataTypes.UUID),
};

export const groupTable: CollectionTable<typeof groups> = {
	tableName: "player_groups",
	columns: partyColumns,
};

export const campaignTable: CollectionTable<typeof campaigns> = {
	tableName: "campaigns",
	columns: {
		...partyColumns,
		gameId: DataTypes.UUID,
		isFinished: DataTypes.BOOLEAN,
	},
};
