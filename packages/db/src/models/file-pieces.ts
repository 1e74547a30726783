import { DataTypes, type Sequelize } from "sequelize";
import { keyColumn, type Table } from "./table";

export type PieceTable = Table<{
	fileId: string;
	position: number;
	bytes: Buffer;
}>;

/** A table of files in pieces, so that no process holds a whole file in one value. */
export function definePieceTable(
	sequelize: Sequelize,
	tableName: string,
	fileIdColumn: string,
): PieceTable {
	return sequelize.define(tableName, {
		fileId: { ...keyColumn(), field: fileIdColumn },
		position: keyColumn(DataTypes.INTEGER),
		bytes: DataTypes.BLOB,
	});
}
