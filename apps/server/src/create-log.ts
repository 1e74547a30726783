import { pino, type DestinationStream, type Logger } from "pino";

interface Fault extends Error {
	code?: unknown;
	/** Set by PostgreSQL. */
	severity?: string;
	constraint?: string;
	/** Set by Sequelize, to the driver's error. */
	original?: Fault;
}

/**
 * Picks what is safe to keep. Errors carry SQL parameters and request bodies as fields,
 * and a database's message can quote the value that it refused.
 */
function describe(error: unknown): object {
	if (!(error instanceof Error)) return { type: typeof error };
	const { code, severity, constraint } =
		(error as Fault).original ?? (error as Fault);
	return {
		type: error.name,
		code,
		constraint,
		message: severity ? undefined : error.message,
		stack: error.stack?.replace(error.message, "").match(/(?<=^ +at ).*/gm),
		cause: error.cause ? describe(error.cause) : undefined,
	};
}

export function createLog(destination?: DestinationStream): Logger {
	return pino({ serializers: { err: describe } }, destination);
}
