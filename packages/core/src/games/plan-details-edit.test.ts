import { expect, test } from "vitest";
import { buildManualGame } from "./game-records";
import { planDetailsEdit } from "./plan-details-edit";

const originalGame = buildManualGame({
	id: "tide",
	name: "Tide",
	minPlayers: 2,
	maxPlayers: 4,
});

function planEdit(changes, options = {}) {
	return planDetailsEdit({
		facts: { ...originalGame, ...changes },
		changes,
		originalGame,
		details: undefined,
		isGameEditable: false,
		...options,
	});
}

test("changing one player bound stores the whole range", () => {
	expect(planEdit({ maxPlayers: 6 }).detailsChange).toEqual({
		minPlayers: 2,
		maxPlayers: 6,
	});
});

test("the catalog's own value clears the shelf's", () => {
	expect(planEdit({ name: "Tide" }).detailsChange).toEqual({ name: null });
});

test("editing a manual game clears the detail that would hide the edit", () => {
	expect(
		planEdit(
			{ name: "Flood" },
			{ isGameEditable: true, details: { name: "Flut" } },
		),
	).toEqual({ gameChange: { name: "Flood" }, detailsChange: { name: null } });
});
