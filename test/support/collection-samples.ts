import { omit } from "es-toolkit";
import type { CollectionName } from "@lidlift/core/collection-registry";
import {
	collectionRoutes,
	getListRouteName,
} from "@lidlift/core/collection-routes";
import type { Collection } from "@lidlift/core/collections/define-collection";
import { photoRoutes } from "@lidlift/core/photos/routes";
import { createBlankImage, toBlob } from "./images";

interface Sample {
	/** A valid record without its id. It should use each of the collection's references to games and guests. */
	fields: object;
	/** Other values for some of `fields`. */
	change: object;
}

/** The contract suite, the guards and the archive test run on one sample of each collection. */
const samples: Record<
	CollectionName,
	(ids: { gameId: string; guestId: string }) => Sample
> = {
	personal: () => ({
		fields: { rating: 7, exactRating: 7.2, privateNote: "Sleeved" },
		change: { rating: 3, exactRating: 2.5 },
	}),
	shelfDetails: () => ({
		fields: {
			name: "Our copy",
			designers: ["Ada Moss"],
			bestPlayerCounts: [3, 4],
		},
		change: { name: "The old box" },
	}),
	replacedNotes: ({ gameId }) => ({
		fields: { gameId, text: "Lent to Ben" },
		change: { text: "Lent to Cy" },
	}),
	copies: ({ gameId }) => ({
		fields: {
			gameId,
			edition: "4th printing",
			price: 54.95,
			currency: "EUR",
			acquiredOn: "2024-05-01",
		},
		change: { edition: "Deluxe" },
	}),
	wishes: () => ({ fields: { priority: 1 }, change: { priority: 3 } }),
	loans: ({ gameId, guestId }) => ({
		fields: {
			gameId,
			guestId,
			borrowerName: "Noor",
			lentOn: "2026-01-01",
			dueOn: "2026-02-01",
		},
		change: { dueOn: "2026-03-01" },
	}),
	covers: () => ({
		fields: { photoId: "5b0c1d52-8f0e-4c57-9a53-0d6f4f1f7a10" },
		change: { photoId: null },
	}),
	guests: () => ({
		fields: { name: "Priya", isBot: true, color: "lime" },
		change: { name: "Priya N." },
	}),
	groups: ({ guestId }) => ({
		fields: { name: "Thursdays", guestIds: [guestId] },
		change: { name: "Fridays" },
	}),
	challenges: ({ gameId }) => ({
		fields: {
			name: "5×5",
			startsOn: "2026-01-01",
			endsOn: "2026-12-31",
			gameCount: 5,
			playCount: 5,
			gameIds: [gameId],
			excludedGameIds: [gameId],
		},
		change: { playCount: 8 },
	}),
	gameNights: ({ gameId, guestId }) => ({
		fields: {
			title: "Friday games",
			startsAt: "2027-01-15T19:30:00.000Z",
			timeZone: "Europe/Oslo",
			gameIds: [gameId],
			guestIds: [guestId],
		},
		change: { title: "Saturday games" },
	}),
	campaigns: ({ gameId, guestId }) => ({
		fields: { name: "Winter league", gameId, guestIds: [guestId] },
		change: { name: "Spring league" },
	}),
};

export function getRoutes(collection: Collection) {
	const { recordName } = collection;
	return {
		list: collectionRoutes[getListRouteName(collection)],
		create: collectionRoutes[`create${recordName}`],
		update: collectionRoutes[`update${recordName}`],
		delete: collectionRoutes[`delete${recordName}`],
	};
}

export async function listRecords(person, collection: Collection) {
	return (await person.call(getRoutes(collection).list, {}))[collection.name];
}

export async function buildSample(
	person,
	collection: Collection,
	gameId: string,
) {
	const needsGuest = Object.values(collection.references ?? {}).includes(
		"guests",
	);
	const guest =
		needsGuest &&
		(await person.call(collectionRoutes.createGuest, {
			body: { name: "Noor" },
		}));
	return samples[collection.name]({ gameId, guestId: guest?.id });
}

/** Saves the collection's sample. `params` addresses it in the update and delete routes. */
export async function saveSample(
	person,
	collection: Collection,
	gameId: string,
) {
	const routes = getRoutes(collection);
	const sample = await buildSample(person, collection, gameId);
	// The server clears a cover whose photo it does not have.
	if (collection.name === "covers")
		await person.call(photoRoutes.setCoverPhoto, {
			params: { id: gameId, ...sample.fields },
			file: toBlob(await createBlankImage(8, 8).jpeg().toBuffer()),
		});
	const response = await person.call(routes.create ?? routes.update, {
		params: { id: gameId },
		body: sample.fields,
	});
	const record = omit(
		response,
		Object.keys(collection.createResponseShape?.() ?? {}),
	);
	return { ...sample, record, params: { id: record[collection.key] } };
}
