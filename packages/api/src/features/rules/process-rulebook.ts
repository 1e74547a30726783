import { ApiError, notFound } from "@lidlift/core/http/api-error";
import type { Context } from "../../context";
import { enqueue, type Job } from "../../jobs/define-job";
import type { Word } from "./layout/lines";
import { prerenderPages } from "./page-images";
import type { RulebookText } from "./pdf/pdf-tasks";
import {
	runLargePdfTask,
	runPageImageTask,
	runPageOcrTask,
	runPdfTask,
} from "./pdf/run-pdf-task";
import { unreadable } from "./pdf/unreadable";
import { storeFailure, storeText } from "./store-text";
import { withRulebookFile } from "./with-rulebook-file";

type RulebookJob = Job<{ id: string }>;

/** A rulebook's PDF, and the text that it holds without recognition. */
interface Extraction {
	path: string;
	pageCount: number;
	text: RulebookText;
}

/** A rulebook with text on a smaller share of its pages is a scan. */
const MIN_TYPESET_SHARE = 0.6;
const MIN_RECOGNIZED_SHARE = 0.1;
/** The words of more dense pages than this exceed the first isolated process's memory. */
const MAX_SMALL_PAGE_COUNT = 200;

function getTextShare(
	{ pagesWithoutText }: RulebookText,
	pageCount: number,
): number {
	return 1 - pagesWithoutText.length / pageCount;
}

/** Does nothing for a rulebook that is deleted or already read. An ApiError fails the rulebook. */
async function withExtraction(
	context: Context,
	id: string,
	handleExtraction: (extraction: Extraction) => Promise<void>,
): Promise<void> {
	const { db } = context;
	const rulebook = await db.models.Rulebook.findByPk(id);
	if (!rulebook || (rulebook.status !== "processing" && !rulebook.isOutdated))
		return;
	try {
		await withRulebookFile(db, id, async (path) => {
			const runTask =
				rulebook.pages > MAX_SMALL_PAGE_COUNT ? runLargePdfTask : runPdfTask;
			const text = await runTask(context, "readText", { path });
			await handleExtraction({ path, pageCount: rulebook.pages, text });
		});
	} catch (error) {
		if (!(error instanceof ApiError)) throw error;
		await storeFailure(db, id, error.message);
	}
}

async function recognizeText(
	context: Context,
	id: string,
	{ path, text: { pagesWithoutText } }: Extraction,
	signal: AbortSignal,
): Promise<RulebookText> {
	const recognizedWords = new Map<number, Word[]>();
	for (const pageNumber of pagesWithoutText) {
		const [updatedCount] = await context.db.models.Rulebook.update(
			{
				progress: {
					pagesRead: recognizedWords.size,
					pageCount: pagesWithoutText.length,
				},
			},
			{ where: { id } },
		);
		if (updatedCount === 0) throw notFound("Rulebook");
		const scan = await runPageImageTask(
			context,
			"renderScan",
			{ path, pageNumber },
			signal,
		);
		recognizedWords.set(
			pageNumber,
			await runPageOcrTask(context, "recognizePage", scan, signal),
		);
	}
	return runPdfTask(context, "readText", { path, recognizedWords });
}

/** Takes over when every attempt has failed or been killed, so that no rulebook is processing for ever. */
const abandonRulebook: RulebookJob = {
	name: "abandon-rulebook",
	run: ({ db }, { id }) =>
		storeFailure(
			db,
			id,
			"Something went wrong while this rulebook was read. Upload it again.",
		),
};

const queue = {
	retryLimit: 3,
	retryDelay: 1,
	deadLetter: abandonRulebook.name,
};

/** Takes seconds for each page, so it has its own queue. */
const recognizeRulebook: RulebookJob = {
	name: "recognize-rulebook",
	queue: { ...queue, expireInSeconds: 6 * 60 * 60 },
	run: (context, { id }, { signal }) =>
		withExtraction(context, id, async (extraction) => {
			const text = await recognizeText(context, id, extraction, signal);
			if (getTextShare(text, extraction.pageCount) < MIN_RECOGNIZED_SHARE)
				throw unreadable("no_text");
			await storeText(context, id, text);
		}),
};

export const processRulebook: RulebookJob = {
	name: "process-rulebook",
	queue,
	run: (context, { id }) =>
		withExtraction(context, id, ({ text, pageCount }) =>
			getTextShare(text, pageCount) < MIN_TYPESET_SHARE
				? enqueue(context, recognizeRulebook, { id })
				: storeText(context, id, text),
		),
};

/** Has its own queue, so that no upload waits for the rulebooks of an earlier release. */
const rereadRulebook: RulebookJob = {
	...processRulebook,
	name: "reread-rulebook",
};

/** An outdated rulebook answers from its stored text until its job has run. */
export async function enqueueOutdatedRulebooks(
	context: Context,
): Promise<void> {
	const rulebooks = await context.db.models.Rulebook.findAll({
		attributes: ["id"],
		where: { isOutdated: true },
	});
	for (const { id } of rulebooks)
		await enqueue(context, rereadRulebook, { id });
}

// A dead-letter queue must exist before the queue that names it.
export const rulesJobs: Job<never>[] = [
	abandonRulebook,
	prerenderPages,
	recognizeRulebook,
	processRulebook,
	rereadRulebook,
];
