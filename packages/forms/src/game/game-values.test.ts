import { expect, test } from "vitest";
import { readGameValues, toGameValues } from "./game-values";

const read = (typed) => readGameValues({ ...toGameValues({}), ...typed });

test("only the name is needed, and a blank is unknown rather than 0", () => {
	expect(read({ name: " Mölkky ", minPlayers: " " }).facts).toEqual({
		name: "Mölkky",
		year: null,
		minPlayers: null,
		maxPlayers: null,
		playMinutes: null,
		difficulty: null,
		designers: null,
		minAge: null,
		bestPlayerCounts: null,
		recommendedPlayerCounts: null,
	});
});

test("difficulty takes a decimal comma", () => {
	expect(read({ name: "Go", difficulty: "3,5" }).facts.difficulty).toBe(3.5);
});

test("each problem is put beside its field", () => {
	const { problems } = read({
		playMinutes: "an hour",
		difficulty: "6",
		minPlayers: "1.5",
	});
	expect(Object.keys(problems).sort()).toEqual([
		"difficulty",
		"minPlayers",
		"name",
		"playMinutes",
	]);
	expect(
		read({ name: "Go", minPlayers: "4", maxPlayers: "2" }).problems,
	).toEqual({
		maxPlayers: "Fewest players can't be more than most players",
	});
});
