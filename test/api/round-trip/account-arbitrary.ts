import fc from "fast-check";
import { mapCollections } from "@lidlift/core/collection-registry";
import { checkPlayerRange } from "@lidlift/core/games/game-records";
import { gameFacts } from "@lidlift/core/games/schemas";
import { participantFields, playFields } from "@lidlift/core/plays/schemas";
import { shelfStatus } from "@lidlift/core/shelf/schemas";
import { createSchemaArbitrary, textArbitrary } from "./schema-arbitrary";

export const CATALOG_NAMES = ["Azul", "Wingspan", "Carcassonne"];

const gameArbitrary = fc.record({
	name: fc.oneof(textArbitrary, fc.constantFrom(...CATALOG_NAMES)),
	isManual: fc.boolean(),
	facts: createSchemaArbitrary(gameFacts, checkPlayerRange),
	status: fc.constantFrom(null, ...shelfStatus.options),
	tags: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
});

const scoreArbitrary = fc
	.integer({ min: -999, max: 999 })
	.map((tenths) => tenths / 10);

const participantArbitrary = fc.record({
	player: fc.oneof(
		fc.constantFrom("self", "friend", "anonymous"),
		textArbitrary,
	),
	scores: fc.array(fc.option(scoreArbitrary, { freq: 3 }), { maxLength: 3 }),
	fields: createSchemaArbitrary(
		participantFields.omit({
			profileId: true,
			guestId: true,
			guestName: true,
			categoryScores: true,
		}),
	),
});

const playArbitrary = fc.record({
	isRound: fc.boolean(),
	participants: fc.uniqueArray(participantArbitrary, {
		maxLength: 4,
		selector: ({ player }) => player,
	}),
	fields: createSchemaArbitrary(playFields),
});

export const accountArbitrary = fc.noBias(
	fc.record({
		// A manual game and a catalog game can share a name; two manual games cannot.
		games: fc.uniqueArray(gameArbitrary, {
			minLength: 2,
			maxLength: 7,
			selector: ({ name, isManual }) =>
				CATALOG_NAMES.includes(name) ? `${name}:${isManual}` : name,
		}),
		records: fc.record(
			mapCollections((collection) =>
				fc.array(
					createSchemaArbitrary(
						collection.createSchema(),
						collection.validateRecord,
					),
					{ minLength: 1, maxLength: 2 },
				),
			),
		),
		plays: fc.array(playArbitrary, { minLength: 2, maxLength: 8 }),
	}),
);
