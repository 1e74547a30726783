const TRIES = 3;
const DEADLOCK = "40P01";
const FOREIGN_KEY_VIOLATION = "23503";

/** PostgreSQL turned the work down because of another transaction, such as one that deleted an account. */
export function isConflict(error: unknown): boolean {
	const code = (error as { original?: { code?: string } } | null)?.original
		?.code;
	return code === DEADLOCK || code === FOREIGN_KEY_VIOLATION;
}

/** Runs a whole transaction again after a conflict. By then it sees what the other one did. */
export async function retryConflicts<T>(
	transact: () => Promise<T>,
): Promise<T> {
	for (let attempt = 1; ; attempt++) {
		try {
			return await transact();
		} catch (error) {
			if (attempt === TRIES || !isConflict(error)) throw error;
		}
	}
}
