import { DataTypes, type Sequelize } from "sequelize";
import type { Table } from "./table";

export interface PurchaseRow {
	id: string;
	receipt: string;
	buyerId: string | null;
	householdId: string | null;
	renewsAt: Date;
}

export function definePurchase(sequelize: Sequelize): Table<PurchaseRow> {
	return sequelize.define("purchases", {
		id: { type: DataTypes.TEXT, primaryKey: true },
		receipt: DataTypes.TEXT,
		buyerId: DataTypes.UUID,
		householdId: DataTypes.UUID,
		renewsAt: DataTypes.DATE,
	});
}
