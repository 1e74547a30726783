import { createDatabase, queryOnce } from "./postgres";

const NO_SUCH_DATABASE = "3D000";

export async function ensureDatabase(databaseUrl: string): Promise<void> {
	try {
		await queryOnce(databaseUrl, "SELECT 1").catch((error) => {
			if (error.code !== NO_SUCH_DATABASE) throw error;
			return createDatabase(databaseUrl);
		});
	} catch (cause) {
		const { severity, message } = cause as Error & { severity?: string };
		const { host } = new URL(databaseUrl);
		throw new Error(
			severity
				? `PostgreSQL at ${host} says: ${message}. Set DATABASE_URL to a database that you may use.`
				: `PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL.`,
			{ cause },
		);
	}
}
