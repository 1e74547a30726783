import type { z } from "zod";
import { invalid } from "./api-error";
import type { CheckedInput, Route } from "./define-route";

// Used only where a shape brings no message of its own.
const nameTheField: z.core.$ZodErrorMap = (issue) => {
	if (issue.code === "invalid_key") return issue.issues[0]?.message;
	const field = issue.path?.length
		? `"${issue.path.join(".")}"`
		: "The request";
	return `${field} is ${issue.input === undefined ? "missing" : "not valid"}`;
};

/** Checks a request against its route, and refuses it with the first fault. */
export function checkInput<R extends Route>(
	route: R,
	input: { params?: unknown; query?: unknown; body?: unknown },
): CheckedInput<R> {
	const checked: Record<string, unknown> = {};
	for (const part of ["params", "query", "body"] as const) {
		const result = route[part]?.safeParse(input[part] ?? {}, {
			error: nameTheField,
		});
		if (!result) continue;
		if (!result.success)
			throw invalid(
				result.error.issues[0]?.message ?? "The request is not valid",
			);
		checked[part] = result.data;
	}
	return checked as CheckedInput<R>;
}
