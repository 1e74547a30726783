import { decodeHTMLStrict, decodeXML } from "entities";
import { XMLParser } from "fast-xml-parser";

export type XmlElement = Record<string, unknown>;

// Values stay text: there are games named "011" and "1817".
const parser = new XMLParser({
	ignoreAttributes: false,
	attributeNamePrefix: "@",
	parseTagValue: false,
	processEntities: false,
	alwaysCreateTextNode: true,
	isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

/** Ill-formed XML is a document with nothing in it. */
export function parseXml(xml: string): XmlElement {
	try {
		return parser.parse(xml);
	} catch {
		return {};
	}
}

/** BoardGameGeek stores text as HTML, and escapes that once more for XML. */
function unescape(raw: unknown): string {
	return typeof raw === "string" ? decodeHTMLStrict(decodeXML(raw)).trim() : "";
}

export function children(
	parent: XmlElement | undefined,
	name: string,
): XmlElement[] {
	return (parent?.[name] as XmlElement[] | undefined) ?? [];
}

export function child(
	parent: XmlElement | undefined,
	...path: string[]
): XmlElement | undefined {
	return path.reduce((element, name) => children(element, name)[0], parent);
}

export function textOf(element: XmlElement | undefined): string {
	return unescape(element?.["#text"]);
}

export function attribute(
	element: XmlElement | undefined,
	name = "value",
): string {
	return unescape(element?.[`@${name}`]);
}

/** 0, "N/A" and a missing attribute are all unknown. */
export function numberIn(
	element: XmlElement | undefined,
	name = "value",
): number | null {
	return Number(attribute(element, name)) || null;
}
