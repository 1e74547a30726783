import { chunk } from "es-toolkit";
import { z } from "zod";
import { invalid } from "../http/api-error";
import {
	exportedData,
	FORMAT_NAME,
	FORMAT_VERSION,
	type ExportedData,
	type ExportedPlay,
} from "./format";
import { exportedRules, type ExportedRules } from "./rules-format";

const envelope = z.object({
	format: z.literal(FORMAT_NAME),
	version: z.number(),
});

const ROWS_PER_PAGE = 100;

/** The elements of one JSON array, a page at a time. */
async function* serializePages(
	pages: Iterable<readonly object[]> | AsyncIterable<readonly object[]>,
): AsyncGenerator<string> {
	let separator = "";
	for await (const rows of pages) {
		if (rows.length === 0) continue;
		yield separator + rows.map((row) => `\n${JSON.stringify(row)}`).join();
		separator = ",";
	}
}

/** The file in pieces, with a game or play on each line. */
export async function* exportJson(
	{ profile, games, records = [] }: Omit<ExportedData, "plays">,
	playPages: AsyncIterable<readonly ExportedPlay[]>,
): AsyncGenerator<string> {
	const head = {
		format: FORMAT_NAME,
		version: FORMAT_VERSION,
		exportedAt: new Date(),
		profile,
	};
	yield `${JSON.stringify(head).slice(0, -1)},\n"games":[`;
	yield* serializePages(chunk(games, ROWS_PER_PAGE));
	yield '\n],\n"records":[';
	yield* serializePages(chunk(records, ROWS_PER_PAGE));
	yield '\n],\n"plays":[';
	yield* serializePages(playPages);
	yield "\n]}\n";
}

function refuseLaterVersion(json: unknown): void {
	const version = envelope.safeParse(json).data?.version ?? FORMAT_VERSION;
	if (version > FORMAT_VERSION)
		throw invalid(
			"This export was made by a newer Lidlift than this server runs",
		);
}

function parseAtPath<T>(
	schema: z.ZodType<T>,
	json: unknown,
	path: PropertyKey[],
): T {
	const { data, error } = schema.safeParse(json);
	if (!error) return data;
	const issuePath = [...path, ...(error.issues[0]?.path ?? [])];
	throw invalid(`This Lidlift export is damaged at ${issuePath.join(".")}`);
}

/** Undefined unless the JSON is our own export. */
export function readExportedJson(json: unknown): ExportedData | undefined {
	if (!envelope.safeParse(json).success) return undefined;
	refuseLaterVersion(json);
	return parseAtPath(exportedData, json, []);
}

/** For a streaming reader: validates `plays[index]` of a `document` that is still incomplete. */
export function readExportedPlay(
	document: unknown,
	play: unknown,
	index: number,
): ExportedPlay {
	if (index === 0) refuseLaterVersion(document);
	return parseAtPath(exportedData.shape.plays.element, play, ["plays", index]);
}

export function readExportedRules(json: unknown): ExportedRules {
	return parseAtPath(exportedRules, json, ["rules"]);
}
