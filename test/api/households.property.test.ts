import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { gameRoutes } from "@lidlift/core/games/routes";
import { householdRoutes } from "@lidlift/core/household/routes";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { shelfRoutes } from "@lidlift/core/shelf/routes";
import {
	describeBothServers,
	type ContractServer,
} from "../contract/support/both-servers";
import { createPeople } from "../support/create-people";
import {
	joinHousehold,
	leaveHousehold,
	removeMember,
} from "../support/households";
import {
	catalogGame,
	logPlay,
	manualGame,
	playsOf,
	queued,
	shelfOf,
} from "../support/records";
import { readSet } from "../support/sync";
import type { TestPerson } from "../support/test-server";

const USER_COUNT = 4;
const COMMAND_COUNT = 80;
const ACTION_WEIGHTS = {
	create: 2,
	join: 6,
	addGame: 7,
	removeGame: 3,
	moveGame: 4,
	renameGame: 3,
	linkGame: 3,
	rate: 3,
	logPlay: 2,
	leave: 2,
	removeMember: 3,
	deleteAccount: 1,
};

/** By game name. Each manual game has a unique name, which also identifies it once an edit has copied it. */
type Statuses = Map<string, string>;

/** The reference model: a game has the status that the user last gave it, until that user removes it. */
interface UserModel {
	client: TestPerson;
	statuses: Statuses;
	keptAside: Statuses;
	ratings: Map<string, number>;
	playedNames: string[];
	household?: HouseholdModel;
	/** The server's shelf as of the last check, which follows every command. */
	shelfItems: Awaited<ReturnType<typeof shelfOf>>;
}

interface HouseholdModel {
	/** In join order, so the first is the owner. */
	members: UserModel[];
	statuses: Statuses;
}

interface Command {
	action: string;
	userIndex: number;
	/** Selects the game, household or member, modulo the number of candidates. */
	targetIndex: number;
	bringGames: boolean;
	status: "owned" | "wishlist";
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
	status: fc.constantFrom("owned", "wishlist"),
});

async function createUser(server: ContractServer): Promise<UserModel> {
	const [client] = await createPeople(server, 1);
	return {
		client,
		statuses: new Map(),
		keptAside: new Map(),
		ratings: new Map(),
		playedNames: [],
		shelfItems: [],
	};
}

function mergeStatus(statuses: Statuses, name: string, status: string) {
	if (statuses.get(name) !== "owned") statuses.set(name, status);
}

function listMemberStatuses(household: HouseholdModel, name: string) {
	return household.members.flatMap(({ statuses }) => statuses.get(name) ?? []);
}

function applyJoin(
	user: UserModel,
	household: HouseholdModel,
	bringGames: boolean,
) {
	if (!bringGames) {
		user.keptAside = user.statuses;
		user.statuses = new Map();
	}
	for (const [name, status] of user.statuses)
		mergeStatus(household.statuses, name, status);
	household.members.push(user);
	user.household = household;
}

function applyLeave(user: UserModel) {
	const { household, statuses, keptAside } = user;
	if (!household) return;
	household.members = household.members.filter((member) => member !== user);
	for (const name of statuses.keys()) {
		const remaining = listMemberStatuses(household, name);
		if (household.statuses.has(name) && remaining.length > 0)
			household.statuses.set(
				name,
				remaining.includes("owned") ? "owned" : "wishlist",
			);
	}
	const inherited = household.members.length === 0 ? household.statuses : [];
	user.statuses = new Map([...inherited, ...statuses]);
	for (const [name, status] of keptAside)
		mergeStatus(user.statuses, name, status);
	user.keptAside = new Map();
	user.household = undefined;
}

function applyAdd(user: UserModel, name: string, status: string) {
	const shelf = (user.household ?? user).statuses;
	if (!shelf.has(name)) user.statuses.delete(name);
	mergeStatus(user.statuses, name, status);
	mergeStatus(shelf, name, status);
}

function applyMove(
	{ statuses, household }: UserModel,
	name: string,
	status: string,
) {
	// Moving a housemate's copy back from the wishlist makes no second copy.
	const isPurchase =
		status === "owned" &&
		household &&
		!listMemberStatuses(household, name).includes("owned");
	if (statuses.has(name) || isPurchase) statuses.set(name, status);
	household?.statuses.set(name, status);
}

/** A rename or a link applies to the user's household, and to nobody else. */
function applyReplacement(user: UserModel, oldName: string, newName: string) {
	const members = user.household?.members ?? [user];
	const shelves = members.flatMap(({ statuses, keptAside }) => [
		statuses,
		keptAside,
	]);
	for (const statuses of [...shelves, (user.household ?? user).statuses]) {
		if (statuses.has(oldName))
			mergeStatus(statuses, newName, statuses.get(oldName));
		statuses.delete(oldName);
	}
	for (const member of members) {
		if (member.ratings.has(oldName))
			member.ratings.set(newName, member.ratings.get(oldName));
		member.ratings.delete(oldName);
		member.playedNames = member.playedNames.map((name) =>
			name === oldName ? newName : name,
		);
	}
}

async function readInviteCode({ members: [owner] }: HouseholdModel) {
	const [account] = await readSet(owner.client, "account");
	return account.household.inviteCode;
}

/** Applies the command to the server and the model. Resolves to false if its precondition does not hold. */
async function runCommand(
	{ server, users, catalogGames },
	{ action, userIndex, targetIndex, bringGames, status }: Command,
) {
	const selectTarget = <T>(candidates: T[]) =>
		candidates[targetIndex % candidates.length];
	const user: UserModel = users[userIndex];
	const { client, household } = user;
	// The order of items with equal timestamps depends on random ids, which would defeat the seed.
	const shelfItems = [...(household ?? user).statuses.keys()].map((name) =>
		user.shelfItems.find(({ game }) => game.name === name),
	);
	const item = selectTarget(shelfItems);
	const manualItem = selectTarget(
		shelfItems.filter(({ game }) => game.isManual),
	);
	const targetHousehold = selectTarget<HouseholdModel>(
		users.flatMap((other) => other.household ?? []),
	);
	const targetMember = selectTarget(household?.members.slice(1) ?? []);

	if (action === "create" && !household) {
		await client.call(householdRoutes.createHousehold, {
			body: { bringGames },
		});
		applyJoin(user, { members: [], statuses: new Map() }, bringGames);
	} else if (action === "join" && !household && targetHousehold) {
		await joinHousehold(
			client,
			await readInviteCode(targetHousehold),
			bringGames,
		);
		applyJoin(user, targetHousehold, bringGames);
	} else if (action === "addGame") {
		const game =
			selectTarget([...catalogGames, null, null]) ??
			(await manualGame(client, randomUUID()));
		await client.call(
			shelfRoutes.addToShelf,
			{ body: { gameId: game.id, status } },
			queued(),
		);
		applyAdd(user, game.name, status);
	} else if (action === "removeGame" && item) {
		await client.call(shelfRoutes.updateShelf, {
			body: { gameIds: [item.gameId], removed: true },
		});
		user.statuses.delete(item.game.name);
		household?.statuses.delete(item.game.name);
	} else if (action === "moveGame" && item) {
		const otherStatus = item.status === "owned" ? "wishlist" : "owned";
		await client.call(shelfRoutes.updateShelf, {
			body: { gameIds: [item.gameId], status: otherStatus },
		});
		applyMove(user, item.game.name, otherStatus);
	} else if (action === "renameGame" && manualItem) {
		const body = { name: randomUUID() };
		await client.call(gameRoutes.updateGame, { params: manualItem.game, body });
		applyReplacement(user, manualItem.game.name, body.name);
	} else if (action === "linkGame" && manualItem) {
		const { id: gameId, name } = selectTarget(catalogGames);
		await client.call(gameRoutes.linkGame, {
			params: manualItem.game,
			body: { gameId },
		});
		applyReplacement(user, manualItem.game.name, name);
	} else if (action === "rate" && item) {
		const body = { rating: userIndex + 1, privateNote: client.handle };
		await client.call(collectionRoutes.updatePersonal, {
			params: item.game,
			body,
		});
		user.ratings.set(item.game.name, body.rating);
	} else if (action === "logPlay" && item) {
		await logPlay(client, item.game);
		user.playedNames.push(item.game.name);
	} else if (action === "leave" && household) {
		await leaveHousehold(client);
		applyLeave(user);
	} else if (action === "removeMember" && household && targetMember) {
		await removeMember(household.members[0].client, targetMember.client);
		applyLeave(targetMember);
	} else if (action === "deleteAccount") {
		await client.call(profileRoutes.deleteAccount, {});
		applyLeave(user);
		users[userIndex] = await createUser(server);
	} else {
		return false;
	}
	return true;
}

async function expectShelfToMatchModel(user: UserModel) {
	const { client, household, ratings } = user;
	const items = await shelfOf(client);
	expect(items.map(({ game, status }) => [game.name, status]).sort()).toEqual(
		[...(household ?? user).statuses].sort(),
	);
	for (const item of items)
		expect(item).toMatchObject({
			rating: ratings.get(item.game.name) ?? null,
			privateNote: ratings.has(item.game.name) ? client.handle : "",
		});
	user.shelfItems = items;
}

async function expectPlaysToMatchModel({ client, playedNames }: UserModel) {
	const games = await readSet(client, "games");
	const names = (await playsOf(client)).map(
		({ gameId }) => games.find(({ id }) => id === gameId).name,
	);
	expect(names.sort()).toEqual(playedNames.toSorted());
}

describeBothServers((server) => {
	test(
		"nobody gains or loses a game, rating, note or play through another user's command",
		{ timeout: 300_000 },
		async () => {
			const searchClient = await server.newPerson();
			const catalogGames = await Promise.all(
				["Azul", "Pandemic", "Wingspan"].map((name) =>
					catalogGame(searchClient, name),
				),
			);
			const executedActions = new Set<string>();

			await fc.assert(
				fc.asyncProperty(
					fc.array(commandArbitrary, {
						minLength: COMMAND_COUNT,
						maxLength: COMMAND_COUNT,
					}),
					async (commands) => {
						const users = await Promise.all(
							Array.from({ length: USER_COUNT }, () => createUser(server)),
						);
						for (const command of commands) {
							if (!(await runCommand({ server, users, catalogGames }, command)))
								continue;
							executedActions.add(command.action);
							await Promise.all(users.map(expectShelfToMatchModel));
						}
						for (const user of users) {
							if (user.household) await leaveHousehold(user.client);
							applyLeave(user);
							await expectShelfToMatchModel(user);
							await expectPlaysToMatchModel(user);
						}
					},
				),
				{ seed: 6, numRuns: 6, unbiased: true, endOnFailure: true },
			);
			expect(executedActions).toEqual(new Set(Object.keys(ACTION_WEIGHTS)));
		},
	);
});
