import { expect, it } from "vitest";
import { readBgCatalog } from "./read-bgcatalog";

const readBackup = ({ game = {}, play = {}, ...lists }) =>
	readBgCatalog({
		games: [
			{ id: 1, name: "Moss", ...game },
			{ id: 2, name: "Moss: Ferns", bggId: 902 },
		],
		plays: [{ id: 5, gameId: 1, playDate: "2024-03-25 20:00:00", ...play }],
		playersPlays: [],
		...lists,
	});

it.each([
	[{ forTrade: 1 }, { status: "owned", copies: [{ status: "forTrade" }] }],
	[{ prevowned: 1 }, { status: null, copies: [{ status: "previouslyOwned" }] }],
	[{ wantToBuy: 1 }, { status: "wishlist" }],
	[{ myRating: 7.5 }, { rating: 7.5 }],
])("reads a game with %j", (game, expected) => {
	expect(readBackup({ game })?.items?.[0]).toMatchObject(expected);
});

it.each([
	[{ incomplete: 1 }, { unfinished: true }],
	[{ expansionBggIds: "902" }, { expansions: [{ name: "Moss: Ferns" }] }],
	[{ bggPlayId: 77 }, { keys: ["bgcatalog:5:1:2024-03-25", "bgg:77"] }],
])("reads a play with %j", (play, expected) => {
	expect(readBackup({ play })?.plays).toMatchObject([expected]);
});

it("applies a game's cooperative flag to its plays", () => {
	expect(readBackup({ game: { cooperative: 1 } })?.plays).toMatchObject([
		{ rule: "cooperative" },
	]);
});

it("counts the play photos that it leaves out", () => {
	expect(
		readBackup({ images: [{ imageType: "play" }, { imageType: "game" }] })
			?.remarks,
	).toEqual(["1 play photo left out."]);
});
