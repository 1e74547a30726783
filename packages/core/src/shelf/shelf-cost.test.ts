import { expect, test } from "vitest";
import { copies } from "../copies/collection";
import { formatCostPerPlay, formatMoney } from "../copies/prices";
import { byGameId, byId } from "../index-rows";
import { computeShelfCost } from "./shelf-cost";

function computeCost(copyFields, playedGameIds = []) {
	return computeShelfCost({
		shelf: byGameId(
			["azul", "root", "heat"].map((gameId) => ({ gameId, status: "owned" })),
		),
		copies: byId(
			copyFields.map((fields, index) => ({
				...copies.defaults,
				id: String(index),
				currency: "EUR",
				...fields,
			})),
		),
		plays: playedGameIds.map((gameId) => ({
			gameId,
			expansionIds: [],
			playedOn: null,
		})),
	});
}

test("totals each currency separately", () => {
	const { totals } = computeCost([
		{ gameId: "azul", price: 10.1 },
		{ gameId: "root", price: 20.2 },
		{ gameId: "heat", price: 1200, currency: "PLN" },
	]);
	expect(totals.map(formatMoney)).toEqual(["1,200 PLN", "€30.30"]);
});

test("excludes sold copies, preorders and removed games", () => {
	expect(
		computeCost([
			{ gameId: "azul", price: 10, status: "previouslyOwned" },
			{ gameId: "root", price: 20, status: "preordered" },
			{ gameId: "root" },
			{ gameId: "removed", price: 30 },
		]),
	).toEqual({ totals: [], games: [], unpricedCount: 3 });
});

test("ranks games by cost per play", () => {
	const { games } = computeCost(
		[
			{ gameId: "root", price: 55 },
			{ gameId: "azul", price: 30 },
		],
		["root", "root", "root", "azul"],
	);
	expect(
		games.map(({ cost, playCount }) => formatCostPerPlay(cost, playCount)),
	).toEqual(["€30", "€18.33"]);
});

test("includes a preorder whose game was moved onto the shelf", () => {
	expect(
		computeCost([{ gameId: "root", price: 20, status: "preordered" }]).totals,
	).toEqual([{ amount: 20, currency: "EUR" }]);
});
