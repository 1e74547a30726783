import { buffer } from "node:stream/consumers";
import { constants, deflateRawSync, deflateSync } from "node:zlib";
import { ZipFile } from "yazl";
import { MEGABYTE } from "@lidlift/core/limits";

export function createArchive(json: string): Promise<Buffer> {
	const zip = new ZipFile();
	zip.addBuffer(Buffer.from(json), "lidlift.json");
	zip.end();
	return buffer(zip.outputStream);
}

/** A zip of about 1 KB for each of the `sizeMb` megabytes of nested arrays in it. */
export function createNestedJsonArchive(sizeMb: number): Promise<Buffer> {
	const depth = (sizeMb * MEGABYTE) / 2;
	return createArchive("[".repeat(depth) + "]".repeat(depth));
}

/** A zlib stream of `sizeMb` megabytes of spaces, made by repeating one compressed megabyte. */
function deflateSpaces(sizeMb: number): Buffer {
	const block = deflateRawSync(Buffer.alloc(MEGABYTE, " "), {
		finishFlush: constants.Z_FULL_FLUSH,
	});
	// Adler-32 of `length` bytes with the value 32.
	const length = BigInt(sizeMb * MEGABYTE);
	const checksum = Buffer.alloc(4);
	checksum.writeUInt16BE(
		Number((length + 16n * length * (length + 1n)) % 65521n),
	);
	checksum.writeUInt16BE(Number((1n + 32n * length) % 65521n), 2);
	return Buffer.concat([
		Buffer.from([0x78, 0x9c]),
		...Array<Buffer>(sizeMb).fill(block),
		deflateRawSync(""),
		checksum,
	]);
}

/** A small one-page PDF with `sizeMb` megabytes of content, which repeats one stream `partCount` times. */
export function createLargeStreamPdf(sizeMb: number, partCount = 1): Buffer {
	const stream = deflateSpaces(sizeMb / partCount).toString("latin1");
	const objects = [
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		`<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents [${"4 0 R ".repeat(partCount)}] >>`,
		`<< /Length ${stream.length} /Filter /FlateDecode >>\nstream\n${stream}\nendstream`,
	];
	let body = "%PDF-1.4\n";
	let xref = "xref\n0 5\n0000000000 65535 f \n";
	objects.forEach((object, index) => {
		xref += `${String(body.length).padStart(10, "0")} 00000 n \n`;
		body += `${index + 1} 0 obj\n${object}\nendobj\n`;
	});
	const trailer = `trailer\n<< /Size 5 /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`;
	return Buffer.from(body + xref + trailer, "latin1");
}

/** A PDF that cannot be opened without decoding `sizeMb` megabytes, from a cross-reference stream that is compressed twice. */
export function createLargeXrefPdf(sizeMb: number): Buffer {
	const stream = deflateSync(deflateSpaces(sizeMb)).toString("latin1");
	const header = "%PDF-1.5\n";
	const dictionary = `<< /Type /XRef /Size 2 /W [1 2 1] /Root 1 0 R /Length ${stream.length} /Filter [/FlateDecode /FlateDecode] >>`;
	return Buffer.from(
		`${header}1 0 obj\n${dictionary}\nstream\n${stream}\nendstream\nendobj\nstartxref\n${header.length}\n%%EOF`,
		"latin1",
	);
}

/** A play log of about 100 bytes a play, with Windows line ends and characters outside Latin-1. */
export function createPlayLogCsv(playCount: number): string {
	const rows = Array.from({ length: playCount }, (_, index) => {
		const day = new Date(Date.UTC(1990, 0, 1 + (index % 12_007)));
		const scores = [index % 151, index % 97, index % 89].join(", ");
		return `${day.toISOString().slice(0, 10)},Prototype ${index % 400},"Ana, Ben, Łucja","${scores}",45,Kitchen table,Evening number ${index}`;
	});
	return ["Date,Game,Players,Scores,Minutes,Location,Notes", ...rows].join(
		"\r\n",
	);
}
