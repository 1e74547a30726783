import type { AnswerEngine } from "@lidlift/api/features/rules/answer-engine";
import { findConcepts } from "@lidlift/api/features/rules/search/concepts";
import { findTokens } from "@lidlift/api/features/rules/search/terms";

const segmenter = new Intl.Segmenter("en", { granularity: "sentence" });

/** Understands nothing: it quotes the sentence of the best passage that has most of the question's concepts. */
export const cannedAnswerEngine: AnswerEngine = {
	async answer({ question, passages: [best] }) {
		if (!best) throw new Error("There is no passage to answer from");
		const concepts = findConcepts(question);
		const sentences = [...segmenter.segment(best.text)].map(({ segment }) =>
			segment.trim(),
		);
		const matchCounts = sentences.map((sentence) => {
			const tokens = findTokens(sentence);
			return concepts.filter(({ weightByTerm }) =>
				tokens.some(({ term }) => weightByTerm.has(term)),
			).length;
		});
		return {
			answer: `The rulebook says: “${sentences[matchCounts.indexOf(Math.max(...matchCounts))]}”`,
			citedPages: [best.page],
		};
	},
};
