import { isUtf8 } from "node:buffer";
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

/** Consecutive character references from 128 to 249, escaped once or twice. */
const BYTE_REFERENCES = /(?:&(?:amp;)?#(?:12[89]|1[3-9]\d|2[0-4]\d);){2,}/g;

/** BoardGameGeek writes some characters as one reference for each UTF-8 byte, such as `&#195;&#188;` for ü. */
function decodeByteReferences(raw: string): string {
	return raw.replace(BYTE_REFERENCES, (references) => {
		const bytes = Buffer.from(references.match(/\d+/g)?.map(Number) ?? []);
		return isUtf8(bytes) ? bytes.toString() : references;
	});
}

/** BoardGameGeek stores text as HTML, and escapes that once more for XML. */
function unescape(raw: unknown): string {
	return typeof raw === "string"
		? decodeHTMLStrict(decodeXML(decodeByteReferences(raw))).trim()
		: "";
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
