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
