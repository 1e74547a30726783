import type { Sequelize } from "sequelize";
import { definePurchase, type PurchaseRow } from "./purchase";
import type { Table } from "./table";

export interface AccountModels {
	Purchase: Table<PurchaseRow>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
	return { Purchase: definePurchase(sequelize) };
}
