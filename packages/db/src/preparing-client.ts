import { hash } from "node:crypto";
import pg from "pg";

export const PREPARE_PREFIX = "/* prepare */ ";

/** Sequelize cannot name a statement, so this client names each one that starts with PREPARE_PREFIX. pg prepares a named statement once for each connection. */
export class PreparingClient extends pg.Client {
	override query(sql: unknown, ...rest: unknown[]): never {
		const statement =
			typeof sql === "string" && sql.startsWith(PREPARE_PREFIX)
				? { name: hash("sha1", sql), text: sql }
				: sql;
		// `never` is the only return type that satisfies all of pg's overloads.
		return Reflect.apply(super.query, this, [statement, ...rest]) as never;
	}
}
