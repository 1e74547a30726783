import { download, unzip } from "../../support/exports";
import { playsOf, shelfOf } from "../../support/records";
import { FRIEND_NAME } from "./create-account";

/** A manual game gets a new id in another account, so it is compared by its fields. */
function getGameKey({ id, isManual, name, year, minPlayers, difficulty }) {
	return isManual ? { name, year, minPlayers, difficulty } : id;
}

function hasPersonalData({ rating, favorite, privateNote }) {
	return Boolean(rating || favorite || privateNote);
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
export async function readPortableData(user) {
	const shelfItems = await shelfOf(user);
	const plays = await playsOf(user);
	const archive = await unzip(await download(user, "exportEverything"));
	const exported = JSON.parse(archive["lidlift.json"].toString());

	return {
		shelfItems: sortByJson(
			shelfItems.map(({ id, gameId, addedBy, game, ...fields }) => ({
				game: getGameKey(game),
				...fields,
			})),
		),
		offShelfGames: sortByJson(
			exported.games
				.filter((game) => !game.status && hasPersonalData(game))
				.map(({ id, ...fields }) => fields),
		),
		plays: plays.map((play, index) => {
			const { id, gameId, createdBy, taggedBy, roundOf, ...fields } = play;
			return {
				...fields,
				game: getGameKey(exported.plays[index].game),
				firstRoundIndex: plays.findIndex((other) => other.id === roundOf),
				participants: play.participants.map((participant) =>
					normalizeParticipant(participant, user),
				),
			};
		}),
	};
}
