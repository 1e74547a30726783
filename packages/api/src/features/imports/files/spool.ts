import { appendFileSync, fstatSync } from "node:fs";
import type { FileHandle } from "node:fs/promises";
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import { promisify } from "node:util";
import { brotliCompressSync, brotliDecompress, constants } from "node:zlib";
import { MEGABYTE } from "@lidlift/core/limits";
import { CHUNK_SIZE } from "../chunk-scope";

/** The location of compressed JSON lines in the spool. */
interface SpoolChunk {
	position: number;
	length: number;
}

/** One list of records in a spool: a temporary file of chunks, of which a reader holds only a few at a time. */
export interface SpoolSection {
	recordCount: number;
	chunks: SpoolChunk[];
}

/** A play can take megabytes, so a chunk is bounded by its JSON as well as by CHUNK_SIZE. */
const MAX_CHUNK_LENGTH = 2 * MEGABYTE;
const RECORDS_PER_TASK = 20;

const decompress = promisify(brotliDecompress);

export class SectionWriter<T> {
	readonly section: SpoolSection = { recordCount: 0, chunks: [] };
	private pendingJson: string[] = [];
	private pendingLength = 0;

	constructor(private readonly spool: FileHandle) {}

	append(record: T): void {
		const json = JSON.stringify(record);
		this.section.recordCount += 1;
		this.pendingJson.push(json);
		this.pendingLength += json.length;
		if (
			this.pendingJson.length === CHUNK_SIZE ||
			this.pendingLength > MAX_CHUNK_LENGTH
		)
			this.flush();
	}

	finish(): SpoolSection {
		if (this.pendingJson.length > 0) this.flush();
		return this.section;
	}

	private flush(): void {
		const bytes = brotliCompressSync(this.pendingJson.join("\n"), {
			params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
		});
		const position = fstatSync(this.spool.fd).size;
		appendFileSync(this.spool.fd, bytes);
		this.section.chunks.push({ position, length: bytes.length });
		this.pendingJson = [];
		this.pendingLength = 0;
	}
}

export function writeSection<T>(spool: FileHandle, records: T[]): SpoolSection {
	const writer = new SectionWriter<T>(spool);
	for (const record of records) writer.append(record);
	return writer.finish();
}

async function readChunk<T>(
	spool: FileHandle,
	{ position, length }: SpoolChunk,
): Promise<T[]> {
	const { buffer } = await spool.read({
		buffer: Buffer.alloc(length),
		position,
	});
	const lines = (await decompress(buffer, { chunkSize: MEGABYTE }))
		.toString()
		.split("\n");
	const records: T[] = [];
	for (const line of lines) {
		if (records.length % RECORDS_PER_TASK === 0) await setImmediate();
		records.push(JSON.parse(line));
	}
	return records;
}

/** Parses the next chunk in short tasks, which run while the caller waits for the database. */
export function readChunks<T>(
	spool: FileHandle,
	{ chunks }: SpoolSection,
): AsyncIterable<T[]> {
	return Readable.from(chunks).map(
		(chunk: SpoolChunk) => readChunk<T>(spool, chunk),
		{ concurrency: 2 },
	);
}
