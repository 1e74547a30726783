import type { UseMutationResult } from "@tanstack/react-query";

/** Wraps a field's `onChange`, so that the error of `mutation` is not shown beside a value that did not cause it. */
export function resetErrorOnChange(
	mutation: Pick<UseMutationResult, "isError" | "reset">,
	onChange: (text: string) => void,
): (text: string) => void {
	return (text) => {
		onChange(text);
		if (mutation.isError) mutation.reset();
	};
}
