// Generates plays as plain descriptions with a known result, so that expected figures need none of the product's code.
import fc from "fast-check";

export const PLAYER_KEYS = ["me", "ben", "jon", "kim", "bot"];
export const GAME_IDS = ["azul", "root", "heat"];
export const CATEGORIES = ["Birds", "Eggs"];

const score = fc.option(fc.integer({ min: -1, max: 3 }));

const draft = fc.record({
	gameId: fc.constantFrom(...GAME_IDS),
	playedOn: fc.constantFrom(
		null,
		"2025-12-31",
		"2026-01-01",
		"2026-01-31",
		"2026-02-01",
	),
	rule: fc.constantFrom("highest", "highest", "lowest", "cooperative"),
	result: fc.constantFrom(
		"won",
		"won",
		"won",
		"won",
		"nobodyWon",
		"none",
		"unfinished",
	),
	hasTeams: fc.constantFrom(false, false, true),
	durationMin: fc.constantFrom(null, 25, 60),
	place: fc.constantFrom(null, "Home", "HOME", "Club"),
	variant: fc.constantFrom(null, "Winter", "winter", "Lake"),
	tags: fc.subarray(["Online", "Teach"]),
	keys: fc.shuffledSubarray([...PLAYER_KEYS, "anonymous"]),
	details: fc.array(
		fc.record({
			Birds: score,
			Eggs: score,
			role: fc.constantFrom(null, "Eyrie", "eyrie", "Cats"),
		}),
		{ minLength: 6, maxLength: 6 },
	),
});

export function sumValues(values) {
	return values.reduce((sum, value) => sum + value, 0);
}

function sumKnownValues(values) {
	const knownValues = values.filter((value) => value !== null);
	return knownValues.length > 0 ? sumValues(knownValues) : null;
}

function describePlay({ keys, details, hasTeams, result, ...fields }) {
	const players = keys.map((key, index) => ({
		key,
		...details[index],
		side: hasTeams ? index % 2 : index,
		turnOrder: index + 1,
		total: sumKnownValues([details[index].Birds, details[index].Eggs]),
	}));
	for (const player of players) {
		const teammates = players.filter(({ side }) => side === player.side);
		player.sideTotal = sumKnownValues(teammates.map(({ total }) => total));
	}
	const sideTotals = players.flatMap(({ sideTotal }) => sideTotal ?? []);
	const bestTotal =
		fields.rule === "lowest"
			? Math.min(...sideTotals)
			: Math.max(...sideTotals);
	// An unfinished play keeps its marked winners, which no figure may count.
	const hasMarks = result === "won" || result === "unfinished";
	for (const player of players) {
		player.isMarked =
			hasMarks &&
			(fields.rule === "cooperative" || player.sideTotal === bestTotal);
		player.hasWon = player.isMarked && result === "won";
	}
	const hasWinner = players.some(({ hasWon }) => hasWon);
	return {
		...fields,
		hasTeams,
		players,
		byKey: Object.fromEntries(players.map((player) => [player.key, player])),
		unfinished: result === "unfinished",
		nobodyWon: result === "nobodyWon",
		hasWinner,
		hasResult: hasWinner || result === "nobodyWon",
		winningScore: hasWinner && sideTotals.length > 0 ? bestTotal : null,
	};
}

function toParticipant(player, hasTeams) {
	const { key } = player;
	const isProfile = key === "me" || key === "ben";
	return {
		id: key,
		profileId: isProfile ? key : null,
		guestId: isProfile || key === "anonymous" ? null : key,
		guestName: isProfile ? null : key,
		isAnonymous: key === "anonymous",
		team: hasTeams ? `Team ${player.side}` : null,
		isWinner: player.isMarked,
		rank: null,
		role: player.role,
		turnOrder: player.turnOrder === 1 ? null : player.turnOrder,
		isStartPlayer: player.turnOrder === 1,
		categoryScores: Object.fromEntries(
			CATEGORIES.map((name) => [name, player[name]]).filter(
				([, value]) => value !== null,
			),
		),
		total: player.total,
	};
}

/** Newest first. Each element is a `Play`, plus the fields of its description. */
export const randomHistory = fc
	.array(draft, { maxLength: 40, size: "max" })
	.map((drafts) =>
		drafts
			.map(describePlay)
			.sort((a, b) => (b.playedOn ?? "").localeCompare(a.playedOn ?? ""))
			.map((play, index) => ({
				...play,
				id: index,
				expansionIds: [],
				categories: CATEGORIES,
				participants: play.players.map((player) =>
					toParticipant(player, play.hasTeams),
				),
			})),
	);
