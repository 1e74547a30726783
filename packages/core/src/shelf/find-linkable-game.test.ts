import { expect, test } from "vitest";
import { buildManualGame } from "../games/game-records";
import { findLinkableGame } from "./find-linkable-game";

const catalogGame = {
	...buildManualGame({ id: "catalog", name: "Dune", year: 2019 }),
	isManual: false,
	isMine: false,
};

test.each([
	[{ name: "DUNE" }, "manual"],
	[{ name: "Dune", year: 2019 }, "manual"],
	[{ name: "Dune", year: 1979 }, undefined],
	[{ name: "Dune: Imperium" }, undefined],
])("for the manual game %j returns the id %s", (facts, expectedId) => {
	const library = {
		games: new Map([["manual", buildManualGame({ id: "manual", ...facts })]]),
		shelf: new Map([["manual", { status: "owned" }]]),
	};
	expect(findLinkableGame(catalogGame, library)?.id).toBe(expectedId);
});
