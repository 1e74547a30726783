import { DataTypes, type Sequelize } from "sequelize";
import type { Contributions } from "@lidlift/core/household/contributions";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { idColumn, type Table } from "./table";

export interface ShelfItemRow {
	id: string;
	ownerProfileId: string | null;
	householdId: string | null;
	shelfId: string;
	gameId: string;
	status: ShelfStatus;
	tags: string[];
	addedAt: Date;
	addedBy: string | null;
	contributions: Contributions;
	removed: boolean;
	stamps: Record<string, number>;
}

export function defineShelfItem(
	sequelize: Sequelize,
): Table<ShelfItemRow, "gameId" | "status"> {
	return sequelize.define("shelf_items", {
		id: idColumn(),
		ownerProfileId: DataTypes.UUID,
		householdId: DataTypes.UUID,
		shelfId: DataTypes.UUID,
		gameId: DataTypes.UUID,
		status: DataTypes.TEXT,
		tags: DataTypes.ARRAY(DataTypes.TEXT),
		addedAt: DataTypes.DATE,
		addedBy: DataTypes.UUID,
		contributions: DataTypes.JSONB,
		removed: DataTypes.BOOLEAN,
		stamps: DataTypes.JSONB,
	});
}
