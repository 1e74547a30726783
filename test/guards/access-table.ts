import { collections } from "@lidlift/core/collection-registry";
import { getListRouteName } from "@lidlift/core/collection-routes";
import type { Collection } from "@lidlift/core/collections/define-collection";
import type { MarkerName } from "./support/scenario";
import type { RouteName } from "./support/valid-requests";

/** In the order in which they send the route's request. The owner is last, as their request may delete its target. */
export const ROLES = [
	"visitor",
	"stranger",
	"formerHousemate",
	"housemate",
	"friend",
	"owner",
] as const;

export type Role = (typeof ROLES)[number];

interface AccessRow {
	/** One status for each of ROLES. */
	statuses: [number, number, number, number, number, number];
	/** All of the owner's data in a role's response. The owner's own entry is a control: it proves that a marker is detected. */
	reads?: Partial<Record<Role, MarkerName[]>>;
	/** The roles, besides the owner, whose request changes the owner's library. */
	writers?: Role[];
}

type Statuses = AccessRow["statuses"];

const allowAnyone = (status: number): Statuses => [
	status,
	status,
	status,
	status,
	status,
	status,
];
const allowSignedIn = (status: number): Statuses => [
	401,
	status,
	status,
	status,
	status,
	status,
];
const allowOwner = (status: number): Statuses => [
	401,
	404,
	404,
	404,
	404,
	status,
];

const HOUSEHOLD_ONLY: Statuses = [401, 404, 404, 200, 404, 200];
const LOGGER_ONLY: Statuses = [401, 404, 404, 404, 403, 204];

const SHELF: MarkerName[] = ["ownedGame", "wishlistGame"];
const RULEBOOK: MarkerName[] = ["ownedGame", "rulebook"];
const TAGGED_PLAY: MarkerName[] = ["ownedGame", "taggedPlay"];

const NIGHT_ATTENDEES_ONLY: AccessRow = {
	statuses: [401, 404, 404, 404, 200, 200],
	reads: { friend: ["night"] },
};
const NIGHT_LINK_HOLDERS: AccessRow = {
	statuses: allowAnyone(200),
	reads: Object.fromEntries(ROLES.map((role) => [role, ["night"]])),
};

/** A collection's rows follow from its definition. Its sample references the owned game, which a friend can see. */
function listCollectionRows(collection: Collection): [string, AccessRow][] {
	const { key, recordName, references, scope } = collection;
	const isShared = scope === "shelf";
	const writers: Role[] = isShared ? ["housemate"] : [];
	const allowGameViewers = (status: number): Statuses => [
		401,
		404,
		404,
		status,
		status,
		status,
	];
	const listRow: [string, AccessRow] = [
		getListRouteName(collection),
		{ statuses: allowSignedIn(200) },
	];
	if (key === "gameId")
		return [
			listRow,
			[`update${recordName}`, { statuses: allowGameViewers(200), writers }],
		];

	const targets = Object.values(references ?? {});
	const createRow = targets.includes("guests")
		? { statuses: allowOwner(201) }
		: {
				statuses: targets.includes("games")
					? allowGameViewers(201)
					: allowSignedIn(201),
				writers,
			};
	const allowScope = (status: number): Statuses => [
		401,
		404,
		404,
		isShared ? status : 404,
		404,
		status,
	];
	return [
		listRow,
		[`create${recordName}`, createRow],
		[`update${recordName}`, { statuses: allowScope(200), writers }],
		[`delete${recordName}`, { statuses: allowScope(204), writers }],
	];
}

/** The expected outcome of each route's request from support/valid-requests.ts. */
export const accessTable: Record<RouteName, AccessRow> = {
	checkHealth: { statuses: allowAnyone(200) },
	getOpenApiDocument: { statuses: allowAnyone(200) },
	// The sixth request is over the hourly limit for one address.
	requestCode: { statuses: [200, 200, 200, 200, 200, 429] },
	// A code is valid once.
	createSession: { statuses: [200, 400, 400, 400, 400, 400] },
	getSession: { statuses: allowSignedIn(200), reads: { owner: ["email"] } },
	peekSession: { statuses: allowAnyone(200) },
	getProvider: { statuses: allowAnyone(200) },
	startProviderSignIn: { statuses: allowAnyone(302) },
	finishProviderSignIn: { statuses: allowAnyone(302) },
	receiveAppleForm: { statuses: allowAnyone(303) },
	finishAppleSignIn: { statuses: allowAnyone(302) },
	getOperator: { statuses: allowAnyone(200) },
	endSession: { statuses: allowSignedIn(204) },
	endOtherSessions: { statuses: allowSignedIn(204) },
	saveProfile: { statuses: [401, 409, 409, 409, 409, 200] },
	getDeletionStatus: { statuses: allowAnyone(200) },
	deleteAccount: {
		statuses: allowSignedIn(204),
		writers: ["housemate", "friend"],
	},

	findBarcode: { statuses: allowOwner(200) },
	linkBarcode: { statuses: allowOwner(200) },
	scanBox: { statuses: [401, 402, 402, 200, 402, 200] },

	searchGames: {
		statuses: allowSignedIn(200),
		reads: { owner: [...SHELF, "privateGame"] },
	},
	getGame: { statuses: HOUSEHOLD_ONLY, reads: { housemate: ["wishlistGame"] } },
	createGame: { statuses: allowSignedIn(201) },
	updateGame: {
		statuses: [401, 404, 404, 200, 403, 200],
		reads: { housemate: ["ownedGame"] },
		writers: ["housemate"],
	},
	// After the housemate's link, no shelf or play shows the manual game to the friend.
	linkGame: { statuses: HOUSEHOLD_ONLY, writers: ["housemate"] },
	...Object.fromEntries(collections.flatMap(listCollectionRows)),

	getShelf: {
		statuses: allowSignedIn(200),
		reads: { housemate: SHELF, owner: ["privateNote"] },
	},
	addToShelf: { statuses: allowOwner(201) },
	updateShelf: { statuses: allowSignedIn(204), writers: ["housemate"] },
	renameTag: { statuses: allowSignedIn(204), writers: ["housemate"] },

	listPlays: {
		statuses: allowSignedIn(200),
		reads: { friend: ["taggedPlay"], owner: ["privatePlay"] },
	},
	createPlay: { statuses: [401, 404, 404, 403, 201, 201], writers: ["friend"] },
	updatePlay: { statuses: LOGGER_ONLY },
	deletePlay: { statuses: LOGGER_ONLY },
	restorePlay: { statuses: LOGGER_ONLY },
	leavePlay: { statuses: [401, 404, 404, 404, 204, 400], writers: ["friend"] },
	removeDuplicatePlay: { statuses: [401, 409, 409, 409, 409, 204] },
	renameGuest: { statuses: allowSignedIn(204) },
	claimGuest: { statuses: allowOwner(204) },
	getCoverPhoto: { statuses: [401, 404, 404, 200, 200, 200] },
	setCoverPhoto: {
		statuses: [401, 404, 404, 204, 204, 204],
		writers: ["housemate"],
	},
	getPlayPhoto: { statuses: [401, 404, 404, 404, 200, 200] },
	setPlayPhoto: { statuses: LOGGER_ONLY },
	removePlayPhoto: { statuses: LOGGER_ONLY },

	getManifest: { statuses: allowSignedIn(200) },
	getBucketDigests: { statuses: allowSignedIn(200) },
	getChanges: {
		statuses: allowSignedIn(200),
		reads: { friend: ["taggedPlay"] },
	},
	listRestores: { statuses: allowAnyone(200) },

	searchPeople: { statuses: allowSignedIn(200) },
	listFriends: { statuses: allowSignedIn(200) },
	sendFriendRequest: {
		statuses: [401, 201, 201, 201, 409, 400],
		writers: ["stranger", "formerHousemate", "housemate"],
	},
	acceptFriendRequest: { statuses: allowOwner(200) },
	declineFriendRequest: { statuses: allowOwner(200) },
	cancelFriendRequest: { statuses: allowOwner(204) },
	removeFriend: {
		statuses: [401, 403, 403, 403, 204, 403],
		writers: ["friend"],
	},
	getFriendShelf: {
		statuses: [401, 403, 403, 403, 200, 403],
		reads: { friend: ["ownedGame"] },
	},
	offerPlays: { statuses: [401, 403, 403, 403, 403, 201] },
	acceptOffer: {
		statuses: [401, 404, 404, 404, 200, 404],
		writers: ["friend"],
	},
	dropOffer: { statuses: [401, 404, 404, 404, 204, 404] },

	// link-access.test.ts adds wrong, revoked and expired tokens, a deleted owner and a blocked visitor.
	listShareLinks: { statuses: allowSignedIn(200) },
	createShareLink: { statuses: allowSignedIn(201) },
	revokeShareLink: { statuses: allowOwner(204) },
	getSharedContent: {
		statuses: allowAnyone(200),
		reads: Object.fromEntries(ROLES.map((role) => [role, ["ownedGame"]])),
	},
	getSharedCoverPhoto: { statuses: allowAnyone(200) },

	listInvitations: {
		statuses: allowSignedIn(200),
		reads: { friend: ["night"] },
	},
	getNight: NIGHT_ATTENDEES_ONLY,
	getNightCalendar: NIGHT_ATTENDEES_ONLY,
	replyToNight: NIGHT_ATTENDEES_ONLY,
	removeNightSuggestion: NIGHT_ATTENDEES_ONLY,
	// The game is on the owner's shelf, not on the friend's.
	suggestNightGame: { statuses: allowOwner(200) },
	removeNightReply: { statuses: allowOwner(200) },
	renewNightLink: { statuses: allowOwner(200) },
	replyThroughLink: NIGHT_LINK_HOLDERS,
	getSharedCalendar: NIGHT_LINK_HOLDERS,

	listNotifications: { statuses: allowSignedIn(200) },
	markNotificationsRead: { statuses: allowSignedIn(204) },
	setMailPreference: { statuses: allowSignedIn(204) },
	// The token authorizes it, and only the first request changes anything.
	unsubscribeFromMail: { statuses: allowAnyone(204), writers: ["visitor"] },

	listBlockedPeople: { statuses: allowSignedIn(200) },
	blockPerson: {
		statuses: [401, 204, 204, 204, 204, 400],
		writers: ["friend"],
	},
	unblockPerson: { statuses: allowSignedIn(204) },
	createReport: { statuses: [401, 404, 404, 404, 204, 400] },

	createHousehold: { statuses: [401, 201, 201, 409, 201, 409] },
	joinHousehold: { statuses: [401, 404, 404, 409, 404, 409] },
	leaveHousehold: {
		statuses: [401, 409, 409, 200, 409, 200],
		reads: { housemate: ["inviteCode"] },
		writers: ["housemate"],
	},
	renewInvite: { statuses: [401, 409, 409, 403, 409, 200] },
	removeMember: { statuses: [401, 404, 409, 403, 409, 200] },
	getMembership: { statuses: allowSignedIn(200) },
	redeemReceipt: { statuses: [401, 409, 409, 200, 409, 200] },

	uploadRulebook: { statuses: allowOwner(201) },
	listRulebooks: {
		statuses: allowSignedIn(200),
		reads: { housemate: RULEBOOK },
	},
	getRulebook: { statuses: HOUSEHOLD_ONLY, reads: { housemate: RULEBOOK } },
	deleteRulebook: { statuses: [401, 404, 404, 403, 404, 204] },
	downloadRulebook: { statuses: HOUSEHOLD_ONLY },
	getRulebookPageImage: { statuses: HOUSEHOLD_ONLY },
	searchRulebook: {
		statuses: HOUSEHOLD_ONLY,
		reads: { housemate: ["rulebook"] },
	},
	readRulebookPage: {
		statuses: HOUSEHOLD_ONLY,
		reads: { housemate: ["rulebook"] },
	},
	getGuide: { statuses: HOUSEHOLD_ONLY },
	askQuestion: {
		statuses: HOUSEHOLD_ONLY,
		reads: { housemate: RULEBOOK },
	},
	listQuestions: {
		statuses: allowSignedIn(200),
		reads: { owner: ["question"] },
	},
	getQuota: { statuses: allowSignedIn(200) },

	getStorageUsage: { statuses: allowSignedIn(200) },

	uploadImportFile: { statuses: allowSignedIn(201) },
	previewImport: { statuses: allowOwner(200) },
	startImport: { statuses: allowOwner(201) },
	listImports: {
		statuses: allowSignedIn(200),
		reads: { owner: ["importFile"] },
	},
	getImport: { statuses: allowOwner(200) },
	listCorrections: { statuses: allowOwner(200) },
	decideCorrections: { statuses: allowOwner(200) },
	retryImport: { statuses: allowOwner(200) },
	undoImport: { statuses: allowOwner(204) },

	exportGames: { statuses: allowSignedIn(200), reads: { housemate: SHELF } },
	exportPlays: { statuses: allowSignedIn(200), reads: { friend: TAGGED_PLAY } },
	countArchiveParts: { statuses: allowSignedIn(200) },
	exportEverything: {
		statuses: allowSignedIn(200),
		reads: { housemate: SHELF, friend: TAGGED_PLAY },
	},
};
