import { pick } from "es-toolkit";
import { catalogRoutes } from "@lidlift/core/catalog/routes";
import {
	listReferencedIds,
	mapReferences,
} from "@lidlift/core/collections/references";
import { applyShelfDetails } from "@lidlift/core/games/apply-shelf-details";
import { gameFacts } from "@lidlift/core/games/schemas";
import { shelfDetails } from "@lidlift/core/games/shelf-details";
import { PLAY_REFERENCES } from "@lidlift/core/plays/fields";
import { listRecords } from "../../support/collection-samples";
import { playsOf, shelfOf } from "../../support/records";
import { FRIEND_NAME } from "./create-account";

/** A manual game gets a new id in another account, so it is compared by the facts that the user sees. */
async function readGameKey(user, id, detailRecords) {
	const game = await user.call(catalogRoutes.getGame, { params: { id } });
	if (!game.isManual) return id;
	const details = detailRecords.find(({ gameId }) => gameId === id);
	return JSON.stringify(
		pick(applyShelfDetails(game, details), [
			...gameFacts.keyof().options,
			"isExpansion",
		]),
	);
}

/** Returns a function that replaces the ids of games and people in a list of rows. */
async function createIdNormalizer(user) {
	const detailRecords = await listRecords(user, shelfDetails);
	const keys = new Map([[user.id, "self"]]);
	return async (rows, references) => {
		for (const id of listReferencedIds(rows, references, "games"))
			if (!keys.has(id))
				keys.set(id, await readGameKey(user, id, detailRecords));
		return mapReferences(rows, references, ({ id }) => keys.get(id) ?? id);
	};
}

function sortByJson(rows) {
	return rows.toSorted((left, right) =>
		JSON.stringify(left).localeCompare(JSON.stringify(right)),
	);
}

function normalizeParticipant(
	{ id, profileId, guestId, guestName, ...fields },
	user,
) {
	const name = profileId === user.id ? "self" : (guestName ?? FRIEND_NAME);
	return { ...fields, name };
}

/** Returns every field that an import into another account must preserve: ids are omitted and friends become names. */
export async function readPortableData(user, collections = []) {
	const normalizeIds = await createIdNormalizer(user);
	const shelfItems = await normalizeIds(await shelfOf(user), {
		gameId: "games",
	});
	const plays = await normalizeIds(await playsOf(user), PLAY_REFERENCES);
	const records = {};
	for (const collection of collections) {
		const rows = await normalizeIds(
			await listRecords(user, collection),
			collection.references,
		);
		records[collection.name] = sortByJson(
			rows.filter(({ name }) => name !== FRIEND_NAME),
		);
	}

	return {
		shelfItems: sortByJson(
			shelfItems.map(({ id, addedBy, game, ...fields }) => fields),
		),
		records,
		plays: plays.map(({ id, createdBy, taggedBy, roundOf, ...fields }) => ({
			...fields,
			firstRoundIndex: plays.findIndex((other) => other.id === roundOf),
			participants: fields.participants.map((participant) =>
				normalizeParticipant(participant, user),
			),
		})),
	};
}
