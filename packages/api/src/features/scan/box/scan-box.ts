import { memoize } from "es-toolkit";
import type { Game } from "@lidlift/core/games/schemas";
import { ApiError } from "@lidlift/core/http/api-error";
import type { Profile } from "@lidlift/core/profile/schemas";
import type { Context } from "../../../context";
import { rateLimit } from "../../../rate-limits/rate-limit";
import { createIsolatedRunner } from "../../../threads/isolated-process";
import { requireMember } from "../../membership/is-member";
import { createPhotoLimitError } from "../../photos/run-photo-task";
import { guessTitleColors, guessTitles } from "./guess-titles";
import { matchTitles } from "./match-titles";
import type { OcrPass, Reading } from "./read-box";

interface BoxScanResult {
	candidates: Game[];
	title: string;
}

const OCR_TIMEOUT_MS = 60_000;

/** Text that is read in the wrong orientation matches games by chance, with scores below this. */
const MAX_CHANCE_SCORE = 0.6;
const CONCLUSIVE_SCORE = 0.72;
const MIN_WORD_CONFIDENCE = 60;

const UPRIGHT_PASS = { rotation: 0, maxImageSize: 1000, maxLineCount: 16 };
const REFINING_PASS = { ...UPRIGHT_PASS, maxLineCount: 12 };

// A phone held flat over a table cannot sense its orientation, so the photo may be sideways or upside down.
const ROTATED_PASSES = [90, 270, 180].map((rotation) => ({
	rotation,
	maxImageSize: 560,
	maxLineCount: 5,
}));

const runScanTask = createIsolatedRunner("ocr", createPhotoLimitError);

const scanRateLimit = rateLimit({
	name: "box-scans",
	times: 300,
	perMinutes: 60,
	excess: "Too many box scans",
});

/** Artwork and textures are read as text too, but as short words or with low confidence. */
function isLegible({ text, confidence }: Reading): boolean {
	return confidence >= MIN_WORD_CONFIDENCE && /[\p{L}\p{N}]{4}/u.test(text);
}

/** Matches the photo at `path` to catalog games. The photo is not stored. */
export async function scanBox(
	context: Context,
	viewer: Profile,
	path: string,
): Promise<BoxScanResult> {
	await requireMember(context.db, viewer, "Box scanning is");
	await scanRateLimit.spend(context, viewer.id);
	const timeoutSignal = AbortSignal.timeout(OCR_TIMEOUT_MS);

	function rejectTimeout(error: unknown): never {
		if (!timeoutSignal.aborted) throw error;
		throw new ApiError(429, "busy", "The scanner is busy. Try again shortly.");
	}

	const decodePhoto = memoize((longestSide: number) =>
		runScanTask(
			context,
			"decodePhoto",
			{ source: path, longestSide },
			timeoutSignal,
		).catch(rejectTimeout),
	);

	async function runPass(pass: OcrPass, earlierReadings: Reading[] = []) {
		const readings = await runScanTask(
			context,
			"readBox",
			{ ...pass, pixels: await decodePhoto(pass.maxImageSize) },
			timeoutSignal,
		).catch(rejectTimeout);
		const guesses = guessTitles([...earlierReadings, ...readings]);
		const matches = await matchTitles(context.db, viewer.id, guesses);
		return {
			readings,
			bestScore: matches[0]?.score ?? 0,
			result: {
				candidates: matches.map(({ game }) => game),
				title: guesses[0]?.text ?? "",
			},
		};
	}

	const first = await runPass(UPRIGHT_PASS);
	if (first.bestScore >= CONCLUSIVE_SCORE) return first.result;

	const textColors = guessTitleColors(first.readings);
	const refined = await runPass(
		{ ...REFINING_PASS, textColors },
		first.readings,
	);
	if (refined.bestScore >= MAX_CHANCE_SCORE) return refined.result;

	for (const pass of ROTATED_PASSES) {
		const rotated = await runPass(pass);
		if (rotated.bestScore >= CONCLUSIVE_SCORE) return rotated.result;
	}
	const hasText = [...first.readings, ...refined.readings].some(isLegible);
	return hasText ? refined.result : { candidates: [], title: "" };
}
