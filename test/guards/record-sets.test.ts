import { beforeAll, expect, test } from "vitest";
import { SET_NAMES } from "@lidlift/core/sync/record-sets";
import { readSet } from "../support/sync";
import { useTestServer } from "../support/use-test-server";
import { buildScenario, type Scenario } from "./support/scenario";

const server = useTestServer({ standIns: true });

let scenario: Scenario;
beforeAll(async () => {
	scenario = await buildScenario(server);
});

test.each([
	["stranger", []],
	["formerHousemate", []],
	["housemate", ["inviteCode", "ownedGame", "wishlistGame"]],
	["friend", ["ownedGame", "taggedPlay"]],
] as const)(
	"of the owner's data, the sets of a %s contain only %j",
	async (role, expected) => {
		const text = JSON.stringify(
			await Promise.all(SET_NAMES.map((name) => readSet(scenario[role], name))),
		);
		const found = Object.entries(scenario.markers)
			.filter(([, marker]) => text.includes(marker))
			.map(([name]) => name);
		expect(found.sort()).toEqual(expected);
	},
);
