import type { EditStore } from "@lidlift/api/edit-store";
import { getRecordKey } from "@lidlift/core/collections/records";
import { addRedirects, redirectPlay } from "@lidlift/core/games/redirects";
import { byId } from "@lidlift/core/index-rows";
import { renameGuest } from "@lidlift/core/plays/rename-guest";
import { insertNotifications } from "./nouns/sharing";
import { getTable, listRecordGameIds } from "./records";
import { readItems, writeItems } from "./shelf-items";
import {
	friendIdsOf,
	gameAsSeenBy,
	requireVisibleGame,
	resolveGameId,
} from "./visibility";
import type { World } from "./world";

/** The store on which the fake runs the real server's edit services. Edits run one at a time, so it needs no locks. */
export function createMemoryStore(world: World): EditStore {
	const getCaller = (id: string) => ({
		world,
		viewer: world.profiles.get(id)!,
	});

	function findGame(id: string) {
		const row = world.games.get(id);
		return row
			? { ...row.value, createdBy: row.makerId ?? null, stamps: row.stamps }
			: null;
	}

	function updatePlayRow(id: string, columns: object) {
		world.plays.set(id, { ...world.plays.get(id)!, ...columns });
	}

	return {
		lock: async () => {},
		recountVotes: async () => {},
		listFriendIds: async (id) => friendIdsOf(getCaller(id)),
		listMemberIds: async ({ id, householdId }) =>
			world.households.get(householdId ?? "")?.memberIds ?? [id],

		findGame: async (id) => findGame(id),
		lockManualGames: async (ids) =>
			ids.map(findGame).filter((game) => game?.isManual),
		listManualGames: async ({ viewerId, shelfId, addedByOthers }) =>
			readItems(world, shelfId)
				.filter(
					(item) =>
						!item.removed && !(addedByOthers && viewerId in item.contributions),
				)
				.map(({ gameId }) => gameAsSeenBy(getCaller(viewerId), gameId))
				.filter((game) => game.isManual),
		requireVisibleGame: async (viewer, id) =>
			requireVisibleGame({ world, viewer }, id),
		resolveVisibleGames: async (viewer, ids) =>
			new Map(ids.map((id) => [id, requireVisibleGame({ world, viewer }, id)])),
		async saveGame({ createdBy, stamps, ...value }) {
			world.games.set(value.id, {
				value,
				stamps,
				makerId: createdBy ?? undefined,
			});
		},
		readRedirects: async (profileId) =>
			world.gameRedirects.get(profileId) ?? {},
		resolveGameIds: async (profileId, ids) =>
			new Map(ids.map((id) => [id, resolveGameId(world, profileId, id)])),
		async deleteRedirectsFromShelf(householdId) {
			for (const memberId of world.households.get(householdId)!.memberIds)
				for (const gameId of world.shelves.of(householdId).keys())
					delete world.gameRedirects.get(memberId)?.[gameId];
		},
		listReferrerIds: async (gameId) => [
			...[...world.profiles.keys(), ...world.households.keys()].filter(
				(ownerId) =>
					world.shelves.of(ownerId).has(gameId) ||
					listRecordGameIds(world, ownerId).includes(gameId),
			),
			...[...world.plays.values()].flatMap(({ value: play }) =>
				[play.gameId, ...play.expansionIds].includes(gameId)
					? play.createdBy
					: [],
			),
		],
		async redirectGameReferences({ redirects, scope: { profileIds } }) {
			for (const [id, { value }] of world.plays)
				if (profileIds.includes(value.createdBy))
					updatePlayRow(id, { value: redirectPlay(value, redirects) });
			for (const id of profileIds)
				world.gameRedirects.set(
					id,
					addRedirects(world.gameRedirects.get(id), redirects),
				);
			for (const [id, { makerId, ...row }] of world.games)
				if (id in redirects && profileIds.includes(makerId!))
					world.games.set(id, row);
			return [];
		},

		lockShelfItems: async ({ shelfIds, gameIds }) =>
			shelfIds
				.flatMap((shelfId) =>
					readItems(world, shelfId).map((item) => ({ ...item, shelfId })),
				)
				.filter(({ gameId }) => gameIds?.includes(gameId) ?? true),
		async saveItems(items) {
			for (const { id, shelfId, householdId, ownerProfileId, ...item } of items)
				writeItems(world, shelfId, [item]);
		},
		async deleteItems(shelfId, gameIds) {
			for (const gameId of gameIds) world.shelves.of(shelfId).delete(gameId);
		},

		lockPlays: async (ids) =>
			byId(
				ids
					.flatMap((id) => world.plays.get(id) ?? [])
					.map(({ value, deleted, stamps }) => ({ ...value, deleted, stamps })),
			),
		async insertPlays(plays) {
			for (const value of plays)
				world.plays.set(value.id, {
					value,
					stamps: {},
					deleted: false,
					departedIds: [],
				});
		},
		async updatePlays(plays) {
			for (const { deleted, stamps, ...value } of plays)
				updatePlayRow(value.id, { value, stamps });
		},
		revisePlay: async (id, columns) => updatePlayRow(id, columns),
		insertNotifications: async (input) => insertNotifications(world, input),
		listDepartedIds: async (playId) =>
			world.plays.get(playId)?.departedIds ?? [],
		addDeparture: async (playId, profileId) =>
			updatePlayRow(playId, {
				departedIds: [...world.plays.get(playId)!.departedIds, profileId],
			}),
		listGuestPlayIds: async (loggerId, guestId) =>
			[...world.plays.values()]
				.filter(
					({ value }) =>
						value.createdBy === loggerId &&
						value.participants.some((player) => player.guestId === guestId),
				)
				.map(({ value }) => value.id),
		async renameParticipants(loggerId, rename) {
			const { guestId, guestName } = rename.target;
			for (const [id, { value, deleted }] of world.plays) {
				if (value.createdBy !== loggerId) continue;
				// A deleted play may have both guests, so its participants are renamed one at a time.
				const groups = deleted
					? value.participants.map((player) => [player])
					: [value.participants];
				const participants = groups.flatMap(
					(group) => renameGuest({ participants: group }, rename).participants,
				);
				updatePlayRow(id, { value: { ...value, participants } });
			}
			for (const [id, offer] of world.offers)
				if (
					offer.loggerId === loggerId &&
					[rename.source.guestId, guestId].includes(offer.guestId)
				)
					world.offers.set(id, { ...offer, guestId, guestName });
		},

		// Ignores `ids`: every caller selects the records that it needs from the result.
		readRecords: async (collection, { ownerId }) =>
			[...getTable(world, collection).all.values()]
				.flatMap((rows) => [...rows.values()])
				.filter((row) => !ownerId || row.ownerId === ownerId),
		countRecords: async (collection, ownerId) =>
			getTable(world, collection).of(ownerId).size,
		async saveRecords(collection, rows) {
			for (const row of rows)
				getTable(world, collection)
					.of(row.ownerId)
					.set(getRecordKey(collection, row.record), row);
		},
		async deleteRecords(collection, ownerId, keys) {
			for (const key of keys)
				getTable(world, collection).of(ownerId).delete(key);
		},
	};
}

/** Restores the tables that the store writes if `work` rejects. The store replaces rows, so shallow copies suffice. */
export async function runTransaction(world: World, work: () => unknown) {
	const { games, gameRedirects, plays, offers, shelves, records } = world;
	const ownedTables = [shelves, ...Object.values(records)].flatMap(
		({ all }) => [all, ...all.values()],
	);
	const tables: Map<string, unknown>[] = [
		games,
		gameRedirects,
		plays,
		offers,
		...ownedTables,
	];
	const snapshots = tables.map((table) => ({ table, rows: [...table] }));
	try {
		return await work();
	} catch (error) {
		for (const { table, rows } of snapshots) {
			table.clear();
			for (const [key, row] of rows) table.set(key, row);
		}
		throw error;
	}
}
