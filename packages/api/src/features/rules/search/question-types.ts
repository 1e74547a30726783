interface QuestionType {
	pattern: RegExp;
	/** The comma-separated phrases that rulebooks answer such a question with. */
	cues: string;
}

/** Questions that players ask of every game. One question can have several types. */
export const QUESTION_TYPES: Record<string, QuestionType> = {
	setup: {
		pattern:
			/\b(start|begin)s? (the game )?with\b|\b(starting|opening|initial) (?!player)|\bat the (start|beginning)\b(?! of (?!the game))|\bwhere .*\b(start|begin)\b|\bwe each get\b|\b(which|how many) .*\bwe (use|remove|take out)\b/i,
		cues: "setup, set up, preparation, getting ready, before you begin, starter",
	},
	firstPlayer: {
		pattern:
			/\bwho('s| is)? (the )?(goes first|plays first|starts|begins|takes the first turn|(first|start|starting) player)( the game)?\W*$/i,
		cues: "most recently, youngest, oldest, randomly, go first, first player, start player, setup, preparation",
	},
	goal: {
		pattern: /\bhow (do|can) (i|we|you) win( the game)?\W*$/i,
		cues: "goal, object, objective, aim, overview",
	},
	duration: {
		pattern: /\bhow long\b.*\b(game|play)\b|\bplay(ing)? time\b/i,
		cues: "minutes, hours",
	},
	roundCount: {
		pattern: /\bhow many (rounds|turns)\b/i,
		cues: "game lasts, game consists, played over, game ends after, game over after",
	},
	gameEnd: {
		pattern:
			/\b(when|how) (does|is) the game (end|over|finish)|\b(triggers?|ends) the (end|game)\b/i,
		cues: "game end, end of the game, game over, final round, last round",
	},
	limit: {
		pattern:
			/\bhow (many|much|big|large|high|far)\b.*\b(can|may|allowed)\b|\bthe most\b.*\bcan\b|\b(limit|max|maximum|cap)\b/i,
		cues: "limit, maximum, no more, never more, exceed, excess, any number, any more, capacity",
	},
	cost: {
		pattern: /\bhow much (is|are|for|to)\b|\bhow expensive\b/i,
		cues: "cost, pay, price, spend",
	},
	repetition: {
		pattern:
			/\b(more than (one|once)|multiple|twice|several|again)\b|\b(two|2|both)\b.*\b(one|same|a|per) (turn|round)\b/i,
		cues: "only once, once per, only one, any number, multiple, several, more than one, one or more, more than once, same turn, per turn, per round, twice, repeat",
	},
	coincidence: {
		pattern: /\b(two|2|both)\b.*\b(at once|at the same time|in a row)\b/i,
		cues: "several, multiple, only once, only one, same round, same turn, two or more",
	},
	emptySupply: {
		pattern:
			/\b(runs?|ran|running|we're|are) out\b|\b(no|any) \w+ left\b|(not|n't) (have )?enough\b/i,
		cues: "run out, run short, limited, unlimited, exhausted, depleted, empty, substitute, none remain, enough",
	},
	carryOver: {
		pattern:
			/\b(carry|carries|roll|rolls) over\b|\b(save|keep|bank)\b.*\b(next|later|between)\b/i,
		cues: "unspent, unused, leftover, left over, lost, wasted, vanish, carry over, turn to turn, round to round",
	},
	finalScore: {
		pattern:
			/\b(worth|score|count for) (any|anything|points)\b|\bcount towards? .*\bscore\b|\b(lose|minus|negative) points\b/i,
		cues: "final scoring, end of the game, game end, scoring",
	},
	tiebreaker: {
		pattern: /\btie[- ]?break|\bties broken\b|\bwins? (a|on a|in a) tie\b/i,
		cues: "wins, winner, victory",
	},
	twoPlayers: {
		pattern: /\b(with|for|in a) (just |only )?(two|2)[- ](players?|people)\b/i,
		cues: "2 player, variant, fewer",
	},
	outOfTurn: {
		pattern:
			/\b(someone else|another player|other player|opponent)('s|s') turns?\b|\bnot my turn\b|\bout of turn\b|\bwhen can\b/i,
		cues: "any time, anytime, another player's turn, other players' turns, out of turn",
	},
	delay: {
		pattern:
			/\b(straight|right) away\b|\bthe (same )?turn (i|it|you)\b|\bi just\b/i,
		cues: "immediately, same turn, same round, next turn, next round, until",
	},
	obligation: {
		pattern: /\b(ha(ve|s) to|forced|must|choose not|need to)\b/i,
		cues: "must, need not, optional, mandatory, obliged, required, forced, decline, compulsory",
	},
	actionCost: {
		pattern: /\b(cost|take|use|spend|count as|is it) an action\b/i,
		cues: "free action, require an action, cost an action, count as an action, not an action, no action, any time",
	},
	occupiedSpace: {
		pattern:
			/\b(someone|somebody|another|other)\b.*\b(already|in it|on it)\b|\bsame (space|spot|tile|room|hex|square|area|location)\b/i,
		cues: "occupied, unoccupied, vacant, share, already, contains, any number, block",
	},
	belowZero: {
		pattern: /\b(go|goes|be) (negative|below (zero|0))\b/i,
		cues: "below zero, less than zero, negative",
	},
	unaffordable: {
		pattern: /\bcan(not|'t) (\w+ )?(afford|pay)\b/i,
		cues: "short, unable, lack, insufficient, enough, bankrupt, debt",
	},
	noLegalMove: {
		pattern:
			/\b(can(not|'t)|nowhere to|no room to) (place|put|play|move|build)\b/i,
		cues: "legally, unable, impossible, fit, nowhere, no room",
	},
	firstGame: {
		pattern: /\b(first (game|time|play)|beginners?|new players?)\b/i,
		cues: "first game, introductory, learning game, beginner, novice, recommend, family, leave out",
	},
	permission: {
		pattern: /\b(can|may|allowed)\b/i,
		cues: "cannot",
	},
	components: {
		pattern: /\b(in the box|comes? with|included)\b/i,
		cues: "components, contents",
	},
};
