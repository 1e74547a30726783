import { act, fireEvent, screen } from "@testing-library/react-native";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import { ApiError } from "@lidlift/core/http/api-error";
import { importRoutes } from "@lidlift/core/imports/routes";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { newReceipt } from "@lidlift/test/support/make-member";
import { pressButton } from "./support/press-button";
import { renderApp, server } from "./support/render-app";

jest.useFakeTimers({
	advanceTimers: true,
	doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
});

const hangForever = () => new Promise(() => {});

function advanceSeconds(seconds) {
	return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

describe("the store", () => {
	const PLANS = [
		{ id: "yearly", name: "Yearly", price: "€20", period: "year" },
	];

	function openPaywall(overrides) {
		const billing = {
			getPlans: async () => PLANS,
			getEntitlement: async () => null,
			...overrides,
		};
		return renderApp("/membership", { as: server.newPerson(), billing });
	}

	test.each([
		["fail", () => Promise.reject(new Error("Store closed")), "Store closed"],
		["hang", hangForever, "The store isn't answering"],
	])(
		"can be retried when its plans %s",
		async (_fault, implementation, message) => {
			await openPaywall({
				getPlans: jest
					.fn(async () => PLANS)
					.mockImplementationOnce(implementation),
			});
			await advanceSeconds(31);
			await screen.findByText(message);
			await pressButton("Retry");
			expect(await screen.findByText("Yearly")).toBeOnTheScreen();
		},
	);

	test("does not block Buy when a restore hangs", async () => {
		await openPaywall({ restore: hangForever });
		await pressButton("Restore purchase");
		await advanceSeconds(31);
		await screen.findByText("The store isn't answering");
		expect(screen.getByLabelText("Buy membership")).toBeEnabled();
	});

	test("has a purchase redeemed however late it completes", async () => {
		const entitlement = { receipt: newReceipt() };
		await openPaywall({
			purchase: () =>
				new Promise((resolve) => setTimeout(resolve, 60_000, entitlement)),
		});
		await pressButton("Buy membership");
		await advanceSeconds(61);
		expect(await screen.findByText("Membership is active")).toBeOnTheScreen();
	});

	test("has its receipt kept when verification hangs", async () => {
		await openPaywall({ purchase: async () => ({ receipt: newReceipt() }) });
		server.hang({ route: membershipRoutes.redeemReceipt });
		await pressButton("Buy membership");
		await advanceSeconds(31);
		expect(
			await screen.findByText("The store has your purchase"),
		).toBeOnTheScreen();
	});
});

describe.each([
	[
		"fails",
		(route) =>
			server.refuse(new ApiError(503, "unavailable", "Try again."), {
				route,
				times: 1,
			}),
		"Try again.",
	],
	["hangs", (route) => server.hang({ route, times: 1 }), "You're offline"],
])("when a service %s", (_fault, injectFault, message) => {
	test("a sign-in code can be mailed again", async () => {
		await renderApp("/");
		injectFault(authRoutes.requestCode);
		fireEvent.changeText(
			await screen.findByLabelText("Email"),
			"ana@example.com",
		);
		await pressButton("Send code");
		await advanceSeconds(31);
		await screen.findByText(message);

		await pressButton("Send code");
		expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
	});

	test("the answer engine can be asked again without retyping", async () => {
		const ana = server.newPerson();
		const gameId = server.game("Azul").id;
		const file = {
			uri: "file:///rules.pdf",
			name: "rules.pdf",
			type: "application/pdf",
		};
		await ana.call(rulesRoutes.uploadRulebook, { body: { gameId }, file });
		await renderApp(`/games/${gameId}/rules`, { as: ana });
		injectFault(rulesRoutes.askQuestion);
		fireEvent.changeText(
			await screen.findByLabelText("Your question"),
			"Who wins a tie?",
		);
		await pressButton("Ask");
		await advanceSeconds(91);
		await screen.findByText(message);

		await pressButton("Ask");
		expect(await screen.findByText(/furthest upstream/)).toBeOnTheScreen();
	});
});

describe("BoardGameGeek", () => {
	async function searchUntilPending(isPending) {
		server.answer(catalogRoutes.searchGames, () => ({
			games: [server.game("Azul")],
			moreComing: isPending(),
		}));
		await renderApp("/add-game?q=azul", { as: server.newPerson() });
		await screen.findByText("Asking BoardGameGeek…");
	}

	test("is reported when a search hangs", async () => {
		await searchUntilPending(() => true);
		await advanceSeconds(21);
		expect(
			await screen.findByText(/^BoardGameGeek isn't answering/),
		).toBeOnTheScreen();
	});

	test("leaves the catalog's results when a search fails", async () => {
		await searchUntilPending(jest.fn(() => false).mockReturnValueOnce(true));
		await advanceSeconds(5);
		expect(screen.queryByText("Asking BoardGameGeek…")).toBeNull();
		expect(screen.getByLabelText("Add Azul to your shelf")).toBeEnabled();
	});

	function openImportJob(overrides) {
		const ana = server.newPerson();
		const job = {
			id: crypto.randomUUID(),
			profileId: ana.id,
			source: "bgg",
			name: "ana",
			createdAt: new Date().toISOString(),
			added: 0,
			skipped: 0,
			counts: { owned: 0, wishlist: 0, ratings: 0, plays: 0 },
			code: null,
			message: null,
			steps: [],
			unmatched: [],
			unmatchedGames: [],
			unmatchedCount: 0,
			correctionCount: 0,
			skips: [],
			remarks: [],
			canRetry: false,
			...overrides,
		};
		server.answer(importRoutes.getImport, () => job);
		return renderApp(`/imports/${job.id}`, { as: ana });
	}

	test("has its delay explained while an import hangs", async () => {
		const note = "BoardGameGeek is busy";
		await openImportJob({
			state: "running",
			steps: [{ name: "read", done: 0, total: null, note }],
		});
		expect(await screen.findByText(new RegExp(note))).toBeOnTheScreen();
	});

	test("can be retried when an import fails", async () => {
		const message = "BoardGameGeek can't be reached";
		await openImportJob({ state: "failed", message, canRetry: true });
		await screen.findByText(message);
		expect(screen.getByLabelText("Retry")).toBeEnabled();
	});
});
