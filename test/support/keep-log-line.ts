/** Appends `line` to `lines` for assertions, and reports it if its level is error or fatal. */
export function keepLogLine(
	lines: string[],
	line: string,
	onErrorLine: (line: string) => void = console.error,
) {
	lines.push(line);
	if (/^\{"level":[56]0/.test(line)) onErrorLine(line);
}
