import { expect, test } from "vitest";
import { copies } from "./collection";
import { applyShelfStatus } from "./copy-index";

test.each([
	[["owned", "forTrade"], undefined, ["previouslyOwned", "previouslyOwned"]],
	[["owned", "preordered"], "wishlist", ["previouslyOwned", "preordered"]],
	[["preordered", "previouslyOwned"], "owned", ["owned", "previouslyOwned"]],
	[["forTrade", "preordered"], "owned", ["forTrade", "preordered"]],
] as const)(
	"copies %j with the shelf status %s are %j",
	(statuses, shelfStatus, expected) => {
		const stored = statuses.map((status) => ({
			...copies.defaults,
			id: status,
			gameId: "game",
			status,
		}));
		expect(
			applyShelfStatus(stored, shelfStatus).map(({ status }) => status),
		).toEqual(expected);
	},
);
