/** What was cut short by a crash counts as missing. */
export function parseStored<Value>(
	text: string | undefined,
): Value | undefined {
	try {
		return text === undefined ? undefined : (JSON.parse(text) as Value);
	} catch {
		return undefined;
	}
}
