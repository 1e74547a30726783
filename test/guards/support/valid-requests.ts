import { createUnsubscribeToken } from "@lidlift/api/features/notifications/mail-preference";
import {
	collectionEdits,
	type CollectionEdit,
} from "@lidlift/core/collection-registry";
import { collectionRoutes } from "@lidlift/core/collection-routes";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { importRoutes } from "@lidlift/core/imports/routes";
import { linkRoutes } from "@lidlift/core/links/routes";
import { nightRoutes } from "@lidlift/core/nights/routes";
import { notificationRoutes } from "@lidlift/core/notifications/routes";
import { photoRoutes } from "@lidlift/core/photos/routes";
import type { routeTable } from "@lidlift/core/route-table";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { buildSample, saveSample } from "../../support/collection-samples";
import { createHousehold } from "../../support/households";
import { catalogGame, logPlay } from "../../support/records";
import { ask, processed } from "../../support/rulebooks";
import { followImport } from "../../support/run-import";
import {
	createCsvFile,
	createPhotoFile,
	createRulebookFile,
} from "./sample-files";
import { GUEST_NAME, MARKERS, type Scenario } from "./scenario";
import type { RequestInput } from "./send-request";

export type RouteName = keyof typeof routeTable;

type RequestBuilder = (
	scenario: Scenario,
) => RequestInput | Promise<RequestInput>;

/** From the range reserved for in-store use, so it is on no real box. */
const BARCODE = "2000000000008";

function targetId({ id }: { id: string }): RequestInput {
	return { params: { id } };
}

function targetTaggedPlay({ taggedPlay }: Scenario): RequestInput {
	return targetId(taggedPlay);
}

async function createRulebook({ owner, ownedGame }: Scenario) {
	const uploaded = await owner.call(rulesRoutes.uploadRulebook, {
		body: { gameId: ownedGame.id },
		file: await createRulebookFile(),
	});
	return processed(owner, uploaded);
}

async function targetRulebookPage(scenario: Scenario) {
	return { params: { id: (await createRulebook(scenario)).id, page: 1 } };
}

async function targetRulebook(scenario: Scenario) {
	return targetId(await createRulebook(scenario));
}

async function targetImport({ owner }: Scenario) {
	const job = await owner.call(importRoutes.startImport, {
		body: {},
		file: createCsvFile(),
	});
	return targetId(await followImport(owner, job));
}

async function createImportUpload({ owner }: Scenario) {
	const { uploadId } = await owner.call(importRoutes.uploadImportFile, {
		file: createCsvFile(),
	});
	return uploadId;
}

async function targetIncomingRequest({ server, owner }: Scenario) {
	const requester = await server.newPerson();
	const body = { handle: owner.handle };
	return targetId(
		await requester.call(friendRoutes.sendFriendRequest, { body }),
	);
}

async function targetOffer({ owner, friend }: Scenario) {
	const offer = await owner.call(friendRoutes.offerPlays, {
		params: { id: friend.id },
		body: { guestName: GUEST_NAME },
	});
	return targetId(offer);
}

function createShelfLink({ owner }: Scenario) {
	return owner.call(linkRoutes.createShareLink, { body: { kind: "shelf" } });
}

function createNight({ owner, friend }: Scenario) {
	return owner.call(collectionRoutes.createGameNight, {
		body: {
			title: MARKERS.night,
			startsAt: "2026-01-16T19:30:00Z",
			profileIds: [friend.id],
		},
	});
}

async function targetNight(scenario: Scenario) {
	return targetId(await createNight(scenario));
}

async function targetNightGame(scenario: Scenario) {
	const { id } = await createNight(scenario);
	return { params: { id, gameId: scenario.ownedGame.id } };
}

async function targetNightLink(scenario: Scenario) {
	return { params: { token: (await createNight(scenario)).token } };
}

async function buildRecordRequest(
	{ collection, action }: CollectionEdit,
	{ owner, ownedGame }: Scenario,
) {
	if (action === "create")
		return {
			body: (await buildSample(owner, collection, ownedGame.id)).fields,
		};
	const { params, change } = await saveSample(owner, collection, ownedGame.id);
	return action === "update" ? { params, body: change } : { params };
}

/** Each request targets the owner's data, if the route can. A route without input needs no builder. */
const requestBuilders: Partial<Record<RouteName, RequestBuilder>> = {
	requestCode: ({ owner }) => ({ body: { email: `new-${owner.email}` } }),
	createSession: async ({ server, owner }) => {
		const email = `new-${owner.email}`;
		await server.visitor.call(authRoutes.requestCode, { body: { email } });
		return { body: { email, code: server.mailbox.codeFor(email) } };
	},
	getDeletionStatus: ({ owner }) => targetId(owner),
	saveProfile: ({ owner }) => ({
		body: { handle: owner.handle, displayName: "Ana" },
	}),

	findBarcode: async ({ owner, ownedGame }) => {
		const params = { code: BARCODE };
		await owner.call(scanRoutes.linkBarcode, {
			params,
			body: { gameId: ownedGame.id },
		});
		return { params };
	},
	linkBarcode: ({ privateGame }) => ({
		params: { code: BARCODE },
		body: { gameId: privateGame.id },
	}),
	scanBox: async () => ({ file: await createPhotoFile() }),

	searchGames: () => ({ query: { q: "Quokka" } }),
	getGame: ({ wishlistGame }) => targetId(wishlistGame),
	createGame: () => ({ body: { name: "Ferryman" } }),
	updateGame: ({ ownedGame }) => ({
		...targetId(ownedGame),
		body: { year: 2020 },
	}),
	linkGame: async ({ owner, ownedGame }) => ({
		...targetId(ownedGame),
		body: { gameId: (await catalogGame(owner, "Azul")).id },
	}),
	...Object.fromEntries(
		[...collectionEdits].map(([name, edit]) => [
			name,
			(scenario: Scenario) => buildRecordRequest(edit, scenario),
		]),
	),

	addToShelf: ({ privateGame }) => ({ body: { gameId: privateGame.id } }),
	updateShelf: ({ ownedGame }) => ({
		body: { gameIds: [ownedGame.id], addTags: ["lent"] },
	}),
	renameTag: () => ({ body: { from: "quick", to: "short" } }),

	createPlay: ({ owner, ownedGame }) => ({
		body: {
			gameId: ownedGame.id,
			playedOn: "2026-04-16",
			participants: [{ guestName: GUEST_NAME }, { profileId: owner.id }],
		},
	}),
	updatePlay: ({ taggedPlay }) => ({
		...targetId(taggedPlay),
		body: {
			participants: [{ id: taggedPlay.participants[0]?.id, isWinner: true }],
		},
	}),
	deletePlay: targetTaggedPlay,
	restorePlay: targetTaggedPlay,
	leavePlay: targetTaggedPlay,
	removeDuplicatePlay: ({ taggedPlay, privatePlay }) => ({
		...targetId(taggedPlay),
		body: { keptPlayId: privatePlay.id },
	}),
	renameGuest: () => ({ body: { from: GUEST_NAME, to: "Jonathan" } }),
	claimGuest: ({ privatePlay }) => ({
		params: { id: privatePlay.participants[1]?.guestId },
	}),
	getCoverPhoto: async ({ owner, ownedGame }) => {
		const photoId = crypto.randomUUID();
		await owner.call(photoRoutes.setCoverPhoto, {
			params: { id: ownedGame.id, photoId },
			file: await createPhotoFile(),
		});
		return { params: { id: photoId } };
	},
	setCoverPhoto: async ({ ownedGame }) => ({
		params: { id: ownedGame.id, photoId: crypto.randomUUID() },
		file: await createPhotoFile(),
	}),
	getPlayPhoto: async ({ owner, taggedPlay }) => {
		const params = { id: taggedPlay.id };
		await owner.call(photoRoutes.setPlayPhoto, {
			params,
			file: await createPhotoFile(),
		});
		return { params };
	},
	setPlayPhoto: async ({ taggedPlay }) => ({
		...targetId(taggedPlay),
		file: await createPhotoFile(),
	}),
	removePlayPhoto: targetTaggedPlay,

	getBucketDigests: () => ({
		params: { name: "plays" },
		query: { bucketCount: 4 },
	}),
	getChanges: () => ({
		params: { name: "plays" },
		body: { bucketCount: 1, buckets: [0], versions: [1] },
	}),

	searchPeople: ({ owner }) => ({ query: { handle: owner.handle } }),
	sendFriendRequest: ({ owner }) => ({ body: { handle: owner.handle } }),
	acceptFriendRequest: targetIncomingRequest,
	declineFriendRequest: targetIncomingRequest,
	cancelFriendRequest: async ({ owner, stranger }) => {
		const body = { handle: stranger.handle };
		return targetId(await owner.call(friendRoutes.sendFriendRequest, { body }));
	},
	removeFriend: ({ owner }) => targetId(owner),
	getFriendShelf: ({ owner }) => targetId(owner),
	offerPlays: ({ friend }) => ({
		...targetId(friend),
		body: { guestName: GUEST_NAME },
	}),
	acceptOffer: targetOffer,
	dropOffer: targetOffer,

	createShareLink: () => ({ body: { kind: "shelf" } }),
	revokeShareLink: async (scenario) =>
		targetId(await createShelfLink(scenario)),
	getSharedContent: async (scenario) => ({
		params: { token: (await createShelfLink(scenario)).token },
	}),
	getSharedCoverPhoto: async (scenario) => {
		const photoId = crypto.randomUUID();
		await scenario.owner.call(photoRoutes.setCoverPhoto, {
			params: { id: scenario.ownedGame.id, photoId },
			file: await createPhotoFile(),
		});
		const { token } = await createShelfLink(scenario);
		return { params: { token, id: photoId } };
	},

	listInvitations: targetNight,
	getNight: targetNight,
	getNightCalendar: targetNight,
	renewNightLink: targetNight,
	replyToNight: async (scenario) => ({
		...(await targetNight(scenario)),
		body: { answer: "yes" },
	}),
	suggestNightGame: targetNightGame,
	removeNightSuggestion: targetNightGame,
	removeNightReply: async (scenario) => {
		const { id } = await createNight(scenario);
		const { attendees } = await scenario.owner.call(nightRoutes.getNight, {
			params: { id },
		});
		return { params: { id, replyId: attendees[1].id } };
	},
	replyThroughLink: async (scenario) => ({
		...(await targetNightLink(scenario)),
		body: { replyKey: crypto.randomUUID(), name: GUEST_NAME, answer: "yes" },
	}),
	getSharedCalendar: targetNightLink,

	markNotificationsRead: async ({ owner, friend }) => {
		await logPlay(friend, await catalogGame(friend, "Azul"), {
			participants: [{ profileId: owner.id }],
		});
		const { notifications } = await owner.call(
			notificationRoutes.listNotifications,
			{},
		);
		return { body: { ids: notifications.map(({ id }) => id) } };
	},
	setMailPreference: () => ({ body: { isMailEnabled: false } }),
	unsubscribeFromMail: ({ server, owner }) => ({
		params: {
			token: createUnsubscribeToken(server.context.settings, owner.id),
		},
	}),

	blockPerson: ({ owner }) => targetId(owner),
	unblockPerson: ({ owner }) => targetId(owner),
	createReport: ({ owner, taggedPlay }) => ({
		body: {
			profileId: owner.id,
			subject: { kind: "play", id: taggedPlay.id },
			reason: "spam",
		},
	}),

	joinHousehold: ({ revokedInviteCode }) => ({
		body: { code: revokedInviteCode },
	}),
	removeMember: async ({ stranger, housemate }) => {
		// Owning another household must give no rights over this one.
		await createHousehold(stranger);
		return targetId(housemate);
	},
	redeemReceipt: ({ receipt }) => ({ body: { receipt } }),

	uploadRulebook: async ({ privateGame }) => ({
		body: { gameId: privateGame.id },
		file: await createRulebookFile(),
	}),
	listRulebooks: targetRulebook,
	getRulebook: targetRulebook,
	deleteRulebook: targetRulebook,
	downloadRulebook: targetRulebook,
	getGuide: targetRulebook,
	readRulebookPage: targetRulebookPage,
	getRulebookPageImage: targetRulebookPage,
	searchRulebook: async (scenario) => ({
		...(await targetRulebook(scenario)),
		query: { q: "ferry" },
	}),
	askQuestion: async (scenario) => {
		const { id, gameId } = await createRulebook(scenario);
		return { body: { gameId, rulebookId: id, question: "Who wins a tie?" } };
	},
	listQuestions: async (scenario) => {
		const rulebook = await createRulebook(scenario);
		await ask(scenario.owner, rulebook, `Who wins? ${MARKERS.question}`);
		return {};
	},

	uploadImportFile: () => ({ file: createCsvFile("games") }),
	previewImport: async (scenario) => ({
		params: { id: await createImportUpload(scenario) },
		body: { mapping: {} },
	}),
	startImport: async (scenario) => ({
		body: { uploadId: await createImportUpload(scenario) },
	}),
	listImports: targetImport,
	getImport: targetImport,
	listCorrections: targetImport,
	decideCorrections: async (scenario) => ({
		...(await targetImport(scenario)),
		body: { action: "apply" },
	}),
	retryImport: targetImport,
	undoImport: targetImport,
};

export async function buildValidRequest(
	routeName: RouteName,
	scenario: Scenario,
): Promise<RequestInput> {
	return (await requestBuilders[routeName]?.(scenario)) ?? {};
}
