import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { invalid } from "@lidlift/core/http/api-error";

const DETECT_OPTIONS = {
	encodingEra: chardet.EncodingEra.MODERN_WEB,
	preferSuperset: true,
	// The default reads only the first 200 KB, which may be all ASCII.
	maxBytes: Number.MAX_SAFE_INTEGER,
	// iconv-lite needs the byte order in the name, and plain ASCII can resemble the two escape encodings.
	excludeEncodings: ["utf-8-sig", "utf-16", "utf-7", "hz-gb-2312"],
};

export function decodeText(bytes: Buffer): string {
	const { encoding } = chardet.detect(bytes, DETECT_OPTIONS);
	if (!encoding || !iconv.encodingExists(encoding))
		throw invalid(
			"This file isn't text that can be read. If it is a spreadsheet, save it as CSV UTF-8.",
		);
	return iconv.decode(bytes, encoding);
}
