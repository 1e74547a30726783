import { mapReferences } from "@lidlift/core/collections/references";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { PLAY_REFERENCES } from "@lidlift/core/plays/fields";
import { getRoutes } from "../../support/collection-samples";
import { createBlankImage, toBlob } from "../../support/images";
import {
	befriend,
	catalogGame,
	logPlay,
	manualGame,
	shelve,
} from "../../support/records";
import { CATALOG_NAMES } from "./account-arbitrary";

export const FRIEND_NAME = "Friend";

async function createGame(user, { name, isManual, facts, status, tags }) {
	const game =
		!isManual && CATALOG_NAMES.includes(name)
			? await catalogGame(user, name)
			: await manualGame(user, name, facts);
	if (status) await shelve(user, game, { status, tags });
	return game;
}

/** Replaces each random id by one of `idsByTarget`, or by null if the target has none. */
function bindReferences(fields, references, idsByTarget) {
	return mapReferences(fields, references, ({ target, id }) => {
		const ids = idsByTarget[target] ?? [];
		return ids[Number.parseInt(id.slice(0, 8), 16) % ids.length] ?? null;
	});
}

async function saveRecord(user, collection, fields, gameId) {
	// The server clears a cover whose photo it does not have.
	if (collection.name === "covers" && fields.photoId)
		await user.call(photoRoutes.setCoverPhoto, {
			params: { id: gameId, photoId: fields.photoId },
			file: toBlob(await createBlankImage(8, 8).jpeg().toBuffer()),
		});
	const { create, update } = getRoutes(collection);
	return user.call(create ?? update, { params: { id: gameId }, body: fields });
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

/** Creates a user with the generated games, plays and records of `collections`, plus one play in which a friend tagged the user. */
export async function createAccount(server, account, collections) {
	const user = await server.newPerson();
	const friend = await server.newPerson(FRIEND_NAME);
	await befriend(user, friend);

	const gameIds = [];
	for (const game of account.games)
		gameIds.push((await createGame(user, game)).id);
	const idsByTarget = { games: gameIds, people: [user.id] };
	for (const collection of collections) {
		idsByTarget[collection.name] = [];
		for (const [index, fields] of account.records[collection.name].entries()) {
			const record = await saveRecord(
				user,
				collection,
				bindReferences(fields, collection.references, idsByTarget),
				gameIds[index],
			);
			idsByTarget[collection.name].push(record[collection.key]);
		}
	}
	const expansion = await catalogGame(user, "Wingspan European");

	let firstRoundId = null;
	for (const { isRound, participants, fields } of account.plays) {
		const boundFields = bindReferences(fields, PLAY_REFERENCES, idsByTarget);
		const play = await logPlay(
			user,
			{ id: boundFields.gameId },
			{
				...boundFields,
				nobodyWon:
					fields.nobodyWon &&
					!participants.some((participant) => participant.fields.isWinner),
				roundOf: isRound ? firstRoundId : null,
				expansionIds: fields.expansionIds.length > 0 ? [expansion.id] : [],
				participants: participants.map((participant) => ({
					...getPlayerFields(participant.player, user, friend),
					...participant.fields,
					categoryScores: getCategoryScores(
						fields.categories,
						participant.scores,
					),
				})),
			},
		);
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
