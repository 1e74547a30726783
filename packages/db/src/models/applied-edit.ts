import { DataTypes, type Sequelize } from "sequelize";
import { idColumn, keyColumn, type Table } from "./table";

export interface AppliedEditRow {
	profileId: string;
	id: string;
	outcome: unknown;
	mentionedIds: string[];
	appliedAt: Date;
}

export function defineAppliedEdit(
	sequelize: Sequelize,
): Table<AppliedEditRow, "profileId" | "id"> {
	return sequelize.define("applied_edits", {
		profileId: keyColumn(),
		id: idColumn(),
		outcome: DataTypes.JSON,
		appliedAt: DataTypes.DATE,
		mentionedIds: DataTypes.ARRAY(DataTypes.UUID),
	});
}
