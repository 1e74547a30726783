import { once } from "node:events";
import type { Logger } from "pino";
import { z } from "zod";
import { shortText } from "@lidlift/core/field-schemas";
import { ApiError } from "@lidlift/core/http/api-error";
import { pagesOf } from "@lidlift/core/rules/pages-of";
import type { Passage } from "@lidlift/core/rules/schemas";
import type { AnswerEngine, WordedAnswer } from "./answer-engine";

export const ANSWER_TIMEOUT_MS = 25_000;

const wordedAnswer = z.object({
	answer: shortText("The answer", 20_000),
	citedPages: z.array(z.number()),
});

/** Asks the engine, and holds it to its time and to the pages that it was shown. */
export async function wordAnswer(
	engine: AnswerEngine,
	question: string,
	passages: Passage[],
	log: Logger,
): Promise<WordedAnswer> {
	const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
	try {
		const reply = await Promise.race([
			engine.answer({
				question,
				passages: passages.map(({ page, heading, text }) => ({
					page,
					heading,
					text,
				})),
				signal,
			}),
			once(signal, "abort"),
		]);
		signal.throwIfAborted();
		const { answer, citedPages } = wordedAnswer.parse(reply);
		const cited = passages.filter(({ page }) => citedPages.includes(page));
		return { answer, citedPages: pagesOf(cited.length > 0 ? cited : passages) };
	} catch (error) {
		// An engine's message may quote the question, which has no place in a log.
		log.warn(
			{ fault: error instanceof Error ? error.name : typeof error },
			"the answering engine failed",
		);
		throw new ApiError(
			502,
			"answer_failed",
			"The answer didn't come through, so this question wasn't counted. Try again.",
		);
	}
}
