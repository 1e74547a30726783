import { Readable } from "node:stream";

/** Counted in bytes: in object mode the stream would read sixteen pages ahead of a slow reader. */
export function textStream(pieces: AsyncIterable<string | Buffer>): Readable {
	return Readable.from(pieces, { objectMode: false });
}
