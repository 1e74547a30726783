import { expect, test } from "vitest";
import { routeTable } from "@lidlift/core/route-table";
import { befriend, manualGame, shelve } from "../support/records";
import { describeBothServers } from "./support/both-servers";

describeBothServers((server) => {
	async function setUp() {
		const [owner, friend] = [
			await server.newPerson(),
			await server.newPerson(),
		];
		await befriend(owner, friend);
		const { gameId } = await shelve(
			owner,
			await manualGame(owner, "Kitchen Chess"),
		);
		await owner.call(routeTable.createCopy, {
			body: {
				gameId,
				status: "forTrade",
				price: 54.95,
				storageLocation: "Attic",
			},
		});
		const loan = await owner.call(routeTable.createLoan, {
			body: { gameId, borrowerName: "Priya", lentOn: "2026-03-01" },
		});
		const getFriendView = async () =>
			(
				await friend.call(routeTable.getFriendShelf, {
					params: { id: owner.id },
				})
			).items[0];
		return { owner, gameId, loan, getFriendView };
	}

	test("a friend sees that a game is for trade and away", async () => {
		const { getFriendView } = await setUp();
		expect(await getFriendView()).toEqual({
			game: expect.any(Object),
			tags: [],
			isForTrade: true,
			isAway: true,
		});
	});

	test("a friend gets no price, storage place or borrower", async () => {
		const { getFriendView } = await setUp();
		expect(JSON.stringify(await getFriendView())).not.toMatch(
			/54\.95|Attic|Priya/,
		);
	});

	test("a returned game is not away", async () => {
		const { owner, loan, getFriendView } = await setUp();
		await owner.call(routeTable.updateLoan, {
			params: { id: loan.id },
			body: { returnedOn: "2026-03-08" },
		});
		expect((await getFriendView()).isAway).toBe(false);
	});

	test("a game is not away while a second copy is at home", async () => {
		const { owner, gameId, getFriendView } = await setUp();
		await owner.call(routeTable.createCopy, { body: { gameId } });
		expect((await getFriendView()).isAway).toBe(false);
	});

	test("rejects a due date before the loan's start", async () => {
		const { owner, loan } = await setUp();
		await expect(
			owner.call(routeTable.updateLoan, {
				params: { id: loan.id },
				body: { dueOn: "2026-02-01" },
			}),
		).rejects.toMatchObject({ status: 400 });
	});
});
