import { register } from "tsx/esm/api";

// A thread does not inherit the loader that lets Node read TypeScript.
register();
const { Refusal } = await import("@lidlift/core/refusal");

export default async function runTask({ moduleUrl, name, input }) {
	const tasks = await import(moduleUrl);
	try {
		return { value: await tasks[name](input) };
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		// A thrown error loses its class and fields on the way out of a thread.
		return { refusal: [error.status, error.code, error.message] };
	}
}
