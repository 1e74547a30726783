import { DataTypes, type DataType, type Sequelize } from "sequelize";
import type { Play } from "@lidlift/core/plays/schemas";
import { idColumn, type Table } from "./table";

export interface PlayRow extends Omit<
	Play,
	"loggedAt" | "photoUrl" | "participants"
> {
	loggedAt: Date;
	photoId: string | null;
	/** Derived from the participants at each write. */
	isOverruled: boolean;
	deleted: boolean;
	revision: number;
	stamps: Record<string, number>;
}

/** The columns that hold the fields of a Play. Every query and bulk write takes its column list from here. */
export const playColumns = {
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
	hasCustomCategories: DataTypes.BOOLEAN,
	variant: DataTypes.TEXT,
	tags: DataTypes.ARRAY(DataTypes.TEXT),
	expansionIds: DataTypes.ARRAY(DataTypes.UUID),
	roundOf: DataTypes.UUID,
	campaignId: DataTypes.UUID,
} satisfies Record<
	Exclude<keyof Play, "id" | "photoUrl" | "participants">,
	DataType
>;

export function definePlay(
	sequelize: Sequelize,
): Table<PlayRow, "createdBy" | "gameId"> {
	return sequelize.define("plays", {
		id: idColumn(),
		...playColumns,

		photoId: DataTypes.UUID,
		isOverruled: DataTypes.BOOLEAN,
		deleted: DataTypes.BOOLEAN,
		revision: DataTypes.INTEGER,
		stamps: DataTypes.JSONB,
	});
}
