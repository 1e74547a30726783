import { uniqBy } from "es-toolkit";
import { QUESTION_TYPES } from "./question-types";
import { SYNONYMS } from "./synonym-list";
import { findTokens, findWords, parsePhrases } from "./terms";
import { LIGHT_WORDS } from "./vocabulary";

/** One thing that a question asks about. A passage scores for it once, by its best term. */
export interface Concept {
	kind: "subject" | "light" | "pair" | "cue";
	weightByTerm: Map<string, number>;
}

const WEIGHTS: Record<Concept["kind"], number> = {
	subject: 1,
	light: 0.8,
	pair: 0.15,
	cue: 1.5,
};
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
		const synonymWeight =
			SYNONYM_WEIGHT * (kind === "light" ? WEIGHTS.light : 1);
		const synonyms = synonymGroups
			.filter((group) => group.includes(term))
			.flat()
			.filter((synonym) => tokens.every((token) => token.term !== synonym));
		const weightByTerm = new Map(
			synonyms.map((synonym) => [synonym, synonymWeight]),
		);
		return { kind, weightByTerm: weightByTerm.set(term, WEIGHTS[kind]) };
	});
	const cueConcepts = Object.values(QUESTION_TYPES)
		.filter(({ pattern }) => pattern.test(question.replaceAll("’", "'")))
		.flatMap(({ cues }) => cues)
		.map((list): Concept => ({
			kind: "cue",
			weightByTerm: new Map(
				parsePhrases(list).map((term) => [term, WEIGHTS.cue]),
			),
		}));
	return [...ownConcepts, ...cueConcepts];
}
