import { clamp, round } from "es-toolkit";
import type { Box } from "@lidlift/core/rules/schemas";
import type { PageWords, Word } from "../layout/lines";
import { BULLET } from "../layout/prose";
import { readTextClips } from "./clipping";
import {
	getBounds,
	overlaps,
	type Bounds,
	type Point,
	type Transform,
} from "./geometry";
import { restoreLigature, UNMAPPED } from "./ligatures";
import {
	directApi,
	outputPointer,
	pdfium,
	readOutputFloat,
	readOutputString,
} from "./pdfium";

/** What the characters of one text object have in common. */
interface TextStyle extends Pick<Word, "font" | "size" | "baseline"> {
	object: number;
	/** The axis of page space that is nearest to the writing direction, as a unit vector. */
	direction: Point;
	isTilted: boolean;
	isPainted: boolean;
	isIconFont: boolean;
	clips: Bounds[];
}

/** One word: the characters with the indexes `first` to `last`. */
interface CharacterRun {
	text: string;
	first: number;
	last: number;
	/** That of its second character, which is neither a drop capital nor a footnote mark. */
	style: TextStyle;
}

const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
/** PDFium's code for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;
const MAX_CODE_POINT = 0x10ffff;
/** In radians. Text at a greater angle to the page's edges is part of a picture, unless it is a large title. */
const MAX_TILT = 0.05;
const MAX_TITLE_TILT = 0.15;
const MIN_TITLE_SIZE = 18;
const MIN_SPACE_EMS = 0.05;

const ICON_FONT = /dingbat|wingding|webding|icons?\b/i;
const PRIVATE_USE = /\p{Co}/u;
const WHITESPACE = /\s/;
const NO_CHARACTER = /(?!\s)[\p{Cc}\p{Cs}\p{Cn}]/u;
const IDEOGRAPHIC_STOP = /[。！？]/;

function readStyle(
	textPage: number,
	charIndex: number,
	object: number,
	clips: Bounds[] = [],
): TextStyle {
	// Each embedded subset of a font has its own prefix.
	const font = readOutputString((pointer, byteCount) =>
		directApi.FPDFText_GetFontInfo(textPage, charIndex, pointer, byteCount, 0),
	).replace(/^[A-Z]{6}\+/, "");
	const fontSize = directApi.FPDFText_GetFontSize(textPage, charIndex);
	directApi.FPDFText_GetMatrix(textPage, charIndex, outputPointer);
	const angle = Math.atan2(readOutputFloat(1), readOutputFloat(0));
	const axisAngle = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
	const [cosine, sine] = [Math.cos(axisAngle), Math.sin(axisAngle)];
	const verticalScale = readOutputFloat(3) * cosine - readOutputFloat(2) * sine;
	const size = round(Math.abs(fontSize * verticalScale), 1);
	const maxTilt = size >= MIN_TITLE_SIZE ? MAX_TITLE_TILT : MAX_TILT;
	return {
		object,
		font,
		size,
		baseline: readOutputFloat(4) * sine - readOutputFloat(5) * cosine,
		direction: { x: cosine, y: sine },
		isTilted: Math.abs(angle - axisAngle) >= maxTilt,
		isPainted:
			directApi.FPDFTextObj_GetTextRenderMode(object) !==
			FPDF_TEXTRENDERMODE_INVISIBLE,
		isIconFont: ICON_FONT.test(font),
		clips,
	};
}

function readOutputCorners(): [Point, Point] {
	return [
		{ x: readOutputFloat(0), y: readOutputFloat(1) },
		{ x: readOutputFloat(2), y: readOutputFloat(3) },
	];
}

function readCropBox(page: number): Bounds {
	pdfium.FPDF_GetPageBoundingBox(page, outputPointer);
	return getBounds(readOutputCorners());
}

/** Print marks lie outside the trim box, or outside the page. */
function readPageClips(page: number): Bounds[] {
	const cropBox = readCropBox(page);
	const hasTrimBox = pdfium.FPDFPage_GetTrimBox(
		page,
		outputPointer,
		outputPointer + 4,
		outputPointer + 8,
		outputPointer + 12,
	);
	return hasTrimBox ? [cropBox, getBounds(readOutputCorners())] : [cropBox];
}

/** From page space to fractions of the rendered page, which is the crop box rotated clockwise. */
function readPageTransform(page: number): Transform {
	const { minX, minY, maxX, maxY } = readCropBox(page);
	const quarterTurns = pdfium.FPDFPage_GetRotation(page);
	return (point) => {
		let x = clamp((point.x - minX) / (maxX - minX), 0, 1);
		let y = clamp((maxY - point.y) / (maxY - minY), 0, 1);
		for (let turn = 0; turn < quarterTurns; turn++) [x, y] = [1 - y, x];
		return { x, y };
	};
}

function readCorners(textPage: number, charIndex: number): [Point, Point] {
	directApi.FPDFText_GetLooseCharBox(textPage, charIndex, outputPointer);
	return readOutputCorners();
}

/** Some PDFs have a space of no width after each ligature, whose letters share one box: "fi rst". */
function isLigatureSpace(
	textPage: number,
	charIndex: number,
	{ text, style: { size } }: CharacterRun,
): boolean {
	const [penultimate] = readCorners(textPage, charIndex - 2);
	const [start, end] = readCorners(textPage, charIndex - 1);
	const sharesBox = start.x === penultimate.x && start.y === penultimate.y;
	if (!sharesBox && !text.endsWith(UNMAPPED)) return false;
	const [nextStart] = readCorners(textPage, charIndex + 1);
	const gapEms = (nextStart.x - end.x) / size;
	return (
		gapEms > -0.5 &&
		gapEms < MIN_SPACE_EMS &&
		Math.abs(nextStart.y - start.y) < size / 2
	);
}

function toCharacter(code: number): string {
	if (code === LINE_END_HYPHEN) return "-";
	const character = String.fromCodePoint(Math.min(code, MAX_CODE_POINT));
	return NO_CHARACTER.test(character) ? UNMAPPED : character;
}

/** An icon becomes a word of its own, `BULLET`. */
function readRuns(page: number, textPage: number): CharacterRun[] {
	const clipsByObject = readTextClips(page, readPageClips(page));
	let style: TextStyle | undefined;
	const runs: CharacterRun[] = [];
	let openRun: CharacterRun | undefined;
	const charCount = pdfium.FPDFText_CountChars(textPage);
	for (let charIndex = 0; charIndex < charCount; charIndex++) {
		const code = directApi.FPDFText_GetUnicode(textPage, charIndex) >>> 0;
		const text = toCharacter(code);
		if (WHITESPACE.test(text)) {
			if (openRun && !isLigatureSpace(textPage, charIndex, openRun))
				openRun = undefined;
			continue;
		}
		const object = directApi.FPDFText_GetTextObject(textPage, charIndex);
		if (style?.object !== object)
			style = readStyle(textPage, charIndex, object, clipsByObject.get(object));
		if (style.isTilted) continue;
		const isIcon =
			text !== UNMAPPED &&
			(style.isIconFont ||
				PRIVATE_USE.test(text) ||
				directApi.FPDFText_HasUnicodeMapError(textPage, charIndex) === 1);
		if (!openRun || isIcon) {
			openRun = { text: "", first: charIndex, last: charIndex, style };
			runs.push(openRun);
		}
		openRun.text += isIcon ? BULLET : text;
		openRun.last = charIndex;
		if (openRun.text.length <= 2) openRun.style = style;
		if (isIcon || code === LINE_END_HYPHEN || IDEOGRAPHIC_STOP.test(text))
			openRun = undefined;
	}
	return runs;
}

function toWord(
	text: string,
	{ minX, minY, maxX, maxY }: Bounds,
	{ font, size, baseline, direction }: TextStyle,
	toPageFractions: Transform,
): Word {
	const startOffset = minX * direction.x + minY * direction.y;
	const endOffset = maxX * direction.x + maxY * direction.y;
	const { x: x1, y: y1 } = toPageFractions({ x: minX, y: minY });
	const { x: x2, y: y2 } = toPageFractions({ x: maxX, y: maxY });
	const box: Box = {
		x: Math.min(x1, x2),
		y: Math.min(y1, y2),
		width: Math.abs(x2 - x1),
		height: Math.abs(y2 - y1),
	};
	return {
		text,
		left: Math.min(startOffset, endOffset),
		right: Math.max(startOffset, endOffset),
		baseline,
		size,
		font,
		box,
	};
}

/** Returns the page's words in content-stream order, which is the reading order of each text frame. */
export function readPageWords(page: number): PageWords {
	const textPage = pdfium.FPDFText_LoadPage(page);
	try {
		const toPageFractions = readPageTransform(page);
		const painted: Word[] = [];
		const hidden: Word[] = [];
		for (const { text, first, last, style } of readRuns(page, textPage)) {
			const corners = readCorners(textPage, first);
			const bounds = getBounds(corners.concat(readCorners(textPage, last)));
			if (!style.clips.every((clip) => overlaps(clip, bounds))) continue;
			const word = toWord(
				restoreLigature(text),
				bounds,
				style,
				toPageFractions,
			);
			if (word.text) (style.isPainted ? painted : hidden).push(word);
		}
		// A scanner lays the text that it recognized invisibly over the picture of the page.
		const isRecognized = hidden.length > painted.length;
		return { words: isRecognized ? hidden : painted, isRecognized };
	} finally {
		pdfium.FPDFText_ClosePage(textPage);
	}
}
