import type { DataType } from "sequelize";
import type {
	Collection,
	FieldsOf,
} from "@lidlift/core/collections/define-collection";

export interface CollectionTable<C extends Collection = Collection> {
	tableName: string;
	/** The type of each field. The key, owner and sync columns follow from the collection's definition. */
	columns: Record<keyof FieldsOf<C>, DataType>;
}
