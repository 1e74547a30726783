import fc from "fast-check";
import { playRule } from "@lidlift/core/plays/schemas";

export const CATALOG_NAMES = ["Azul", "Wingspan", "Carcassonne"];

/** Strings that need CSV escaping, list escaping or formula escaping, or that parse as another type. */
const textArbitrary = fc.constantFrom(
	"=1+1",
	"'quoted",
	"'=x",
	"-5",
	"a|b",
	"c\\d",
	'say "hi"',
	"x; y, z",
	"k: v",
	"Zoë",
	"花火",
	"011",
	"constructor",
);
const textListArbitrary = fc.uniqueArray(textArbitrary, { maxLength: 3 });
const whitespaceArbitrary = fc.constantFrom("\n", " ", "\t", "\r\n");
const multilineTextArbitrary = fc
	.tuple(
		fc.array(fc.oneof(textArbitrary, whitespaceArbitrary), { maxLength: 4 }),
		textArbitrary,
	)
	.map(([prefixes, suffix]) => prefixes.join("") + suffix);

function makeNullable(arbitrary) {
	return fc.option(arbitrary, { freq: 3 });
}

const gameArbitrary = fc.record({
	name: fc.oneof(textArbitrary, fc.constantFrom(...CATALOG_NAMES)),
	isManual: fc.boolean(),
	facts: fc.record({
		year: makeNullable(fc.integer({ min: 1990, max: 2026 })),
		minPlayers: makeNullable(fc.constant(2)),
		difficulty: makeNullable(fc.constant(2.35)),
	}),
	status: makeNullable(fc.constantFrom("owned", "wishlist")),
	tags: textListArbitrary,
	personalData: fc.record({
		rating: makeNullable(fc.integer({ min: 1, max: 10 })),
		favorite: fc.boolean(),
		privateNote: fc.oneof(fc.constant(""), multilineTextArbitrary),
	}),
});

const scoreArbitrary = fc
	.integer({ min: -999, max: 999 })
	.map((tenths) => tenths / 10);

const participantArbitrary = fc.record({
	player: fc.oneof(
		fc.constantFrom("self", "friend", "anonymous"),
		textArbitrary,
	),
	team: makeNullable(textArbitrary),
	isWinner: fc.boolean(),
	rank: makeNullable(fc.integer({ min: 1, max: 4 })),
	role: makeNullable(textArbitrary),
	turnOrder: makeNullable(fc.integer({ min: 1, max: 4 })),
	isStartPlayer: fc.boolean(),
	isNewPlayer: fc.boolean(),
	scores: fc.array(makeNullable(scoreArbitrary), { maxLength: 3 }),
});

const playArbitrary = fc.record({
	gameIndex: fc.nat(),
	isRound: fc.boolean(),
	hasExpansion: fc.boolean(),
	participants: fc.uniqueArray(participantArbitrary, {
		maxLength: 4,
		selector: ({ player }) => player,
	}),
	fields: fc.record({
		playedOn: fc.constantFrom("2026-04-05", "2026-04-16", "1999-12-31"),
		durationMin: makeNullable(fc.integer({ min: 1, max: 600 })),
		place: makeNullable(textArbitrary),
		notes: makeNullable(multilineTextArbitrary),
		rule: fc.constantFrom(...playRule.options),
		unfinished: fc.boolean(),
		categories: textListArbitrary,
		hasCustomCategories: fc.boolean(),
		variant: makeNullable(textArbitrary),
		tags: textListArbitrary,
	}),
});

export const accountArbitrary = fc.record({
	// A manual game and a catalog game can share a name; two manual games cannot.
	games: fc.uniqueArray(gameArbitrary, {
		minLength: 2,
		maxLength: 7,
		selector: ({ name, isManual }) =>
			CATALOG_NAMES.includes(name) ? `${name}:${isManual}` : name,
	}),
	plays: fc.array(playArbitrary, { minLength: 2, maxLength: 8 }),
});
