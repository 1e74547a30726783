import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import { STALL_TIMEOUT_MS } from "./stall-timeout";

/** A body that is ready to send: a file, or JSON that PostgreSQL has already written. */
export class RawReply {
	constructor(
		private readonly body: string | Buffer | Readable,
		private readonly fileName?: string,
	) {}

	async sendTo(response: Response, mediaType: string): Promise<void> {
		if (this.fileName) response.attachment(this.fileName);
		response.type(mediaType);
		if (this.body instanceof Readable)
			await pipeline(this.body, response.setTimeout(STALL_TIMEOUT_MS));
		else response.send(this.body);
	}
}
