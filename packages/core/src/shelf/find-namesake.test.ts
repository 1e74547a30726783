import { expect, test } from "vitest";
import { buildManualGame, changeGame } from "../games/game-records";
import { gameFacts } from "../games/schemas";
import { getReenteredFacts } from "./find-namesake";

function reenterGame(typedFacts) {
	const named = { id: "id", name: "Duel" };
	const removedGame = buildManualGame({ ...named, maxPlayers: 2, year: 2001 });
	const facts = gameFacts.parse(buildManualGame({ ...named, ...typedFacts }));
	return changeGame(removedGame, getReenteredFacts(facts));
}

test("re-entering a game replaces its whole player range", () => {
	expect(reenterGame({ minPlayers: 3 })).toMatchObject({
		minPlayers: 3,
		maxPlayers: null,
	});
});

test("re-entering a game keeps the facts that are left blank", () => {
	expect(reenterGame({ playMinutes: 20 })).toMatchObject({
		playMinutes: 20,
		maxPlayers: 2,
		year: 2001,
	});
});
