import { XMLBuilder } from "fast-xml-parser";

const builder = new XMLBuilder({
	ignoreAttributes: false,
	attributeNamePrefix: "_",
	suppressEmptyNode: true,
	suppressBooleanAttributes: false,
	format: true,
});

/** A key that begins with an underscore is an attribute. */
export function writeXml(document: object): string {
	return `<?xml version="1.0" encoding="utf-8"?>\n${builder.build(document)}`;
}
