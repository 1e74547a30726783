import { range } from "es-toolkit";
import { getBounds, type Bounds, type Point, type Transform } from "./geometry";
import { directApi, outputPointer, readOutputFloat } from "./pdfium";

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_FORM = 5;

function readClipBounds(object: number, toPageSpace: Transform): Bounds[] {
	const clipPath = directApi.FPDFPageObj_GetClipPath(object);
	const pathCount = Math.max(0, directApi.FPDFClipPath_CountPaths(clipPath));
	return range(pathCount).map((pathIndex) => {
		const pointCount = directApi.FPDFClipPath_CountPathSegments(
			clipPath,
			pathIndex,
		);
		const points = range(pointCount).map((pointIndex): Point => {
			directApi.FPDFPathSegment_GetPoint(
				directApi.FPDFClipPath_GetPathSegment(clipPath, pathIndex, pointIndex),
				outputPointer,
				outputPointer + 4,
			);
			return toPageSpace({ x: readOutputFloat(0), y: readOutputFloat(1) });
		});
		return getBounds(points);
	});
}

function readFormTransform(form: number): Transform {
	directApi.FPDFPageObj_GetMatrix(form, outputPointer);
	const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] =
		range(6).map(readOutputFloat);
	return ({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f });
}

/**
 * Returns the bounds of the clipping paths of each text object, in page space.
 * A picture of one card is often a whole print sheet, clipped to that card.
 */
export function readTextClips(
	page: number,
	pageClips: Bounds[],
): Map<number, Bounds[]> {
	const clipsByObject = new Map<number, Bounds[]>();

	function visitObject(
		object: number,
		toPageSpace: Transform,
		parentClips: Bounds[],
	): void {
		const type = directApi.FPDFPageObj_GetType(object);
		if (type !== FPDF_PAGEOBJ_TEXT && type !== FPDF_PAGEOBJ_FORM) return;
		const clips = [...parentClips, ...readClipBounds(object, toPageSpace)];
		if (type === FPDF_PAGEOBJ_TEXT) {
			clipsByObject.set(object, clips);
			return;
		}
		const toParentSpace = readFormTransform(object);
		for (const index of range(directApi.FPDFFormObj_CountObjects(object)))
			visitObject(
				directApi.FPDFFormObj_GetObject(object, index),
				(point) => toPageSpace(toParentSpace(point)),
				clips,
			);
	}

	for (const index of range(directApi.FPDFPage_CountObjects(page)))
		visitObject(
			directApi.FPDFPage_GetObject(page, index),
			(point) => point,
			pageClips,
		);
	return clipsByObject;
}
