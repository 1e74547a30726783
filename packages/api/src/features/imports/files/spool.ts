import { appendFileSync, fstatSync } from "node:fs";
import type { FileHandle } from "node:fs/promises";
import { constants, deflateSync, inflateSync } from "node:zlib";
import { MEGABYTE } from "@lidlift/core/limits";
import { CHUNK_SIZE } from "../chunk-scope";

/** One list of records in a spool: a temporary file of compressed chunks, of which a reader holds one at a time. */
export interface SpoolSection {
	recordCount: number;
	chunks: { position: number; length: number }[];
}

/** A play can take megabytes, so a chunk is bounded by its JSON as well as by CHUNK_SIZE. */
const MAX_CHUNK_LENGTH = 2 * MEGABYTE;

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
		const bytes = deflateSync(`[${this.pendingJson.join()}]`, {
			level: constants.Z_BEST_SPEED,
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

export async function* readChunks<T>(
	spool: FileHandle,
	{ chunks }: SpoolSection,
): AsyncGenerator<T[]> {
	for (const { position, length } of chunks) {
		const { buffer } = await spool.read({
			buffer: Buffer.alloc(length),
			position,
		});
		yield JSON.parse(inflateSync(buffer).toString());
	}
}
