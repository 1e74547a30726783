/** An answer of "no" with a message fit for the screen. Servers throw it, and the API client throws it again. */
export class ApiError extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
	) {
		super(message);
		this.name = "ApiError";
	}
}

/** Also the answer for what exists but is someone else's, so that ids reveal nothing. */
export function notFound(thing: string): ApiError {
	return new ApiError(404, "not_found", `${thing} not found`);
}

export function invalid(message: string): ApiError {
	return new ApiError(400, "invalid", message);
}

export function isNotFound(error: unknown): boolean {
	return error instanceof ApiError && error.status === 404;
}

/** True if retrying the request cannot succeed. A 401 concerns the session, and 408, 429 and 5xx are transient. */
export function isFinalApiError(error: unknown): error is ApiError {
	return (
		error instanceof ApiError &&
		error.status < 500 &&
		![401, 408, 429].includes(error.status)
	);
}
