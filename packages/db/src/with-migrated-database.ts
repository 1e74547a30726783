import type { ConnectionError } from "sequelize";
import { connectDatabase, type Database } from "./database";
import { migrate } from "./migrate";

/** Matches Node's codes for a failed certificate verification, such as SELF_SIGNED_CERT_IN_CHAIN. */
const CERTIFICATE_ERROR_CODE = /CERT|LEAF_SIGNATURE/;

const CERTIFICATE_ADVICE =
	"Unlike psql, Lidlift verifies the database's certificate and host name under sslmode=require. " +
	"For a private CA, add sslrootcert=/path/to/ca.pem to the URL. To encrypt without verifying, use sslmode=no-verify.";

function throwConnectionError(cause: ConnectionError): never {
	// Node gives no message when every address of a host refuses.
	const message = `DATABASE_URL can't be used (${cause.message || "connection refused"})`;
	const code =
		(cause.original as NodeJS.ErrnoException | undefined)?.code ?? "";
	throw new Error(
		CERTIFICATE_ERROR_CODE.test(code)
			? `${message}. ${CERTIFICATE_ADVICE}`
			: message,
		{ cause },
	);
}

/** Applies pending migrations, runs `work` and disconnects. Queries have no timeout, because a migration can take minutes. */
export async function withMigratedDatabase<Result>(
	url: string,
	work: (db: Database) => Promise<Result>,
): Promise<Result> {
	const db = connectDatabase(url);
	try {
		await db.sequelize.authenticate().catch(throwConnectionError);
		await migrate(db);
		return await work(db);
	} finally {
		await db.sequelize.close();
	}
}
