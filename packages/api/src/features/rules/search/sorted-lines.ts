const NEWLINE = "\n".charCodeAt(0);

/** Every line of `file` must end with a newline. */
export function readLine(file: Buffer, byteOffset: number): string {
	return file.toString("latin1", byteOffset, file.indexOf(NEWLINE, byteOffset));
}

/** Binary search for the byte offset of the first line that does not sort before `prefix`. */
function findLowerBound(file: Buffer, prefix: string): number {
	let low = 0;
	let high = file.length;
	while (low < high) {
		const middle = Math.floor((low + high) / 2);
		const lineStart = file.subarray(0, middle).lastIndexOf(NEWLINE) + 1;
		const line = readLine(file, lineStart);
		if (line < prefix) low = lineStart + line.length + 1;
		else high = lineStart;
	}
	return low;
}

/** The lines of `file` must be sorted by byte value. */
export function findLinesByPrefix(file: Buffer, prefix: string): string[] {
	const lines: string[] = [];
	let byteOffset = findLowerBound(file, prefix);
	while (byteOffset < file.length) {
		const line = readLine(file, byteOffset);
		if (!line.startsWith(prefix)) break;
		lines.push(line);
		byteOffset += line.length + 1;
	}
	return lines;
}
