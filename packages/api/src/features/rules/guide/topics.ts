import type { GuideTopic } from "@lidlift/core/rules/schemas";

interface TopicSigns {
	/** What rulebooks call the section, the surest first. Tested on folded names. */
	headings: RegExp[];
	/** Gives away a sentence on the topic, in a rulebook with no such section. */
	sentence: RegExp;
	maxStepCount: number;
}

export const TOPIC_SIGNS: Record<GuideTopic, TopicSigns> = {
	goal: {
		headings: [
			/^(the |your |game )?(goal|object|objective|aim)( of the game)?$/,
			/\b(goal|object|objective|aim|idea) of the game|\b(and|overview) (goal|objective)$|^how to win/,
			/^(game )?overview$|^introduction|^about the game|^the idea/,
		],
		sentence:
			/\b(your|the) (goal|aim|object|objective)( of the game)? is\b|\bwins the game\b|\b(you|players)( all)? win\b|\bmost\b.*\bwins\b|\bwinner is\b/i,
		maxStepCount: 4,
	},
	setup: {
		headings: [
			/^(game |general )?set ?up$/,
			/\bset ?up\b|\bsetting up\b|\bprepar(ation|ing)\b/,
			/^getting (started|ready)|^before (you|the|your) /,
		],
		sentence:
			/\b(middle|cent(er|re)) of the table\b|\bshuffle\b.*\bdeal\b|\beach player (starts|begins)\b|\bto set up\b/i,
		maxStepCount: 80,
	},
	turn: {
		headings: [
			/^(on |taking )?(a|your|the|player|players|game) turns?$|\b(turn|round) (overview|structure|sequence|summary)|^taking turns/,
			/^how to play|^playing (the game|a round|a turn)|^game ?play|^phase by phase|^(the )?(sequence|flow|course|order) of (play|the game|a round)|^game (flow|round)/,
			/\b(turns?|rounds?|phases|actions)$|^(the )?play$/,
		],
		sentence: /\b(on|during) (your|their|each|a) turn\b|\btake turns\b/i,
		maxStepCount: 16,
	},
	end: {
		headings: [
			/\bend(ing)?( of)?( the)? game\b(?! scoring)|\bgame (ends?|over)\b(?! scoring)/,
			/^winning|^victory( conditions| and defeat)?$|^the end$|^endgame$/,
		],
		sentence:
			/\bgame (immediately )?(ends|is over)\b|\b(triggers the end of|ends) the game\b|\b(last|first) player\b.*\bwins\b/i,
		maxStepCount: 6,
	},
	scoring: {
		headings: [
			/\b(final|end ?game|game end) scor/,
			/\bscor(ing|es?)$|^scoring\b(?! (pad|track|marker))|^counting (up|points)/,
		],
		sentence:
			/\b(scores?|worth) \d+ (victory )?(points?|VP)\b|\badds? (up|together)\b.*\b(points|scores?|VP)\b|\b(most points|highest score|last player left)\b.*\bwins\b/i,
		maxStepCount: 12,
	},
};

/** Sections about another way to play, which a first game leaves out. */
export const SIDELINE =
	/\b(solo|variants?|modes?|advanced|expansions?|examples?|optional|faq|tips?|credits|appendix|index)\b/;

export const SETUP_INSTRUCTION = /^(select|choose|shuffle|deal|give|place)\b/i;
