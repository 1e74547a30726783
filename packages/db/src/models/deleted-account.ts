import { DataTypes, type Sequelize } from "sequelize";
import type { Table } from "./table";

export function defineDeletedAccount(
	sequelize: Sequelize,
): Table<{ idHash: Buffer }> {
	return sequelize.define("deleted_accounts", {
		idHash: { type: DataTypes.BLOB, primaryKey: true },
	});
}
