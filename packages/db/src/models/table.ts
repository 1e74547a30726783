import {
	DataTypes,
	type DataType,
	type Model,
	type ModelAttributeColumnOptions,
	type ModelStatic,
} from "sequelize";

/** A row with its model methods. `Needed` names the columns that the database has no default for. */
export type Instance<Row extends object, Needed extends keyof Row> = Model<
	Row,
	Partial<Row> & Pick<Row, Needed>
> &
	Row;

export type Table<
	Row extends object,
	Needed extends keyof Row = keyof Row,
> = ModelStatic<Instance<Row, Needed>>;

export function idColumn(): ModelAttributeColumnOptions {
	return {
		type: DataTypes.UUID,
		primaryKey: true,
		defaultValue: DataTypes.UUIDV4,
	};
}

/** A column that is part of the primary key. */
export function keyColumn(
	type: DataType = DataTypes.UUID,
): ModelAttributeColumnOptions {
	return { type, primaryKey: true };
}
