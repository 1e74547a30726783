/** Keeps a server's log for assertions, and shows the errors, which explain a test's 500. */
export function keepLogLine(lines: string[], line: string) {
	lines.push(line);
	if (/^\{"level":[56]0/.test(line)) console.error(line);
}
