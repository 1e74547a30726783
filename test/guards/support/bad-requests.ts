import { z } from "zod";
import type { Route } from "@lidlift/core/http/define-route";
import { editHeaders, PROFILE_HEADER } from "@lidlift/core/http/headers";
import { createCsvFile } from "./sample-files";
import type { RequestInput } from "./send-request";

export interface BadRequest {
	description: string;
	input: RequestInput;
}

type FieldPath = (string | number)[];

const BAD_VALUES: Record<string, unknown> = {
	null: null,
	boolean: true,
	zero: 0,
	"negative number": -1,
	fraction: 1.000000001,
	"tiny fraction": 5e-324,
	"int32 overflow": 2 ** 31,
	"largest safe integer": Number.MAX_SAFE_INTEGER,
	"largest double": Number.MAX_VALUE,
	"empty string": "",
	"punctuation only": "?!&|:*()",
	NUL: "a\0b",
	"lone high surrogate": "a\ud83d",
	"lone low surrogate": "\ude00a",
	"SQL and pattern syntax": `'"\\%_ $1 $name $$ :name ? {a,b} \\`,
	"line breaks": "a\r\nb: c",
	"prototype key": "__proto__",
	"text that expands when normalized": "\ufdfa".repeat(300),
	"long word": "x".repeat(5_001),
	"30 February": "2026-02-30",
	"year zero": "0000-01-01",
	"timestamp in year zero": "0000-01-01T00:00:00Z",
	"timestamp at the end of 9999": "9999-12-31T23:59:59.9999999Z",
	"unknown id": "00000000-0000-0000-0000-000000000000",
	array: ["a", "a"],
	"empty array": [],
	"object with a NUL key": { "a\0": 1 },
	"object with prototype keys": JSON.parse('{"__proto__":1,"toString":1}'),
};

const BAD_JSON: Record<string, string> = {
	truncated: '{"name":',
	"not JSON": "name=Azul",
	null: "null",
	array: "[]",
	"number overflow": '{"rating":1e999,"year":1e999,"durationMin":1e999}',
	"deep nesting": `{"name":${"[".repeat(100_000)}${"]".repeat(100_000)}}`,
};

const BAD_BODY_HEADERS: Record<string, string>[] = [
	{ "Content-Type": "application/json; charset=unknown" },
	{ "Content-Type": "application/json", "Content-Encoding": "gzip" },
	{ "Content-Type": "application/json", "Content-Encoding": "unknown" },
	{ "Content-Type": "multipart/form-data" },
	{ "Content-Type": "multipart/mixed; boundary=b" },
	{ "Content-Type": ";;" },
];

const BAD_HEADER_VALUES = [
	"",
	"-1",
	"1e400",
	"9007199254740991",
	"%E0%A4%A",
	"ÿ",
];

function formatPart(disposition: string, content = "Name\nAzul"): string {
	return `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
}

const FILE_PART = formatPart('name="file"; filename="a.csv"');

const BAD_MULTIPART: Record<string, string> = {
	"no parts": "--b--",
	"no closing boundary": FILE_PART,
	"malformed part header": "--b\r\n no header\r\n\r\n\r\n--b--",
	"two files": `${FILE_PART}${FILE_PART}--b--`,
	"file in another field": `${formatPart('name="other"; filename="a"')}--b--`,
	"text in the file field": `${formatPart('name="file"')}--b--`,
	"empty field name": `${formatPart('name=""')}${FILE_PART}--b--`,
	"huge array index": `${formatPart('name="mapping[columns][4294967294]"')}${FILE_PART}--b--`,
	"too many fields": `${formatPart('name="a"').repeat(1_000)}--b--`,
	"NUL in the file name": `${formatPart(`name="file"; filename*=utf-8''a%00b`)}--b--`,
};

/** The path of every field, array element and record value that the schema describes. */
function listFieldPaths(schema: z.core.JSONSchema._JSONSchema): FieldPath[] {
	if (typeof schema === "boolean") return [];
	const { properties = {}, items, additionalProperties, anyOf = [] } = schema;
	const children: [string | number, z.core.JSONSchema._JSONSchema][] =
		Object.entries(properties);
	if (items && !Array.isArray(items)) children.push([0, items]);
	if (additionalProperties) children.push(["key", additionalProperties]);
	return [
		...children.flatMap(([key, child]) => [
			[key],
			...listFieldPaths(child).map((path) => [key, ...path]),
		]),
		...anyOf.flatMap(listFieldPaths),
	];
}

function replaceAtPath(
	target: unknown,
	[key, ...rest]: FieldPath,
	value: unknown,
): unknown {
	if (key === undefined) return value;
	const copy: Record<string | number, unknown> = Object.assign(
		typeof key === "number" ? [] : {},
		target,
	);
	copy[key] = replaceAtPath(copy[key], rest, value);
	return copy;
}

function generateBadFields(route: Route, valid: RequestInput): BadRequest[] {
	const paths = (["params", "query", "body"] as const).flatMap((part) => {
		const schema = route[part];
		if (!schema) return [];
		const jsonSchema = z.toJSONSchema(schema, {
			io: "input",
			unrepresentable: "any",
		});
		return listFieldPaths(jsonSchema).map((path) => [part, ...path]);
	});
	return paths.flatMap((path) =>
		Object.entries(BAD_VALUES).map(([name, value]) => ({
			description: `${path.join(".")}: ${name}`,
			input: replaceAtPath(valid, path, value) as RequestInput,
		})),
	);
}

function generateBadHeaders(route: Route, valid: RequestInput): BadRequest[] {
	const names = [
		PROFILE_HEADER,
		...(route.edit ? Object.values(editHeaders) : []),
	];
	return BAD_HEADER_VALUES.flatMap((value) => [
		{ Authorization: `Bearer ${value}.${value}` },
		...names.map((name) => ({ [name]: value })),
	]).map((headers) => ({
		description: JSON.stringify(headers),
		input: { ...valid, headers },
	}));
}

function generateRawBodies(
	valid: RequestInput,
	contentType: string,
	bodies: Record<string, string>,
): BadRequest[] {
	return Object.entries(bodies).map(([name, rawBody]) => ({
		description: `${contentType}: ${name}`,
		input: { ...valid, rawBody, headers: { "Content-Type": contentType } },
	}));
}

function generateBadBodies(route: Route, valid: RequestInput): BadRequest[] {
	if (route.method === "get") return [];
	return [
		...BAD_BODY_HEADERS.map((headers) => ({
			description: JSON.stringify(headers),
			input: { ...valid, rawBody: "{}", headers },
		})),
		...generateRawBodies(valid, "application/json", BAD_JSON),
	];
}

function generateBadUploads(route: Route, valid: RequestInput): BadRequest[] {
	if (!route.file) return [];
	const { file = createCsvFile() } = valid;
	const badFiles = {
		empty: new File([], file.name),
		truncated: new File([file.slice(0, Math.floor(file.size / 2))], file.name),
		"NUL bytes": new File([new Uint8Array(1_000)], file.name),
		"zip signature only": new File(["PK\x03\x04"], file.name),
		"long name": new File([file], "ü".repeat(2_000)),
	};
	return [
		...generateRawBodies(
			valid,
			"multipart/form-data; boundary=b",
			BAD_MULTIPART,
		),
		...Object.entries(badFiles).map(([name, badFile]) => ({
			description: `file: ${name}`,
			input: { ...valid, file: badFile },
		})),
	];
}

/** Variants of a valid request with one defect each. The fields come from the route's schemas, so new ones are covered. */
export function generateBadRequests(
	route: Route,
	valid: RequestInput,
): BadRequest[] {
	return [
		...generateBadFields(route, valid),
		...generateBadBodies(route, valid),
		...generateBadUploads(route, valid),
		...generateBadHeaders(route, valid),
	];
}
