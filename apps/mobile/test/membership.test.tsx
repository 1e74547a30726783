import { fireEvent, screen } from "@testing-library/react-native";
import { membershipRoutes } from "@lidlift/core/membership/routes";
import {
	createHousehold,
	removeMember,
} from "@lidlift/test/support/households";
import { makeMember, newReceipt } from "@lidlift/test/support/make-member";
import { closeApp, renderApp, server } from "./support/render-app";

function createBillingMock() {
	return {
		getPlans: async () => [
			{ id: "yearly", name: "Yearly", price: "€20", period: "year" },
			{ id: "monthly", name: "Monthly", price: "€2", period: "month" },
		],
		purchase: jest.fn().mockResolvedValue(null),
		restore: jest.fn().mockResolvedValue(null),
		getEntitlement: async () => null,
	};
}

async function openPaywall() {
	const billing = createBillingMock();
	await renderApp("/membership", { as: server.newPerson("Ana"), billing });
	await screen.findByText("Yearly");
	return billing;
}

const pressButton = (name) =>
	fireEvent.press(screen.getByRole("button", { name }));

test("buys the selected plan", async () => {
	const billing = await openPaywall();
	billing.purchase.mockResolvedValue({ receipt: newReceipt() });

	fireEvent.press(screen.getByText("Monthly"));
	pressButton("Buy membership");

	expect(await screen.findByText("Membership is active")).toBeOnTheScreen();
	expect(billing.purchase).toHaveBeenCalledWith("monthly");
});

test("reports a cancelled purchase", async () => {
	await openPaywall();
	pressButton("Buy membership");
	expect(await screen.findByText(/Purchase cancelled/)).toBeOnTheScreen();
});

test("shows the store's message for a failed purchase", async () => {
	const billing = await openPaywall();
	billing.purchase.mockRejectedValue(new Error("Your card was declined"));
	pressButton("Buy membership");
	expect(await screen.findByText("Your card was declined")).toBeOnTheScreen();
});

test("stays on the paywall when the server rejects the receipt", async () => {
	const billing = await openPaywall();
	billing.purchase.mockResolvedValue({ receipt: "invalid" });
	pressButton("Buy membership");
	expect(
		await screen.findByText("The store doesn't know that purchase"),
	).toBeOnTheScreen();
});

test("restores an earlier purchase", async () => {
	const billing = await openPaywall();
	billing.restore.mockResolvedValue({ receipt: newReceipt() });
	pressButton("Restore purchase");
	expect(await screen.findByText("Membership is active")).toBeOnTheScreen();
});

test("reports that there is no purchase to restore", async () => {
	await openPaywall();
	pressButton("Restore purchase");
	expect(
		await screen.findByText("The store has no purchase to restore"),
	).toBeOnTheScreen();
});

test("offers no purchase without a Billing implementation", async () => {
	await renderApp("/membership", { as: server.newPerson("Ana") });
	expect(
		await screen.findByText("Memberships are not on sale here"),
	).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Buy membership" })).toBeNull();
});

test("unlocks an open paywall when a housemate buys", async () => {
	const [ana, ben] = [server.newPerson("Ana"), server.newPerson("Ben")];
	await createHousehold(ana, ben);
	await renderApp("/membership?feature=guides", { as: ben });
	await screen.findByText("Guides are for members");

	await makeMember(ana);

	expect(await screen.findByText("Membership is active")).toBeOnTheScreen();
});

describe("after a 500 for a charged purchase", () => {
	async function buyWhileServerFails() {
		const billing = await openPaywall();
		billing.purchase.mockResolvedValue({ receipt: newReceipt() });
		const restoreServer = server.fail({
			route: membershipRoutes.redeemReceipt,
		});
		pressButton("Buy membership");
		await screen.findByText("The store has your purchase");
		return { billing, restoreServer };
	}

	test("does not offer Buy again", async () => {
		await buyWhileServerFails();
		expect(screen.queryByText("Buy membership")).toBeNull();
	});

	test("sends the same receipt on request", async () => {
		const { billing, restoreServer } = await buyWhileServerFails();
		restoreServer();
		pressButton("Confirm now");
		await screen.findByText("Membership is active");
		expect(billing.purchase).toHaveBeenCalledTimes(1);
	});

	test("sends the stored receipt after a restart", async () => {
		const { restoreServer } = await buyWhileServerFails();
		await closeApp();
		restoreServer();
		await renderApp("/you");
		expect(await screen.findByText(/^Active, renews on/)).toBeOnTheScreen();
	});
});

describe("a payer who was removed from the household", () => {
	async function createRemovedPayer() {
		const [ana, ben] = [server.newPerson("Ana"), server.newPerson("Ben")];
		await createHousehold(ana, ben);
		await makeMember(ben);
		await removeMember(ana, ben);
		return ben;
	}

	test.each(["/you", "/household", "/membership"])(
		"is warned on %s",
		async (url) => {
			await renderApp(url, { as: await createRemovedPayer() });
			expect(
				await screen.findByText("You still pay for a membership"),
			).toBeOnTheScreen();
		},
	);

	test("is warned before deleting the account", async () => {
		await renderApp("/settings", { as: await createRemovedPayer() });
		fireEvent.press(await screen.findByText("Delete account"));
		expect(
			await screen.findByText(/The store goes on charging/),
		).toBeOnTheScreen();
	});
});

test("warns a buyer whose housemate bought at the same time", async () => {
	const [ana, ben] = [server.newPerson("Ana"), server.newPerson("Ben")];
	await createHousehold(ana, ben);
	const billing = createBillingMock();
	billing.purchase.mockImplementation(async () => {
		await makeMember(ana);
		return { receipt: newReceipt() };
	});
	await renderApp("/membership", { as: ben, billing });
	fireEvent.press(await screen.findByText("Buy membership"));
	expect(
		await screen.findByText("Your household pays twice"),
	).toBeOnTheScreen();
});
