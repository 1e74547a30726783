interface QuestionType {
	pattern: RegExp;
	/** The phrases that rulebooks answer such a question with. Each entry is a comma-separated list of alternatives. */
	cues: string[];
}

/** Questions that players ask of every game, in words that rulebooks do not use. One question can have several types. */
export const QUESTION_TYPES: Record<string, QuestionType> = {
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
	},
	firstPlayer: {
		pattern:
			/\bwho('s| is)? (the )?(goes first|plays first|starts|begins|takes the first turn|(first|start|starting) player)( the game)?\W*$/i,
		cues: [
			"most recently, youngest, oldest, randomly, highest",
			"goes first, first player, start player, starts play, begins play, player begins",
		],
	},
	gameEnd: {
		pattern:
			/\b(when|how) (does|is) the game (end|over|finish)|\b(triggers?|ends) the (end|game)\b/i,
		cues: [
			"game ends, game over, final round, final turn, last player, wins the game",
		],
	},
	limit: {
		pattern:
			/\bhow (many|much|big|large|high|far)\b.*\b(can|may|allowed)\b|\b(limit|max|maximum|cap)\b/i,
		cues: ["limit, maximum, at most, no more, never more, exceed, any number"],
	},
	emptySupply: {
		pattern:
			/\b(runs?|ran|running|we're|are) out\b|\b(no|any) \w+ left\b|(not|n't) (have )?enough\b/i,
		cues: [
			"run out, limited, unlimited, exhausted, depleted, empty, substitute",
		],
	},
	unaffordable: {
		pattern: /\bcan(not|'t) (\w+ )?(afford|pay)\b/i,
		cues: ["unable, insufficient, enough, bankrupt, debt"],
	},
};
