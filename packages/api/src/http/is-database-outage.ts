import { ConnectionError } from "sequelize";

// PostgreSQL's classes for connection faults, too many connections and shutdown, and the socket's own errors.
const OUTAGE_CODE = /^(08...|53300|57P0.|ECONNREFUSED|ECONNRESET|EPIPE)$/;

/** The database was out of reach, so the same request may well succeed in a moment. */
export function isDatabaseOutage(error: unknown): boolean {
	if (!(error instanceof Error)) return false;
	const { code, original } = error as { code?: unknown; original?: unknown };
	return (
		error instanceof ConnectionError ||
		OUTAGE_CODE.test(String(code)) ||
		isDatabaseOutage(original ?? error.cause)
	);
}
