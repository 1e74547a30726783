import { describe, expect, it } from "vitest";
import { readBgStats } from "./read-bgstats";

function readExport({
	game = {},
	play = {},
	...overrides
}: {
	game?: object;
	play?: object;
	challenges?: object[];
}) {
	const batches = [
		...(readBgStats({
			userInfo: { meRefId: 1 },
			players: [
				{ id: 1, name: "Ana" },
				{ id: 2, name: "Chris" },
				{ id: 3, name: "Chris" },
				{ id: 4, name: "Anonymous player", isAnonymous: true },
			],
			tags: [
				{ id: 1, name: "My games", isInternal: true },
				{ id: 2, name: "Travel" },
			],
			games: [
				{ id: 1, name: "Harbor", ...game },
				{ id: 2, name: "Harbor: Ferries", isExpansion: 1 },
			],
			plays: [
				{ uuid: "A1", gameRefId: 1, playDate: "2025-03-14 23:30:00", ...play },
			],
			...overrides,
		}) ?? []),
	];
	return {
		...batches.at(-1),
		plays: batches.flatMap(({ plays }) => plays ?? []),
	};
}

const readItem = (game: object) => readExport({ game })?.items?.[0];
const readPlay = (play: object, game = {}) =>
	readExport({ play, game })?.plays?.[0];

it("returns undefined for other JSON", () => {
	expect(readBgStats({ books: [] })).toBeUndefined();
});

it("throws with the path of a malformed record", () => {
	expect(() => [...(readBgStats({ games: [], plays: [7] }) ?? [])]).toThrow(
		"plays.0",
	);
});

it("reports a challenge that has no period as skipped", () => {
	expect(readExport({ challenges: [{}] })?.skipped).toEqual([
		{
			name: "Unnamed challenge",
			reason: "A challenge without a first and last day",
		},
	]);
});

it("reports a challenge's hardcore mark as left out", () => {
	expect(readExport({ challenges: [{ hardCore: true }] })?.remarks).toEqual([
		"Left out: 1 challenge's “hardcore” or “completed” mark.",
	]);
});

it("composes decomposed accents", () => {
	expect(readExport({ game: { name: "Cafe\u0301" } }).plays[0]?.game.name).toBe(
		"Caf\u00e9",
	);
});

describe("games", () => {
	it.each([
		[[{ statusPrevOwned: 1 }, { statusOwned: true }], "owned"],
		[[{ statusPreordered: 1 }], "wishlist"],
		[[{ statusPrevOwned: 1 }], null],
	])("maps the copies %j to status %j", (copies, expected) => {
		expect(readItem({ copies })?.status).toBe(expected);
	});

	it("divides the rating by 10", () => {
		expect(readItem({ rating: 75 })?.rating).toBe(7.5);
	});

	it("omits internal tags", () => {
		expect(
			readItem({ copies: [{}], tags: [{ tagRefId: 1 }, { tagRefId: 2 }] })
				?.tags,
		).toEqual(["Travel"]);
	});

	it("keeps purchase details in the private note", () => {
		const metaData = JSON.stringify({
			PricePaid: "17.99",
			PricePaidCurrency: "GBP",
			AcquiredFrom: "Flea market",
		});
		expect(readItem({ copies: [{ metaData }] })?.privateNote).toBe(
			"Price paid: 17.99 GBP\nAcquired from: Flea market",
		);
	});
});

describe("plays", () => {
	it("has a key for the uuid and one for the BoardGameGeek id", () => {
		expect(readPlay({ bggId: 77 })?.keys).toEqual(["bgstats:a1", "bgg:77"]);
	});

	it("distinguishes two players with the same name", () => {
		expect(
			readPlay({ playerScores: [{ playerRefId: 2 }, { playerRefId: 3 }] })
				?.participants,
		).toMatchObject([{ name: "Chris" }, { name: "Chris (2)" }]);
	});

	it("lets the anonymous player be several participants", () => {
		expect(
			readPlay({ playerScores: [{ playerRefId: 4 }, { playerRefId: 4 }] })
				?.participants,
		).toMatchObject([{ who: "anonymous" }, { who: "anonymous" }]);
	});

	it("numbers teams from 1", () => {
		expect(
			readPlay({
				usesTeams: true,
				playerScores: [{ team: "0" }, { team: "1" }],
			})?.participants,
		).toMatchObject([{ team: "Team 1" }, { team: "Team 2" }]);
	});

	it("attaches expansionPlays to their play", () => {
		expect(
			readExport({ play: { expansionPlays: [{ gameRefId: 2 }] } })?.plays,
		).toMatchObject([{ expansions: [{ name: "Harbor: Ferries" }] }]);
	});

	it.each([
		[{ highestWins: false }, "lowest"],
		[{ cooperative: true }, "cooperative"],
		[{ noPoints: true }, "noPoints"],
	])("maps the game settings %j to rule %j", (game, expected) => {
		expect(readPlay({}, game)?.rule).toBe(expected);
	});

	it("reads the board as the variant, and the tags", () => {
		expect(readPlay({ board: "Coast", tags: [{ tagRefId: 2 }] })).toMatchObject(
			{ variant: "Coast", tags: ["Travel"], notes: "" },
		);
	});

	it.each([
		[{ rank: 2 }, { rank: 2 }],
		[{ role: "Pilot", teamRole: "Navy" }, { role: "Pilot / Navy" }],
		[{ seatOrder: 3 }, { turnOrder: 3 }],
		[{ startPosition: "2nd" }, { turnOrder: 2, role: null }],
		[{ startPosition: "North" }, { turnOrder: null, role: "North" }],
		[{ startPlayer: true }, { isStartPlayer: true }],
		[{ newPlayer: 1 }, { isNewPlayer: true }],
	])("maps the player fields %j to %j", (playerScore, expected) => {
		expect(
			readPlay({ playerScores: [playerScore] })?.participants,
		).toMatchObject([expected]);
	});

	it("reads sums with one term a round as a round sheet", () => {
		expect(
			readPlay({ rounds: 2, playerScores: [{ score: "8+5" }] })?.participants[0]
				?.categoryScores,
		).toEqual(
			new Map([
				["Round 1", 8],
				["Round 2", 5],
			]),
		);
	});

	it("keeps the round count in the notes when the sums do not match it", () => {
		expect(
			readPlay({ rounds: 3, playerScores: [{ score: "8+5" }] }),
		).toMatchObject({ notes: "Rounds: 3", categories: [] });
	});

	it("reads a double minus in a sum as a plus", () => {
		expect(
			readPlay({ playerScores: [{ score: "5--3" }] })?.participants[0]?.score,
		).toBe("5+3");
	});
});

describe("score sheets", () => {
	const scoresheet = JSON.stringify({
		groups: [
			{
				rows: [
					{ label: "Ships", scores: { S1: "10+2" } },
					{ label: "Debt", negative: true, scores: { S1: "5" } },
				],
			},
		],
	});
	const readScores = (participant: object) =>
		readPlay({ scoresheet, playerScores: [participant] })?.participants[0]
			?.categoryScores;
	const EXPECTED_SCORES = new Map([
		["Ships", 12],
		["Debt", -5],
	]);

	it("assigns a column by scoreUuid", () => {
		expect(readScores({ metaData: '{"scoreUuid":"s1"}' })).toEqual(
			EXPECTED_SCORES,
		);
	});

	it("assigns a column by its total when the participant has no scoreUuid", () => {
		expect(readScores({ score: "7" })).toEqual(EXPECTED_SCORES);
	});

	it("ignores a column whose total differs from the participant's score", () => {
		expect(
			readScores({ score: "9", metaData: '{"scoreUuid":"S1"}' }),
		).toBeUndefined();
	});
});
