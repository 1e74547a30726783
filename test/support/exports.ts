import { buffer } from "node:stream/consumers";
import Papa from "papaparse";
import { fromBufferPromise } from "yauzl";
import { exportRoutes, type ArchivePart } from "@lidlift/core/export/routes";
import type { ApiClient } from "@lidlift/sync/api-client";

export async function download(
	person: ApiClient,
	route: keyof typeof exportRoutes,
	query?: ArchivePart,
) {
	const bytes = await person.call(
		exportRoutes[route],
		{ query },
		{ responseType: "arraybuffer" },
	);
	return Buffer.from(bytes as ArrayBuffer);
}

export function csvRows(csv: Buffer | string) {
	return Papa.parse<Record<string, string>>(csv.toString(), {
		header: true,
		skipEmptyLines: true,
	}).data;
}

export async function unzip(bytes: Buffer) {
	const zip = await fromBufferPromise(bytes);
	const files: Record<string, Buffer> = {};
	for await (const entry of zip.eachEntry())
		files[entry.fileName] = await buffer(
			await zip.openReadStreamPromise(entry),
		);
	return files;
}
