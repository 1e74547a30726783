import { expect, test } from "vitest";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { countOutcomes } from "../support/count-outcomes";
import { createPeople } from "../support/create-people";
import { catalogGame, logPlay, shelfOf, shelve } from "../support/records";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";
import { lockTable } from "./support/lock-table";

/** More than the pool has connections. */
const REQUEST_COUNT = 14;

const server = useTestServer();

function logSoloPlay(person: TestPerson, game: { id: string }) {
	return logPlay(person, game, { participants: [{ profileId: person.id }] });
}

/** Runs `assertion` while one request from each of `people` waits for a lock on `tableName`. */
async function runWhileBlocked(
	tableName: string,
	people: TestPerson[],
	sendRequest: (person: TestPerson) => Promise<unknown>,
	assertion: () => Promise<void>,
) {
	const lock = await lockTable(server, tableName);
	const outcomes = countOutcomes(people.map(sendRequest));
	await lock.waitForBlockedWrite();
	// These reads arrive after the blocked requests, so all of those are waiting once they return.
	await Promise.all(people.map((person) => shelfOf(person)));
	await assertion();
	await lock.release();
	expect(await outcomes).toEqual({ ok: people.length });
}

test("saves a bystander's edit while one account's edits wait", async () => {
	const [person, bystander] = await createPeople(server, 2);
	const game = await catalogGame(bystander, "Azul");
	await runWhileBlocked(
		"plays",
		Array(REQUEST_COUNT).fill(person),
		() => logSoloPlay(person, game),
		async () => {
			expect(await shelve(bystander, game)).toMatchObject({ status: "owned" });
		},
	);
});

test("serves a bystander's read while many accounts' transactions wait", async () => {
	const [bystander, ...people] = await createPeople(server, REQUEST_COUNT + 1);
	const game = await catalogGame(bystander, "Azul");
	await runWhileBlocked(
		"plays",
		people,
		(person) => logSoloPlay(person, game),
		async () => {
			expect(await shelfOf(bystander)).toEqual([]);
		},
	);
});

test("saves a bystander's edit while account deletions wait", async () => {
	const [bystander, ...people] = await createPeople(server, REQUEST_COUNT + 1);
	const game = await catalogGame(bystander, "Azul");
	await runWhileBlocked(
		"deleted_accounts",
		people,
		(person) => person.call(profileRoutes.deleteAccount, {}),
		async () => {
			expect(await shelve(bystander, game)).toMatchObject({ status: "owned" });
		},
	);
});
