import { clamp, partition, round } from "es-toolkit";
import type { Box } from "@lidlift/core/rules/schemas";
import { groupAdjacent } from "../layout/group-adjacent";
import type { PageWords, Word } from "../layout/lines";
import { BULLET } from "../layout/prose";
import { readTextClips } from "./clipping";
import {
	containsPoint,
	getBounds,
	type Bounds,
	type Point,
	type Transform,
} from "./geometry";
import {
	characterApi,
	outputPointer,
	pdfium,
	readOutputFloat,
	readOutputInteger,
	readOutputString,
} from "./pdfium";

/** What the characters of one text object have in common. */
interface TextStyle extends Pick<Word, "font" | "size" | "baseline"> {
	/** The axis of page space that is nearest to the writing direction, as a unit vector. */
	direction: Point;
	tilt: number;
	isPainted: boolean;
	isIconFont: boolean;
	clips: Bounds[];
}

interface Glyph {
	text: string;
	corners: [Point, Point];
	style: TextStyle;
}

type GlyphRun = [Glyph, ...Glyph[]];

const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
/** PDFium's code for a hyphen at the end of a line. */
const LINE_END_HYPHEN = 2;
const MAX_CODE_POINT = 0x10ffff;
/** In radians. Text at a greater angle to the page's edges is part of a picture, unless it is a large title. */
const MAX_TILT = 0.05;
const MAX_TITLE_TILT = 0.15;
const MIN_TITLE_SIZE = 18;
const MIN_SPACE_EMS = 0.05;
const DEVICE_SIZE = 100_000;
const PROBE_DISTANCE = 1000;

const ICON_FONT = /dingbat|wingding|webding|icons?\b/i;
const PRIVATE_USE = /\p{Co}/u;
const WORD_BREAK = /[\s\p{Cc}\p{Cs}\p{Cn}\ufffd]/u;
const IDEOGRAPHIC_STOP = /[。！？]/;

function readStyle(
	textPage: number,
	charIndex: number,
	object: number,
	clips: Bounds[],
): TextStyle {
	// Each embedded subset of a font has its own prefix.
	const font = readOutputString((pointer, byteCount) =>
		pdfium.FPDFText_GetFontInfo(textPage, charIndex, pointer, byteCount, 0),
	).replace(/^[A-Z]{6}\+/, "");
	const fontSize = pdfium.FPDFText_GetFontSize(textPage, charIndex);
	pdfium.FPDFText_GetMatrix(textPage, charIndex, outputPointer);
	const angle = Math.atan2(readOutputFloat(1), readOutputFloat(0));
	const axisAngle = (Math.round(angle / (Math.PI / 2)) * Math.PI) / 2;
	const [cosine, sine] = [Math.cos(axisAngle), Math.sin(axisAngle)];
	const verticalScale = readOutputFloat(3) * cosine - readOutputFloat(2) * sine;
	return {
		font,
		size: round(Math.abs(fontSize * verticalScale), 1),
		baseline: readOutputFloat(4) * sine - readOutputFloat(5) * cosine,
		direction: [cosine, sine],
		tilt: Math.abs(angle - axisAngle),
		isPainted:
			pdfium.FPDFTextObj_GetTextRenderMode(object) !==
			FPDF_TEXTRENDERMODE_INVISIBLE,
		isIconFont: ICON_FONT.test(font),
		clips,
	};
}

/** Print marks lie outside the trim box, or outside the page. */
function readPageClips(page: number): Bounds[] {
	const readBounds = () =>
		getBounds([
			[readOutputFloat(0), readOutputFloat(1)],
			[readOutputFloat(2), readOutputFloat(3)],
		]);
	pdfium.FPDF_GetPageBoundingBox(page, outputPointer);
	const pageBounds = readBounds();
	const hasTrimBox = pdfium.FPDFPage_GetTrimBox(
		page,
		outputPointer,
		outputPointer + 4,
		outputPointer + 8,
		outputPointer + 12,
	);
	return hasTrimBox ? [pageBounds, readBounds()] : [pageBounds];
}

/** From page space to fractions of the rendered page, which applies the crop box and the page's rotation. */
function readPageTransform(page: number): Transform {
	function readFractions(x: number, y: number): Point {
		pdfium.FPDF_PageToDevice(
			page,
			0,
			0,
			DEVICE_SIZE,
			DEVICE_SIZE,
			0,
			x,
			y,
			outputPointer,
			outputPointer + 4,
		);
		return [
			readOutputInteger(0) / DEVICE_SIZE,
			readOutputInteger(1) / DEVICE_SIZE,
		];
	}
	// The transform is affine, so three points give all others.
	const origin = readFractions(0, 0);
	const alongX = readFractions(PROBE_DISTANCE, 0);
	const alongY = readFractions(0, PROBE_DISTANCE);
	function getFraction(axis: 0 | 1, x: number, y: number): number {
		const offset =
			x * (alongX[axis] - origin[axis]) + y * (alongY[axis] - origin[axis]);
		return clamp(origin[axis] + offset / PROBE_DISTANCE, 0, 1);
	}
	return ([x, y]) => [getFraction(0, x, y), getFraction(1, x, y)];
}

function isLegible({ corners: [[x1, y1], [x2, y2]], style }: Glyph): boolean {
	const center: Point = [(x1 + x2) / 2, (y1 + y2) / 2];
	return (
		style.tilt < (style.size >= MIN_TITLE_SIZE ? MAX_TITLE_TILT : MAX_TILT) &&
		style.clips.every((clip) => containsPoint(clip, center))
	);
}

/** Some PDFs have a space of no width after each ligature, whose letters share one box: "fi rst". */
function continuesLigature([first]: GlyphRun, previous: GlyphRun): boolean {
	const [penultimate, last] = previous.slice(-2);
	if (
		!last ||
		last.corners[0][0] !== penultimate?.corners[0][0] ||
		last.corners[0][1] !== penultimate.corners[0][1]
	)
		return false;
	const gapEms = (first.corners[0][0] - last.corners[1][0]) / last.style.size;
	return (
		gapEms > -0.5 &&
		gapEms < MIN_SPACE_EMS &&
		first.style.baseline === last.style.baseline
	);
}

/** One run of glyphs for each word. An icon becomes a word of its own, `BULLET`. */
function readGlyphRuns(page: number, textPage: number): GlyphRun[] {
	const pageClips = readPageClips(page);
	const clipsByObject = readTextClips(page);
	const stylesByObject = new Map<number, TextStyle>();
	function getStyle(charIndex: number): TextStyle {
		const object = characterApi.FPDFText_GetTextObject(textPage, charIndex);
		let style = stylesByObject.get(object);
		if (!style) {
			const clips = pageClips.concat(clipsByObject.get(object) ?? []);
			style = readStyle(textPage, charIndex, object, clips);
			stylesByObject.set(object, style);
		}
		return style;
	}

	const runs: GlyphRun[] = [];
	let openRun: GlyphRun | undefined;
	const charCount = pdfium.FPDFText_CountChars(textPage);
	for (let charIndex = 0; charIndex < charCount; charIndex++) {
		const code = Math.min(
			characterApi.FPDFText_GetUnicode(textPage, charIndex) >>> 0,
			MAX_CODE_POINT,
		);
		const text = code === LINE_END_HYPHEN ? "-" : String.fromCodePoint(code);
		if (WORD_BREAK.test(text)) {
			openRun = undefined;
			continue;
		}
		const style = getStyle(charIndex);
		const isIcon =
			PRIVATE_USE.test(text) ||
			style.isIconFont ||
			characterApi.FPDFText_HasUnicodeMapError(textPage, charIndex) === 1;
		characterApi.FPDFText_GetLooseCharBox(textPage, charIndex, outputPointer);
		const glyph: Glyph = {
			text: isIcon ? BULLET : text,
			corners: [
				[readOutputFloat(0), readOutputFloat(1)],
				[readOutputFloat(2), readOutputFloat(3)],
			],
			style,
		};
		if (!isLegible(glyph)) continue;
		if (openRun && !isIcon) openRun.push(glyph);
		else {
			openRun = [glyph];
			runs.push(openRun);
		}
		if (isIcon || code === LINE_END_HYPHEN || IDEOGRAPHIC_STOP.test(text))
			openRun = undefined;
	}
	return groupAdjacent(runs, continuesLigature).map((group) =>
		group.reduce((word, run) => [...word, ...run]),
	);
}

function toWord(glyphs: GlyphRun, toPageFractions: Transform): Word {
	// The middle glyph is neither a drop capital nor a footnote mark.
	const { font, size, baseline, direction } = (
		glyphs[Math.floor(glyphs.length / 2)] ?? glyphs[0]
	).style;
	const { minX, minY, maxX, maxY } = getBounds([
		...glyphs[0].corners,
		...(glyphs.at(-1) ?? glyphs[0]).corners,
	]);
	const startOffset = minX * direction[0] + minY * direction[1];
	const endOffset = maxX * direction[0] + maxY * direction[1];
	const [x1, y1] = toPageFractions([minX, minY]);
	const [x2, y2] = toPageFractions([maxX, maxY]);
	const box: Box = {
		x: Math.min(x1, x2),
		y: Math.min(y1, y2),
		width: Math.abs(x2 - x1),
		height: Math.abs(y2 - y1),
	};
	return {
		text: glyphs.map(({ text }) => text).join(""),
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
		const [painted, hidden] = partition(
			readGlyphRuns(page, textPage),
			([first]) => first.style.isPainted,
		);
		// A scanner lays the text that it recognized invisibly over the picture of the page.
		const isRecognized = hidden.length > painted.length;
		const toPageFractions = readPageTransform(page);
		return {
			words: (isRecognized ? hidden : painted).map((run) =>
				toWord(run, toPageFractions),
			),
			isRecognized,
		};
	} finally {
		pdfium.FPDFText_ClosePage(textPage);
	}
}
