import { DataTypes } from "sequelize";
import type { covers } from "@lidlift/core/games/covers";
import type { CollectionTable } from "./collection-table";

export const coverTable: CollectionTable<typeof covers> = {
	tableName: "covers",
	columns: { photoId: DataTypes.UUID },
};
