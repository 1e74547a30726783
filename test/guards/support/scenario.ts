import { collectionRoutes } from "@lidlift/core/collection-routes";
import { createHousehold, removeMember } from "../../support/households";
import { makeMember, newReceipt } from "../../support/make-member";
import { befriend, logPlay, manualGame, shelve } from "../../support/records";
import type { TestPerson, TestServer } from "../../support/test-server";

/** Strings that occur only in the owner's data, so a response that contains one discloses that data. */
export const MARKERS = {
	ownedGame: "Quokka Owned",
	wishlistGame: "Quokka Wishlisted",
	privateGame: "Quokka Unshelved",
	privateNote: "marker-private-note",
	privatePlay: "marker-private-play",
	taggedPlay: "marker-tagged-play",
	night: "marker-night",
	rulebook: "marker-rulebook",
	question: "marker-question",
	importFile: "marker-import",
};

export const GUEST_NAME = "Jon";

export type Scenario = Awaited<ReturnType<typeof buildScenario>>;

export type MarkerName = keyof Scenario["markers"];

async function createRecords(owner: TestPerson, friend: TestPerson) {
	const ownedGame = await manualGame(owner, MARKERS.ownedGame);
	const wishlistGame = await manualGame(owner, MARKERS.wishlistGame);
	const privateGame = await manualGame(owner, MARKERS.privateGame);
	await shelve(owner, ownedGame, { tags: ["quick"] });
	await shelve(owner, wishlistGame, { status: "wishlist" });
	await owner.call(collectionRoutes.updatePersonal, {
		params: { id: ownedGame.id },
		body: { privateNote: MARKERS.privateNote },
	});
	const privatePlay = await logPlay(owner, privateGame, {
		notes: MARKERS.privatePlay,
		participants: [{ profileId: owner.id }, { guestName: GUEST_NAME }],
	});
	const taggedPlay = await logPlay(owner, ownedGame, {
		notes: MARKERS.taggedPlay,
		participants: [{ profileId: owner.id }, { profileId: friend.id }],
	});
	return { ownedGame, wishlistGame, privateGame, privatePlay, taggedPlay };
}

/** A member who owns a household, games and plays, and one account in each relationship to them. */
export async function buildScenario(server: TestServer) {
	const [owner, stranger, friend, housemate, formerHousemate] =
		await Promise.all([
			server.newPerson(),
			server.newPerson(),
			server.newPerson(),
			server.newPerson(),
			server.newPerson(),
		]);
	await befriend(owner, friend);
	const { inviteCode: revokedInviteCode } = await createHousehold(
		owner,
		housemate,
		formerHousemate,
	);
	const household = await removeMember(owner, formerHousemate);
	const receipt = newReceipt();
	await makeMember(owner, receipt);
	return {
		server,
		owner,
		stranger,
		friend,
		housemate,
		formerHousemate,
		revokedInviteCode,
		receipt,
		...(await createRecords(owner, friend)),
		markers: {
			...MARKERS,
			email: owner.email,
			inviteCode: household.inviteCode,
		},
	};
}
