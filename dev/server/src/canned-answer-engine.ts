import type { AnswerEngine } from "@lidlift/api/features/rules/answer-engine";
import { splitSentences } from "@lidlift/api/features/rules/pdf/prose";
import { termsOf } from "@lidlift/api/features/rules/search/terms";

/** Understands nothing: it quotes the best passage, from the sentence that has most of the question's words. */
export const cannedAnswerEngine: AnswerEngine = {
	async answer({ question, passages: [best] }) {
		if (!best) throw new Error("There is no passage to answer from");
		const asked = termsOf(question);
		const sentences = best.text.split("\n").flatMap(splitSentences);
		const matches = sentences.map(
			(sentence) =>
				asked.filter((term) => termsOf(sentence).includes(term)).length,
		);
		const first = matches.indexOf(Math.max(...matches));
		return {
			answer: `The rulebook says: “${sentences.slice(first, first + 2).join(" ")}”`,
			citedPages: [best.page],
		};
	},
};
