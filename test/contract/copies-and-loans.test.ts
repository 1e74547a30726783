import { describe, expect, test } from "vitest";
import { routeTable } from "@lidlift/core/route-table";
import { csvRows } from "../support/exports";
import { befriend, manualGame, shelve } from "../support/records";
import { describeBothServers } from "./support/both-servers";

async function listCopyStatuses(person) {
	const { copies } = await person.call(routeTable.listCopies, {});
	return copies.map(({ status }) => status);
}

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
		const copy = await owner.call(routeTable.createCopy, {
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
		return { owner, gameId, copy, loan, getFriendView };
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

	test("two preorders that moved to the shelf count as two owned copies", async () => {
		const { owner, gameId, copy, getFriendView } = await setUp();
		await owner.call(routeTable.updateCopy, {
			params: copy,
			body: { status: "preordered" },
		});
		await owner.call(routeTable.createCopy, {
			body: { gameId, status: "preordered" },
		});
		expect(await listCopyStatuses(owner)).toEqual(["owned", "owned"]);
		expect((await getFriendView()).isAway).toBe(false);
	});

	describe.each([{ removed: true }, { status: "wishlist" }])(
		"after the shelf change %o",
		(change) => {
			async function changeShelf() {
				const { owner, gameId, loan } = await setUp();
				const updateItem = (fields) =>
					owner.call(routeTable.updateShelf, {
						body: { gameIds: [gameId], ...fields },
					});
				await updateItem(change);
				return { owner, loan, updateItem };
			}

			test("the API lists the copy as previously owned", async () => {
				const { owner } = await changeShelf();
				expect(await listCopyStatuses(owner)).toEqual(["previouslyOwned"]);
			});

			test("games.csv lists the copy as previously owned", async () => {
				const { owner } = await changeShelf();
				expect(
					csvRows(await owner.call(routeTable.exportGames, {})),
				).toMatchObject([{ "Copy status": "previouslyOwned" }]);
			});

			test("undoing it restores the copy's status", async () => {
				const { owner, updateItem } = await changeShelf();
				await updateItem({ removed: false, status: "owned" });
				expect(await listCopyStatuses(owner)).toEqual(["forTrade"]);
			});

			test("the loan stays open", async () => {
				const { owner, loan } = await changeShelf();
				expect(await owner.call(routeTable.listLoans, {})).toEqual({
					loans: [loan],
				});
			});
		},
	);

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
