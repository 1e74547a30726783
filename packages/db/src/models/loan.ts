import { DataTypes } from "sequelize";
import type { loans } from "@lidlift/core/loans/collection";
import type { CollectionTable } from "./collection-table";

export const loanTable: CollectionTable<typeof loans> = {
	tableName: "loans",
	columns: {
		gameId: DataTypes.UUID,
		borrowerId: DataTypes.UUID,
		guestId: DataTypes.UUID,
		borrowerName: DataTypes.TEXT,
		lentOn: DataTypes.DATEONLY,
		dueOn: DataTypes.DATEONLY,
		returnedOn: DataTypes.DATEONLY,
	},
};
