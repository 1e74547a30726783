import { randomUUID } from "node:crypto";
import { CHALLENGE_KINDS } from "@lidlift/core/challenges/collection";
import { COPY_STATUSES } from "@lidlift/core/copies/collection";
import { personalLinkKind } from "@lidlift/core/links/schemas";
import { routeTable } from "@lidlift/core/route-table";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	shelve,
} from "../../support/records";
import { importFile } from "../../support/run-import";

// Each name has an unbreakable word, which overflows a layout that relies on wrapping.
const LONG_GAME_NAME =
	"The Extraordinarily Long Donaudampfschifffahrtsgesellschaftskapitän Adventure: Second Collector's Edition";
const LONG_GUEST_NAME =
	"Hubert Blaine Wolfeschlegelsteinhausenbergerdorff Senior";
export const LONG_DISPLAY_NAME = "Maximiliana Featherstonehaugh-Cholmondeley";
const LONG_TAG = "WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW";

async function createShelves(user, friend) {
	const azul = await catalogGame(user, "Azul");
	const game = await manualGame(user, LONG_GAME_NAME, {
		minPlayers: 1,
		maxPlayers: 12,
		playMinutes: 240,
	});
	await shelve(user, game, { tags: [LONG_TAG] });
	await shelve(user, azul);
	await shelve(user, await manualGame(user, `${LONG_GAME_NAME} 2`), {
		status: "wishlist",
	});
	await shelve(friend, azul);
	return { azul, game };
}

async function createCopiesAndLoan(user, { game, guest }) {
	for (const status of COPY_STATUSES)
		await user.call(routeTable.createCopy, {
			body: {
				gameId: game.id,
				status,
				edition: LONG_GAME_NAME,
				storageLocation: LONG_GUEST_NAME,
				price: 1_234_567.89,
				currency: "EUR",
			},
		});
	await user.call(routeTable.createLoan, {
		body: {
			gameId: game.id,
			guestId: guest.id,
			borrowerName: guest.name,
			lentOn: "2020-01-01",
			dueOn: "2020-02-01",
		},
	});
}

async function createPlays(user, { friend, guest, azul, game, campaign }) {
	for (const [index, score] of [40, 12345.5].entries())
		await logPlay(friend, azul, {
			playedOn: `2026-04-1${index}`,
			participants: [
				{ profileId: friend.id },
				{
					profileId: user.id,
					isWinner: true,
					categoryScores: { Score: score },
				},
			],
		});
	return logPlay(user, game, {
		durationMin: 245,
		place: LONG_GUEST_NAME,
		notes: LONG_GAME_NAME,
		variant: LONG_GAME_NAME,
		tags: [LONG_TAG],
		campaignId: campaign.id,
		participants: [
			{
				profileId: user.id,
				isWinner: true,
				role: LONG_GUEST_NAME,
				isStartPlayer: true,
				isNewPlayer: true,
				categoryScores: { [LONG_GAME_NAME]: 1204, Coins: -3.5 },
			},
			{ profileId: friend.id, categoryScores: { Coins: 7 } },
			{ guestId: guest.id },
		],
	});
}

function createChallenges(user) {
	return Promise.all(
		CHALLENGE_KINDS.map((kind) =>
			user.call(routeTable.createChallenge, {
				body: {
					name: LONG_GAME_NAME,
					kind,
					startsOn: "2020-01-01",
					endsOn: "2099-12-31",
				},
			}),
		),
	);
}

/** A night on which `invitee` and a visitor without an account have replied and voted. */
async function createNight(server, { host, invitee, game }) {
	const night = await host.call(routeTable.createGameNight, {
		body: {
			title: LONG_GAME_NAME,
			startsAt: "2100-01-15T19:30:00Z",
			timeZone: "Pacific/Auckland",
			place: LONG_GUEST_NAME,
			profileIds: [invitee.id],
			gameIds: [game.id],
		},
	});
	const reply = { answer: "yes", vote: { gameId: game.id, isVoted: true } };
	await invitee.call(routeTable.replyToNight, {
		params: { id: night.id },
		body: reply,
	});
	await server.visitor.call(routeTable.replyThroughLink, {
		params: { token: night.token },
		body: { ...reply, answer: "maybe", replyKey: randomUUID(), name: LONG_TAG },
	});
	return night;
}

async function createImports(user) {
	const createPlaysCsv = (score: number) =>
		`Date,Game,${LONG_GUEST_NAME},Jon\n2024-05-01,${LONG_GAME_NAME},${score},4\n`;
	await importFile(user, createPlaysCsv(5));
	return {
		importJob: await importFile(user, `Name\nWingspan\n${LONG_GUEST_NAME}\n`),
		correctionJob: await importFile(user, createPlaysCsv(52)),
		upload: await user.call(routeTable.uploadImportFile, {
			file: new File([createPlaysCsv(6)], `${LONG_GUEST_NAME}.csv`),
		}),
	};
}

/** Gives `user` a friend and the records that each free screen shows, all with very long names. */
export async function populateAccount(server, user) {
	const friend = await server.newPerson(LONG_DISPLAY_NAME);
	await befriend(user, friend);
	const requester = await server.newPerson(LONG_DISPLAY_NAME);
	await requester.call(routeTable.sendFriendRequest, {
		body: { handle: user.handle },
	});
	const blockedPerson = await server.newPerson(LONG_DISPLAY_NAME);
	await user.call(routeTable.blockPerson, { params: { id: blockedPerson.id } });

	const { azul, game } = await createShelves(user, friend);
	const guest = await user.call(routeTable.createGuest, {
		body: { name: LONG_GUEST_NAME },
	});
	const party = { profileIds: [user.id, friend.id], guestIds: [guest.id] };
	const campaign = await user.call(routeTable.createCampaign, {
		body: { ...party, name: LONG_GAME_NAME, gameId: game.id },
	});
	await createCopiesAndLoan(user, { game, guest });

	return {
		friend,
		requester,
		guest,
		game,
		campaign,
		play: await createPlays(user, { friend, guest, azul, game, campaign }),
		group: await user.call(routeTable.createGroup, {
			body: { ...party, name: LONG_GAME_NAME },
		}),
		challenges: await createChallenges(user),
		hostedNight: await createNight(server, {
			host: user,
			invitee: friend,
			game,
		}),
		invitedNight: await createNight(server, {
			host: friend,
			invitee: user,
			game: azul,
		}),
		links: await Promise.all(
			personalLinkKind.options.map((kind) =>
				user.call(routeTable.createShareLink, { body: { kind } }),
			),
		),
		...(await createImports(user)),
	};
}
