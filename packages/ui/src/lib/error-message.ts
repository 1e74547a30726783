export function errorMessage(cause: unknown): string {
	if (typeof cause === "string") return cause;
	return cause instanceof Error && cause.message
		? cause.message
		: "Something went wrong. Try again.";
}
