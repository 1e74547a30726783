import { invalid } from "@lidlift/core/refusal";
import chardet from "chardet";
import iconv from "iconv-lite";

const SAMPLE_BYTES = 64 * 1024;

/** chardet takes a third of a second a megabyte, so it gets the first part that is more than ASCII. */
function sampleOf(bytes: Buffer): Buffer {
	const first = Math.max(
		0,
		bytes.findIndex((byte) => byte > 0x7f),
	);
	const start = first - (first % (SAMPLE_BYTES / 2));
	return bytes.subarray(start, start + SAMPLE_BYTES);
}

export function decodeText(bytes: Buffer): string {
	const encoding = chardet.detect(sampleOf(bytes));
	if (!encoding || !iconv.encodingExists(encoding))
		throw invalid("This file's text can't be read. Save it as CSV UTF-8.");
	return iconv.decode(bytes, encoding);
}
