import sharp, { type Sharp } from "sharp";
import { pdfium, withDocument, withPage } from "./pdfium";

export interface PageRequest {
	path: string;
	pageNumber: number;
}

/** A page prepared for optical character recognition. */
export interface PageScan {
	png: Uint8Array;
	width: number;
	height: number;
	pixelsPerPoint: number;
}

/** 180 dots an inch on A4, which is sharp at the reader's zoom levels. */
const DISPLAY_PIXEL_COUNT = 3_000_000;
const SCAN_PIXEL_COUNT = 5_000_000;
/** The largest texture that every phone can draw. */
const MAX_IMAGE_SIDE = 4096;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

sharp.cache(false);

function drawPage(
	page: number,
	pixelCount: number,
): Omit<PageScan, "png"> & { image: Sharp } {
	const pageWidth = pdfium.FPDF_GetPageWidthF(page);
	const pageHeight = pdfium.FPDF_GetPageHeightF(page);
	const pixelsPerPoint = Math.min(
		Math.sqrt(pixelCount / (pageWidth * pageHeight)),
		MAX_IMAGE_SIDE / Math.max(pageWidth, pageHeight),
	);
	const width = Math.max(1, Math.round(pageWidth * pixelsPerPoint));
	const height = Math.max(1, Math.round(pageHeight * pixelsPerPoint));

	const bitmap = pdfium.FPDFBitmap_Create(width, height, 1);
	try {
		pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
		pdfium.FPDF_RenderPageBitmap(
			bitmap,
			page,
			0,
			0,
			width,
			height,
			0,
			FPDF_REVERSE_BYTE_ORDER,
		);
		const start = pdfium.FPDFBitmap_GetBuffer(bitmap);
		const rgba = pdfium.pdfium.HEAPU8.slice(start, start + width * height * 4);
		const image = sharp(rgba, {
			raw: { width, height, channels: 4 },
		}).removeAlpha();
		return { image, width, height, pixelsPerPoint };
	} finally {
		pdfium.FPDFBitmap_Destroy(bitmap);
	}
}

function renderPage(
	{ path, pageNumber }: PageRequest,
	pixelCount: number,
): Promise<ReturnType<typeof drawPage>> {
	return withDocument(path, (document) =>
		withPage(document, pageNumber, (page) => drawPage(page, pixelCount)),
	);
}

export async function renderWebp(request: PageRequest): Promise<Uint8Array> {
	const { image } = await renderPage(request, DISPLAY_PIXEL_COUNT);
	return image.webp({ quality: 75, effort: 1 }).toBuffer();
}

export async function renderScan(request: PageRequest): Promise<PageScan> {
	const { image, ...size } = await renderPage(request, SCAN_PIXEL_COUNT);
	return {
		...size,
		png: await image
			.toColourspace("b-w")
			.png({ compressionLevel: 1 })
			.toBuffer(),
	};
}
