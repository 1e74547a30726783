import { uniqBy } from "es-toolkit";
import { findQuestionTypes } from "./question-types";
import { SYNONYMS } from "./synonym-list";
import { findTokens, findWords, parsePhrases } from "./terms";
import { LIGHT_WORDS } from "./vocabulary";

/** One thing that a question asks about. A passage scores for it once, by its best term. */
export interface Concept {
	kind: "subject" | "light" | "pair" | "cue";
	weightByTerm: Map<string, number>;
}

const PAIR_WEIGHT = 0.3;
const SYNONYM_WEIGHT = 0.5;

const lightTerms = new Set(findWords(LIGHT_WORDS).map(({ term }) => term));
const synonymGroups = SYNONYMS.trim().split("\n").map(parsePhrases);

function classifyTerm(term: string): Concept["kind"] {
	if (term.includes(" ")) return "pair";
	return lightTerms.has(term) ? "light" : "subject";
}

export function findConcepts(question: string): Concept[] {
	const tokens = uniqBy(findTokens(question), ({ term }) => term);
	const ownConcepts = tokens.map(({ term }): Concept => {
		const kind = classifyTerm(term);
		const synonyms = synonymGroups
			.filter((group) => group.includes(term))
			.flat()
			.filter((synonym) => tokens.every((token) => token.term !== synonym));
		const weightByTerm = new Map(
			synonyms.map((synonym) => [synonym, SYNONYM_WEIGHT]),
		);
		weightByTerm.set(term, kind === "pair" ? PAIR_WEIGHT : 1);
		return { kind, weightByTerm };
	});
	const cueConcepts = findQuestionTypes(question)
		.flatMap(({ cues = [] }) => cues)
		.map((list): Concept => ({
			kind: "cue",
			weightByTerm: new Map(parsePhrases(list).map((term) => [term, 1])),
		}));
	return [...ownConcepts, ...cueConcepts];
}
