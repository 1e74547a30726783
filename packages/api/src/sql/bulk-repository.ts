import { Utils } from "sequelize";

export function toColumnName(field: string): string {
	return Utils.underscoredIf(field, true);
}

/** A select list that reads each field from its column in `alias`. */
export function selectFields(alias: string, fields: readonly string[]): string {
	return fields
		.map((field) => `${alias}."${toColumnName(field)}" AS "${field}"`)
		.join(", ");
}
