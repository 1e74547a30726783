import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";

export interface Manuscript {
	title: string;
	columns?: number;
	/** One paragraph a line. "# " starts a heading and "## " a subheading. */
	pages: string[];
}

interface SetLine {
	text: string;
	font: string;
	size: number;
	spaceAbove: number;
}

const MARGIN = 40;
const TOP = 80;
const GUTTER = 16;
const LEADING = 1.25;
const STYLES = [
	{ mark: "# ", font: "Helvetica-Bold", size: 16 },
	{ mark: "## ", font: "Helvetica-Bold", size: 11 },
	{ mark: "", font: "Times-Roman", size: 11 },
];

export function drawPdf(
	draw: (pdf: PDFKit.PDFDocument) => void,
	options: PDFKit.PDFDocumentOptions = {},
) {
	const pdf = new PDFDocument({
		size: "A4",
		autoFirstPage: false,
		info: { CreationDate: new Date(0) },
		...options,
	});
	draw(pdf);
	pdf.end();
	return buffer(pdf);
}

/** Breaks lines as a typesetter does, with a hyphen in a long word that doesn't fit. */
function breakLines(text: string, fits: (line: string) => boolean) {
	const lines: string[] = [];
	let line = "";
	for (const word of text.split(" ")) {
		const head = /^[a-z]{8}/.test(word) ? word.slice(0, 4) : undefined;
		if (!line || fits(`${line} ${word}`)) line = `${line} ${word}`.trim();
		else if (head && fits(`${line} ${head}-`)) {
			lines.push(`${line} ${head}-`);
			line = word.slice(head.length);
		} else {
			lines.push(line);
			line = word;
		}
	}
	return [...lines, line];
}

function setLines(
	pdf: PDFKit.PDFDocument,
	page: string,
	width: number,
): SetLine[] {
	return page
		.trim()
		.split(/\n+/)
		.flatMap((paragraph) => {
			const { mark, font, size } = STYLES.find((style) =>
				paragraph.startsWith(style.mark),
			)!;
			pdf.font(font).fontSize(size);
			return breakLines(
				paragraph.slice(mark.length),
				(line) => pdf.widthOfString(line) <= width,
			).map((text, index) => ({
				text,
				font,
				size,
				spaceAbove: index === 0 ? size * 0.6 : 0,
			}));
		});
}

function drawColumns(pdf: PDFKit.PDFDocument, page: string, columns: number) {
	const pitch = (pdf.page.width - 2 * MARGIN + GUTTER) / columns;
	const lines = setLines(pdf, page, pitch - GUTTER);
	const linesPerColumn = Math.max(6, Math.ceil(lines.length / columns));
	let y = TOP;
	const placed = lines.map((line, index) => {
		y =
			index % linesPerColumn === 0
				? TOP
				: y + line.spaceAbove + line.size * LEADING;
		return {
			...line,
			y,
			x: MARGIN + pitch * Math.floor(index / linesPerColumn),
		};
	});
	for (const { text, font, size, x, y } of placed) {
		pdf
			.font(font)
			.fontSize(size)
			.text(text, x, y, { lineBreak: false, baseline: "alphabetic" });
	}
}

/** A PDF with columns, hyphenation, a running header and page numbers. */
export function rulebookPdf(
	{ title, columns = 2, pages }: Manuscript,
	options?: PDFKit.PDFDocumentOptions,
) {
	return drawPdf((pdf) => {
		pages.forEach((page, index) => {
			pdf.addPage().font("Helvetica").fontSize(8);
			pdf.text(`${title} rulebook`, MARGIN, 30, { lineBreak: false });
			pdf.text(String(index + 1), pdf.page.width / 2, pdf.page.height - 40, {
				lineBreak: false,
			});
			drawColumns(pdf, page, columns);
		});
	}, options);
}
