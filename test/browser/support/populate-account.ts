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
const LONG_FRIEND_NAME = "Maximiliana Featherstonehaugh-Cholmondeley";
const LONG_TAG = "WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW";

/** Gives `user` a shelf, a friend, plays and an import, all with very long names. */
export async function populateAccount(server, user) {
	const friend = await server.newPerson(LONG_FRIEND_NAME);
	await befriend(user, friend);

	const azul = await catalogGame(user, "Azul");
	const game = await manualGame(user, LONG_GAME_NAME, {
		minPlayers: 1,
		maxPlayers: 12,
		playMinutes: 240,
	});
	await shelve(user, game, { tags: [LONG_TAG] });
	await shelve(user, azul);
	await shelve(friend, azul);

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
	const play = await logPlay(user, game, {
		durationMin: 245,
		place: LONG_GUEST_NAME,
		notes: LONG_GAME_NAME,
		participants: [
			{
				profileId: user.id,
				isWinner: true,
				categoryScores: { [LONG_GAME_NAME]: 1204, Coins: -3.5 },
			},
			{ profileId: friend.id, categoryScores: { Coins: 7 } },
			{ guestName: LONG_GUEST_NAME },
		],
	});
	const importJob = await importFile(
		user,
		`Name\nWingspan\n${LONG_GUEST_NAME}\n`,
	);
	return { friend, game, play, importJob };
}

/** The paths of the screens that are free for every account. */
export function getFreePaths({ friend, game, play, importJob }) {
	return [
		"/",
		"/add-game",
		"/scan",
		`/games/${game.id}`,
		"/plays",
		"/plays?view=bests",
		"/plays?view=stats",
		"/shelf-stats",
		`/games/${game.id}/stats`,
		`/players/${friend.id}`,
		`/history?game=${game.id}`,
		`/plays/${play.id}`,
		`/log-play?gameId=${game.id}`,
		`/log-play?playId=${play.id}`,
		"/guests",
		"/friends",
		`/friends/${friend.id}`,
		"/tonight",
		"/nights",
		"/plan-night",
		"/import",
		`/imports/${importJob.id}`,
		"/export",
	];
}
