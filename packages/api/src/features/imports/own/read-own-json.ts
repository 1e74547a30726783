import { JSONParser, TokenType } from "@streamparser/json";
import { readExportedJson, readExportedPlay } from "@lidlift/core/export/json";
import {
	toImportBatch,
	toSourcePlay,
} from "@lidlift/core/export/to-import-batch";
import { invalid, type ApiError } from "@lidlift/core/http/api-error";
import type { ImportBatch, SourcePlay } from "@lidlift/core/imports/batch";
import { MEGABYTE } from "@lidlift/core/limits";

// Both are several times what a record within the limits can reach.
const MAX_DEPTH = 32;
const MAX_RECORD_BYTES = 8 * MEGABYTE;
/** Everything but the plays is held in memory. This is enough for 50,000 games. */
const MAX_RETAINED_VALUE_COUNT = 2_000_000;

/** A record is an element of a top-level list, such as a game or a play. */
const RECORD_DEPTH = 2;

const DEPTH_CHANGES: Partial<Record<TokenType, number>> = {
	[TokenType.LEFT_BRACE]: 1,
	[TokenType.LEFT_BRACKET]: 1,
	[TokenType.RIGHT_BRACE]: -1,
	[TokenType.RIGHT_BRACKET]: -1,
};

export function createNotArchiveError(): ApiError {
	return invalid(
		"This file is not a Lidlift archive. If it is a spreadsheet, save it as CSV first.",
	);
}

/** Undefined unless the JSON is our own export. */
export function readOwnJson(json: unknown): ImportBatch | undefined {
	const data = readExportedJson(json);
	return data && toImportBatch(data);
}

/** Yields the plays of an archive's JSON as they are parsed, and then the rest of the document. */
export async function* streamOwnJson(
	stream: AsyncIterable<Buffer>,
): AsyncGenerator<ImportBatch> {
	const parser = new JSONParser();
	const pendingPlays: SourcePlay[] = [];
	let document: unknown;
	let depth = 0;
	let playCount = 0;
	let retainedValueCount = 0;
	let bytesSinceRecord = 0;

	parser.onToken = ({ token }) => {
		depth += DEPTH_CHANGES[token] ?? 0;
		if (depth > MAX_DEPTH) throw createNotArchiveError();
	};
	parser.onValue = ({ value, parent, stack }) => {
		const root = stack[1];
		if (
			root?.key !== "plays" &&
			++retainedValueCount > MAX_RETAINED_VALUE_COUNT
		)
			throw createNotArchiveError();
		if (stack.length === 0) document = value;
		if (stack.length !== RECORD_DEPTH) return;
		bytesSinceRecord = 0;
		if (root?.key !== "plays" || !Array.isArray(parent)) return;
		// Keeps the document from accumulating its plays.
		parent.pop();
		pendingPlays.push(
			toSourcePlay(readExportedPlay(root.value, value, playCount++)),
		);
	};

	for await (const bytes of stream) {
		bytesSinceRecord += bytes.length;
		if (bytesSinceRecord > MAX_RECORD_BYTES) throw createNotArchiveError();
		parser.write(bytes);
		yield { plays: pendingPlays.splice(0) };
	}
	if (!parser.isEnded) parser.end();

	const batch = readOwnJson(document);
	if (!batch) throw createNotArchiveError();
	yield batch;
}
