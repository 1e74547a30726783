export const OPERATORS = { plus: "+", minus: "−", times: "×" } as const;

/**
 * Returns a cell's text after a keypad press. `isFirstKey` is true until a key is pressed in that cell:
 * a digit then replaces `text`, and an operator continues from it.
 */
export function applyKey(
	text: string,
	key: string,
	isFirstKey: boolean,
): string {
	const isOperator = Object.values<string>(OPERATORS).includes(key);
	if (!isOperator) return isFirstKey ? key : text + key;
	const startsNegativeFactor =
		key === OPERATORS.minus && text.endsWith(OPERATORS.times);
	const operand = startsNegativeFactor ? text : text.replace(/[+−×-]+$/, "");
	return operand === "" && key === OPERATORS.times ? "" : operand + key;
}
