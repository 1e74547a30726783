/** An answer of "no" with a message fit for the screen. Servers throw it, and the API client throws it again. */
export class Refusal extends Error {
	constructor(
		readonly status: number,
		readonly code: string,
		message: string,
	) {
		super(message);
		this.name = "Refusal";
	}
}

/** Also the answer for what exists but is someone else's, so that ids reveal nothing. */
export function notFound(thing: string): Refusal {
	return new Refusal(404, "not_found", `${thing} not found`);
}

export function invalid(message: string): Refusal {
	return new Refusal(400, "invalid", message);
}

export function isNotFound(error: unknown): boolean {
	return error instanceof Refusal && error.status === 404;
}

/** True if retrying the request cannot succeed. A 401 concerns the session, and 408, 429 and 5xx are transient. */
export function isFinalRefusal(error: unknown): error is Refusal {
	return (
		error instanceof Refusal &&
		error.status < 500 &&
		![401, 408, 429].includes(error.status)
	);
}
