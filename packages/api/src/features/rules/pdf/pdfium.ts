import { readSync } from "node:fs";
import { open } from "node:fs/promises";
import { init } from "@embedpdf/pdfium";
import { unreadable } from "./unreadable";

/** PDFium's C API. Documents, pages and objects are pointers into its WebAssembly memory. */
export const pdfium = await init({});
pdfium.PDFiumExt_Init();

const runtime = pdfium.pdfium;

/** For the calls on each character and object: `pdfium` without its wrappers, which convert strings and take longer than the calls. */
export const directApi = runtime.wasmExports as typeof runtime.wasmExports &
	typeof pdfium;

const FPDF_ERR_PASSWORD = 4;
const OUTPUT_BYTE_COUNT = 256;

/** Receives the output parameters of every call. Read it before the next call. */
export const outputPointer = runtime.wasmExports.malloc(OUTPUT_BYTE_COUNT);

export function readOutputFloat(index: number): number {
	return runtime.HEAPF32[outputPointer / 4 + index] ?? 0;
}

export function readOutputString(
	write: (pointer: number, byteCount: number) => number,
): string {
	const byteCount = write(outputPointer, OUTPUT_BYTE_COUNT);
	return byteCount > 0 && byteCount <= OUTPUT_BYTE_COUNT
		? runtime.UTF8ToString(outputPointer)
		: "";
}

/** PDFium reads the file on demand, and keeps what it has read until the document is closed. */
export async function withDocument<T>(
	path: string,
	readDocument: (document: number) => T,
): Promise<T> {
	const file = await open(path);
	const { size } = await file.stat();
	const readBlock = runtime.addFunction(
		(_parameter: number, position: number, pointer: number, length: number) =>
			readSync(file.fd, runtime.HEAPU8, pointer, length, position),
		"iiiii",
	);
	// An FPDF_FILEACCESS struct: the file's length, the callback and its parameter.
	const fileAccess = runtime.wasmExports.malloc(12);
	runtime.HEAPU32.set([size, readBlock, 0], fileAccess / 4);
	const document = pdfium.FPDF_LoadCustomDocument(fileAccess, "");
	try {
		if (document) return readDocument(document);
		const isLocked = pdfium.FPDF_GetLastError() === FPDF_ERR_PASSWORD;
		throw unreadable(isLocked ? "locked" : "damaged");
	} finally {
		await file.close();
		pdfium.FPDF_CloseDocument(document);
		runtime.wasmExports.free(fileAccess);
		runtime.removeFunction(readBlock);
	}
}

/** `pageNumber` starts at 1. */
export function withPage<T>(
	document: number,
	pageNumber: number,
	readPage: (page: number) => T,
): T {
	const page = pdfium.FPDF_LoadPage(document, pageNumber - 1);
	if (!page) throw unreadable("damaged");
	try {
		return readPage(page);
	} finally {
		pdfium.FPDF_ClosePage(page);
	}
}
