import { gameRoutes } from "@lidlift/core/routes/games";
import { householdRoutes } from "@lidlift/core/routes/households";
import { profileRoutes } from "@lidlift/core/routes/profile";
import { shelfRoutes } from "@lidlift/core/routes/shelf";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
	joinHousehold,
	leaveHousehold,
	removeMember,
} from "../support/households";
import { catalogGame, manualGame, queued, shelfOf } from "../support/records";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();
const USER_COUNT = 4;
const COMMAND_COUNT = 60;
const ACTION_WEIGHTS = {
	create: 2,
	join: 6,
	addGame: 7,
	removeGame: 3,
	rate: 3,
	leave: 2,
	removeMember: 3,
	deleteAccount: 1,
};

/** The reference model: a game belongs to a user until that user removes it. */
interface UserModel {
	client: TestPerson;
	gameIds: Set<string>;
	keptAsideIds: Set<string>;
	ratings: Map<string, number>;
	household?: HouseholdModel;
}

interface HouseholdModel {
	inviteCode: string;
	/** In join order, so the first is the owner. */
	members: UserModel[];
	gameIds: Set<string>;
}

interface Command {
	action: string;
	userIndex: number;
	/** Selects the game, household or member, modulo the number of candidates. */
	targetIndex: number;
	bringGames: boolean;
}

const commandArbitrary = fc.record<Command>({
	action: fc.oneof(
		...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
			arbitrary: fc.constant(action),
			weight,
		})),
	),
	userIndex: fc.nat(USER_COUNT - 1),
	targetIndex: fc.nat(59),
	bringGames: fc.boolean(),
});

async function createUser(): Promise<UserModel> {
	return {
		client: await server.newPerson(),
		gameIds: new Set(),
		keptAsideIds: new Set(),
		ratings: new Map(),
	};
}

function applyJoin(
	user: UserModel,
	household: HouseholdModel,
	bringGames: boolean,
) {
	if (!bringGames) {
		user.keptAsideIds = user.gameIds;
		user.gameIds = new Set();
	}
	for (const gameId of user.gameIds) household.gameIds.add(gameId);
	household.members.push(user);
	user.household = household;
}

function applyLeave(user: UserModel) {
	const { household, gameIds, keptAsideIds } = user;
	if (!household) return;
	household.members = household.members.filter((member) => member !== user);
	const inheritedIds = household.members.length === 0 ? household.gameIds : [];
	user.gameIds = new Set([...gameIds, ...keptAsideIds, ...inheritedIds]);
	user.keptAsideIds = new Set();
	user.household = undefined;
}

/** Applies the command to the server and the model. Resolves to false if its precondition does not hold. */
async function runCommand(
	users: UserModel[],
	catalogIds: string[],
	{ action, userIndex, targetIndex, bringGames }: Command,
) {
	const selectTarget = <T>(candidates: T[]) =>
		candidates[targetIndex % candidates.length];
	const user = users[userIndex];
	const { client, household } = user;
	const targetGameId = selectTarget([...(household ?? user).gameIds]);
	const targetHousehold = selectTarget(
		users.flatMap((other) => other.household ?? []),
	);
	const targetMember = selectTarget(household?.members.slice(1) ?? []);

	if (action === "create" && !household) {
		const { inviteCode } = await client.call(householdRoutes.createHousehold, {
			body: { bringGames },
		});
		applyJoin(
			user,
			{ inviteCode, members: [], gameIds: new Set() },
			bringGames,
		);
	} else if (action === "join" && !household && targetHousehold) {
		await joinHousehold(client, targetHousehold.inviteCode, bringGames);
		applyJoin(user, targetHousehold, bringGames);
	} else if (action === "addGame") {
		const gameId =
			selectTarget([...catalogIds, null]) ??
			(await manualGame(client, "Prototype")).id;
		await client.call(shelfRoutes.addToShelf, { body: { gameId } }, queued());
		user.gameIds.add(gameId);
		household?.gameIds.add(gameId);
	} else if (action === "removeGame" && targetGameId) {
		await client.call(shelfRoutes.updateShelf, {
			body: { gameIds: [targetGameId], removed: true },
		});
		user.gameIds.delete(targetGameId);
		household?.gameIds.delete(targetGameId);
	} else if (action === "rate" && targetGameId) {
		const body = { rating: userIndex + 1, privateNote: client.handle };
		await client.call(gameRoutes.updatePersonal, {
			params: { id: targetGameId },
			body,
		});
		user.ratings.set(targetGameId, body.rating);
	} else if (action === "leave" && household) {
		await leaveHousehold(client);
		applyLeave(user);
	} else if (action === "removeMember" && household && targetMember) {
		const [owner] = household.members;
		household.inviteCode = (
			await removeMember(owner.client, targetMember.client)
		).inviteCode;
		applyLeave(targetMember);
	} else if (action === "deleteAccount") {
		await client.call(profileRoutes.deleteAccount, {});
		applyLeave(user);
		users[userIndex] = await createUser();
	} else {
		return false;
	}
	return true;
}

async function expectShelfToMatchModel(user: UserModel) {
	const { client, household, ratings } = user;
	const items = await shelfOf(client);
	expect(new Set(items.map(({ gameId }) => gameId))).toEqual(
		(household ?? user).gameIds,
	);
	for (const item of items)
		expect(item).toMatchObject({
			rating: ratings.get(item.gameId) ?? null,
			privateNote: ratings.has(item.gameId) ? client.handle : "",
		});
}

test(
	"shelves, ratings and notes match the reference model after every command",
	{ timeout: 300_000 },
	async () => {
		const searchClient = await server.newPerson();
		const catalogGames = await Promise.all(
			["Azul", "Pandemic", "Wingspan"].map((name) =>
				catalogGame(searchClient, name),
			),
		);
		const catalogIds = catalogGames.map(({ id }) => id);
		const executedActions = new Set<string>();

		await fc.assert(
			fc.asyncProperty(
				fc.array(commandArbitrary, {
					minLength: COMMAND_COUNT,
					maxLength: COMMAND_COUNT,
				}),
				async (commands) => {
					const users = await Promise.all(
						Array.from({ length: USER_COUNT }, createUser),
					);
					for (const command of commands) {
						if (!(await runCommand(users, catalogIds, command))) continue;
						executedActions.add(command.action);
						await Promise.all(users.map(expectShelfToMatchModel));
					}
					for (const user of users) {
						if (user.household) await leaveHousehold(user.client);
						applyLeave(user);
						await expectShelfToMatchModel(user);
					}
				},
			),
			{ seed: 6, numRuns: 6, unbiased: true, endOnFailure: true },
		);
		expect(executedActions).toEqual(new Set(Object.keys(ACTION_WEIGHTS)));
	},
);
