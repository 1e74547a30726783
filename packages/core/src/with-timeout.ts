/** Rejects with `message` if `promise` has not settled within `timeoutMs`. The work behind `promise` is not cancelled. */
export function withTimeout<Result>(
	promise: Promise<Result>,
	timeoutMs: number,
	message = `Timed out after ${timeoutMs} ms`,
): Promise<Result> {
	return new Promise((resolve, reject) => {
		const timeoutId = setTimeout(() => reject(new Error(message)), timeoutMs);
		void promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
	});
}
