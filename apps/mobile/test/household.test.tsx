import { fireEvent, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { createHousehold } from "@lidlift/test/support/households";
import { makeMember } from "@lidlift/test/support/make-member";
import { shelve } from "@lidlift/test/support/records";
import { pressButton } from "./support/press-button";
import { goOffline, renderApp, server } from "./support/render-app";

async function submitInviteCode(code) {
	await pressButton("Join with a code");
	fireEvent.changeText(await screen.findByLabelText("Invite code"), code);
	await pressButton("Join");
}

test("creates a household with the user's games", async () => {
	const ana = server.newPerson("Ana");
	await shelve(ana, server.game("Azul"));
	await renderApp("/household", { as: ana });

	await pressButton("Create a household");
	await pressButton("Create");

	expect(
		await screen.findByText("1 game on the shared shelf"),
	).toBeOnTheScreen();
});

test("joins a household with its invite code", async () => {
	const { inviteCode } = await createHousehold(server.newPerson("Ana"));
	await renderApp("/household", { as: server.newPerson("Ben") });

	await submitInviteCode(inviteCode);

	expect(
		await screen.findByLabelText("Seats taken by Ana (owner), Ben"),
	).toBeOnTheScreen();
});

test("keeps a rejected invite code in the field", async () => {
	await renderApp("/household", { as: server.newPerson("Ben") });

	await submitInviteCode("WRONG");

	expect(
		await screen.findByText("No household has that invite code"),
	).toBeOnTheScreen();
	expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("WRONG");
});

test("passes the invite code to the system share sheet", async () => {
	const shareMock = jest.spyOn(Share, "share").mockResolvedValue({});
	const ana = server.newPerson("Ana");
	const { inviteCode } = await createHousehold(ana);
	await renderApp("/household", { as: ana });

	await pressButton("Share");

	const formattedCode = `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
	expect(shareMock).toHaveBeenCalledWith({
		message: expect.stringContaining(`/household?code=${formattedCode}`),
	});
});

test("replaces an expired invite code", async () => {
	const ana = server.newPerson("Ana");
	const { id } = await createHousehold(ana);
	server.world.households.get(id).inviteExpiresAt = new Date(0).toISOString();
	await renderApp("/household", { as: ana });

	await pressButton("Make a new code");

	expect(await screen.findByText(/^\w{4}-\w{4}$/)).toBeOnTheScreen();
});

test("hides the owner's controls from other members", async () => {
	const ben = server.newPerson("Ben");
	await createHousehold(server.newPerson("Ana"), ben);
	await renderApp("/household", { as: ben });

	await screen.findByText("2 of 5 seats");

	expect(screen.queryByRole("button", { name: /Remove|Renew/ })).toBeNull();
});

test("warns the buyer of the membership before they leave", async () => {
	const ben = server.newPerson("Ben");
	await createHousehold(server.newPerson("Ana"), ben);
	await makeMember(ben);
	await renderApp("/household", { as: ben });

	await pressButton("Leave household");

	expect(
		await screen.findByText(/You pay for this membership/),
	).toBeOnTheScreen();
});

test("shows the cached household with a notice while offline", async () => {
	const ana = server.newPerson("Ana");
	await createHousehold(ana);
	await renderApp("/household", { as: ana });
	await screen.findByText("Your household");

	goOffline();

	expect(await screen.findByText("You're offline")).toBeOnTheScreen();
	expect(screen.getByText("1 of 5 seats")).toBeOnTheScreen();
});
