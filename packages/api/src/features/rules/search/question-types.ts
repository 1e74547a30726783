interface QuestionType {
	pattern: RegExp;
	/** Phrases to search for besides the question's words. Each entry is a comma-separated list of alternatives. */
	cues?: string[];
	/** Matches a sentence that has the form of an answer to such a question. */
	answerPattern?: RegExp;
}

const QUESTION_TYPES: Record<string, QuestionType> = {
	setup: {
		pattern:
			/\b(start|begin)s? (the game )?with\b|\b(starting|opening|initial) (?!player)|\bat the (start|beginning)\b(?! of (?!the game))/i,
		cues: ["setup, set up, preparation"],
	},
	startingItems: {
		pattern: /\b(start|begin)s? (the game )?with\b/i,
		cues: [
			"player receives, player takes, player gets, player is given, give each, deal each, player is dealt",
		],
		answerPattern: /\b(each player|deal)\b.*\d/i,
	},
	firstPlayer: {
		pattern:
			/\bwho('s| is)? (the )?(goes first|plays first|starts|begins|takes the first turn|(first|start|starting) player)( the game)?\W*$/i,
		cues: [
			"most recently, youngest, oldest, randomly, highest, clockwise",
			"goes first, first player, start player, starts play, first turn, turn order, begins",
		],
		answerPattern:
			/\b(youngest|oldest|most recently)\b|\b(randomly|highest)\b.*\b(first.player|start\w*|turn order)\b|\b(goes first|takes the first turn|begins[.,])/i,
	},
	gameEnd: {
		pattern:
			/\b(when|how) (does|is) the game (end|over|finish)|\b(triggers?|ends) the (end|game)\b/i,
		cues: [
			"game ends, game over, final round, final turn, last player, wins the game",
		],
	},
	emptySupply: {
		pattern:
			/\b(runs?|ran|running|we're|are) out\b|\b(no|any) \w+ left\b|(not|n't) (have )?enough\b/i,
		cues: [
			"run out, no more, limited, unlimited, exhausted, depleted, empty, substitute",
		],
	},
	unaffordable: {
		pattern: /\bcan(not|'t) (\w+ )?(afford|pay)\b/i,
		cues: ["unable, insufficient, enough, bankrupt, debt"],
	},
	limit: {
		pattern:
			/\bhow (many|much|big|large|high|far)\b.*\b(can|may|allowed)\b|\b(limit|max|maximum|cap)\b/i,
		answerPattern:
			/\b(limit\w*|maximum|at most|up to|more than|exceed\w*|any number|only|as many)\b/i,
	},
	amount: {
		pattern: /\bhow (many|much|often|long|far)\b|\b(worth|cost)\b/i,
		answerPattern:
			/.\d|\b(one|two|three|four|five|six|seven|eight|nine|ten|half|double|once|twice|as many|number of)\b/i,
	},
	permission: {
		pattern: /\b(can|may|allowed|have to)\b/i,
		answerPattern: /\b(may|can|cannot|must|allowed|possible|optional)\b/i,
	},
	yesOrNo: {
		pattern: /(^|[.,] |and )(can|may|do|does|is|am|are)\b/i,
		answerPattern:
			/\b(no|not|cannot|never|only|must|except|even|regardless|unless|optional|always|still)\b|n['’]t/i,
	},
};

/** One question can have several types. */
export function findQuestionTypes(question: string): QuestionType[] {
	return Object.values(QUESTION_TYPES).filter(({ pattern }) =>
		pattern.test(question.replaceAll("’", "'")),
	);
}

/** The number of `question`'s types to which `sentence` has the form of an answer. */
export function countAnswerForms(question: string, sentence: string): number {
	return findQuestionTypes(question).filter(({ answerPattern }) =>
		answerPattern?.test(sentence),
	).length;
}
