import { collectionRoutes } from "@lidlift/core/collection-routes";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	shelve,
} from "../../support/records";
import { CATALOG_NAMES } from "./account-arbitrary";

export const FRIEND_NAME = "Friend";

async function createGame(
	user,
	{ name, isManual, facts, status, tags, personalData },
) {
	const game =
		!isManual && CATALOG_NAMES.includes(name)
			? await catalogGame(user, name)
			: await manualGame(user, name, facts);
	if (status) await shelve(user, game, { status, tags });
	await user.call(collectionRoutes.updatePersonal, {
		params: { id: game.id },
		body: personalData,
	});
	return game;
}

function getPlayerFields(player, user, friend) {
	if (player === "self") return { profileId: user.id };
	if (player === "friend") return { profileId: friend.id };
	if (player === "anonymous")
		return { guestName: "Former player", isAnonymous: true };
	return { guestName: player };
}

function getCategoryScores(categories, scores) {
	const entries = categories.map((category, index) => [
		category,
		scores[index],
	]);
	return Object.fromEntries(entries.filter(([, score]) => score != null));
}

/** Creates a user with the generated games and plays, plus one play in which a friend tagged the user. */
export async function createAccount(server, account) {
	const user = await server.newPerson();
	const friend = await server.newPerson(FRIEND_NAME);
	await befriend(user, friend);

	const games = [];
	for (const game of account.games) games.push(await createGame(user, game));
	const expansion = await catalogGame(user, "Wingspan European");

	let firstRoundId = null;
	for (const {
		gameIndex,
		isRound,
		hasExpansion,
		participants,
		fields,
	} of account.plays) {
		const play = await logPlay(user, games[gameIndex % games.length], {
			...fields,
			nobodyWon:
				fields.rule === "cooperative" &&
				!participants.some(({ isWinner }) => isWinner),
			roundOf: isRound ? firstRoundId : null,
			expansionIds: hasExpansion ? [expansion.id] : [],
			participants: participants.map(({ player, scores, ...details }) => ({
				...getPlayerFields(player, user, friend),
				...details,
				categoryScores: getCategoryScores(fields.categories, scores),
			})),
		});
		firstRoundId = play.roundOf ?? play.id;
	}

	await logPlay(friend, await catalogGame(friend, "Pandemic"), {
		participants: [
			{ profileId: friend.id },
			{ profileId: user.id, isWinner: true },
		],
	});
	return user;
}
