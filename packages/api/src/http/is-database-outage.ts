import { ConnectionError } from "sequelize";

interface DatabaseError extends Error {
	code?: unknown;
	/** Set by PostgreSQL. FATAL means that it refused or terminated the connection. */
	severity?: string;
	/** Set by Sequelize, to the driver's error. */
	original?: unknown;
}

// SQLSTATE codes for connection failures, too many connections and shutdown, and socket error codes.
const OUTAGE_CODE =
	/^(08...|53300|57P0.|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH)$/;
// The pg driver sets no code on a query whose connection has closed or timed out.
const CLOSED_CONNECTION_MESSAGE =
	/^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded when trying to connect)/;

/** True if `error` or one of its causes is a lost or refused connection, so a retry can succeed. */
export function isDatabaseOutage(error: unknown): boolean {
	if (!(error instanceof Error)) return false;
	const { code, severity, original } = error as DatabaseError;
	return (
		error instanceof ConnectionError ||
		severity === "FATAL" ||
		OUTAGE_CODE.test(String(code)) ||
		CLOSED_CONNECTION_MESSAGE.test(error.message) ||
		isDatabaseOutage(original ?? error.cause)
	);
}
