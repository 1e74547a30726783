import { uniqBy } from "es-toolkit";
import type {
	ExportedQuestion,
	ExportedRulebook,
	ExportedRules,
} from "@lidlift/core/export/rules-format";
import { QUESTION_LENGTH } from "@lidlift/core/rules/schemas";
import { cleanGame, type CleanGame } from "../prepare/clean-game";
import { cleanName, cleanText } from "../prepare/clean-text";
import type { Summary } from "../summary";

/** For an answer or a passage. Ours are far shorter. */
const MAX_TEXT_LENGTH = 20_000;

export interface CleanRulebook extends Omit<ExportedRulebook, "game"> {
	game: CleanGame;
}

export interface CleanQuestion extends Omit<ExportedQuestion, "game"> {
	game: CleanGame;
}

function cleanRulebook(
	rulebook: ExportedRulebook,
	game: CleanGame,
): CleanRulebook {
	return {
		...rulebook,
		game,
		name: cleanName(rulebook.name) ?? game.name,
		passages: uniqBy(rulebook.passages, ({ position }) => position).map(
			(passage) => ({
				...passage,
				text: cleanText(passage.text, MAX_TEXT_LENGTH),
			}),
		),
	};
}

function cleanQuestion(
	{ question, answer, ...fields }: ExportedQuestion,
	game: CleanGame,
): CleanQuestion {
	return {
		...fields,
		game,
		question: cleanText(question, QUESTION_LENGTH),
		answer: answer && cleanText(answer, MAX_TEXT_LENGTH),
	};
}

export function cleanRules(
	{ rulebooks, questions }: ExportedRules,
	summary: Summary,
): { rulebooks: CleanRulebook[]; questions: CleanQuestion[] } {
	return {
		rulebooks: rulebooks.flatMap((rulebook) => {
			const game = cleanGame(rulebook.game, summary);
			return game ? cleanRulebook(rulebook, game) : [];
		}),
		questions: questions.flatMap((question) => {
			const game = cleanGame(question.game, summary);
			return game ? cleanQuestion(question, game) : [];
		}),
	};
}
