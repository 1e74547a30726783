import { expect, test } from "vitest";
import { buildManualGame } from "../games/game-records";
import type { Library } from "../library";
import { buildPlay, type PlayInput } from "../plays/play-records";
import type { ReadySheet } from "./find-ready-sheet";
import { getUsualSheet } from "./usual-sheet";

const game = buildManualGame({ id: "game", name: "Harbour Lights" });
const expansion = buildManualGame({ id: "expansion", name: "Night Shift" });

function getSheet(
	history: Partial<PlayInput>[],
	readySheet?: Partial<ReadySheet>,
) {
	const plays = history.map((fields) =>
		buildPlay(
			{ gameId: game.id, playedOn: "2026-04-16", participants: [], ...fields },
			{ profileId: "me", stamp: 0 },
			() => crypto.randomUUID(),
		),
	);
	const account = { profile: { id: "me" } } as Library["account"];
	const games = new Map([[expansion.id, expansion]]);
	return getUsualSheet(
		{ account, plays, games },
		game,
		[],
		(_, expansions = []) =>
			readySheet && {
				rule: "highest",
				categories: [],
				expansionCategories: expansions.map(() => "Nectar"),
				rounds: null,
				roles: [],
				...readySheet,
			},
	);
}

test("an unknown game has a plain score", () => {
	expect(getSheet([])).toEqual({ rule: "highest", categories: ["Score"] });
});

test("the user's last rule and categories replace the ready sheet", () => {
	expect(
		getSheet([{ rule: "lowest" }, { categories: ["Birds", "Eggs"] }], {
			categories: ["Boats"],
		}),
	).toEqual({ rule: "lowest", categories: ["Birds", "Eggs"] });
});

test("a play with only totals keeps the ready sheet", () => {
	expect(
		getSheet([{ categories: ["Score"] }], { categories: ["Boats"] }).categories,
	).toEqual(["Boats"]);
});

test("choosing Totals only is remembered", () => {
	expect(
		getSheet([{ categories: ["Score"], hasCustomCategories: true }], {
			categories: ["Boats"],
		}).categories,
	).toEqual(["Score"]);
});

test("an unscored play's default rule does not replace the ready rule", () => {
	expect(getSheet([{}], { rule: "cooperative" }).rule).toBe("cooperative");
});

test("highest wins is remembered once it decided a play", () => {
	const participants = [1, 2].map((Score) => ({
		guestName: `Guest ${Score}`,
		categoryScores: { Score },
	}));
	expect(getSheet([{ participants }], { rule: "lowest" }).rule).toBe("highest");
});

test("the rows of the last play's expansion are left out", () => {
	expect(
		getSheet(
			[{ categories: ["Birds", "Nectar"], expansionIds: [expansion.id] }],
			{},
		).categories,
	).toEqual(["Birds"]);
});

test("a round sheet starts with the game's round count", () => {
	expect(
		getSheet([{ categories: ["Round 1"] }], { rounds: { count: 10 } })
			.categories,
	).toHaveLength(10);
});
