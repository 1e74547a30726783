import { hash } from "node:crypto";
import { mapCollections } from "@lidlift/core/collection-registry";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { getBucketDigests, getDigest } from "@lidlift/core/sync/digests";
import type { RecordSets } from "@lidlift/core/sync/record-sets";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { handle, type Caller } from "../handle";
import { listRecords } from "../records";
import {
	friendIdsOf,
	gameAsSeenBy,
	namedGameIds,
	publicProfileOf,
	visiblePlays,
} from "../visibility";
import { getAccountNotificationFields } from "./sharing";

/** 52 bits, as the real server's versions have. */
const hashContent = (data: unknown) =>
	parseInt(hash("md5", JSON.stringify(data)).slice(0, 13), 16);

const addVersions = (records: readonly unknown[]) =>
	records.map((record): [number, unknown] => [hashContent(record), record]);

function listTaggedBotIds(caller: Caller) {
	const ids = visiblePlays(caller)
		.filter(({ createdBy }) => createdBy !== caller.viewer.id)
		.flatMap(({ createdBy, participants }) =>
			participants
				.map(({ guestId }) => guestId)
				.filter(
					(id) =>
						caller.world.records.guests.of(createdBy).get(id)?.record.isBot,
				),
		);
	return [...new Set(ids)].sort();
}

export function listSets(caller: Caller): RecordSets {
	const { world, viewer } = caller;
	const household = world.households.get(viewer.householdId ?? "") ?? null;
	const friendIds = friendIdsOf(caller);
	const entries = (shelfId: string, areRemoved: boolean) =>
		[...world.shelves.of(shelfId).values()].flatMap(
			({ value: { removed, ...entry } }) =>
				removed === areRemoved ? entry : [],
		);
	const peopleIds = new Set([
		viewer.id,
		...friendIds,
		...(household?.memberIds ?? []),
		...visiblePlays(caller).flatMap((play) => [
			play.createdBy,
			...play.participants.flatMap((seat) => seat.profileId ?? []),
		]),
	]);
	const requests = [...world.friendships.values()].filter(
		({ addresseeId, state }) =>
			addresseeId === viewer.id && state === "pending",
	);
	const offers = [...world.offers.values()].filter(
		({ friendId }) => friendId === viewer.id,
	);
	return {
		account: [
			{
				profile: viewer,
				household,
				waitingRequests: requests.length + offers.length,
				...getAccountNotificationFields(caller),
				gameRedirects: world.gameRedirects.get(viewer.id) ?? {},
				taggedBotIds: listTaggedBotIds(caller),
			},
		],
		shelf: entries(getShelfId(viewer), false),
		removed: entries(getShelfId(viewer), true),
		keptAside: world.keepingAside.has(viewer.id)
			? entries(viewer.id, false)
			: [],
		games: [...namedGameIds(caller)].map((id) => gameAsSeenBy(caller, id)),
		people: [...peopleIds].map((id) => ({
			...publicProfileOf(caller, id),
			isFriend: friendIds.includes(id),
		})),
		plays: visiblePlays(caller),
		...mapCollections((collection) => listRecords(caller, collection)),
	} as RecordSets;
}

export const syncEndpoints = [
	handle(syncRoutes.getManifest, (call) => {
		const summaries = Object.entries(listSets(call)).map(([name, records]) => [
			name,
			{ digest: getDigest(addVersions(records)), count: records.length },
		]);
		const manifest = { sets: Object.fromEntries(summaries), restores: [] };
		call.reply.headers.etag = `"${hashContent(manifest)}"`;
		if (call.header("If-None-Match") === call.reply.headers.etag)
			call.reply.status = 304;
		return manifest;
	}),
	handle(syncRoutes.getBucketDigests, (call) => ({
		digests: getBucketDigests(
			addVersions(listSets(call)[call.params.name]),
			call.query.bucketCount,
		),
	})),
	handle(syncRoutes.getChanges, (call) => {
		const { bucketCount, buckets, versions } = call.body;
		const requested = new Map(
			addVersions(listSets(call)[call.params.name]).filter(([version]) =>
				buckets.includes(version % bucketCount),
			),
		);
		return {
			records: [...requested].filter(
				([version]) => !versions.includes(version),
			),
			staleVersions: versions.filter((version) => !requested.has(version)),
			hasMore: false,
		};
	}),
	handle(syncRoutes.listRestores, () => ({ restores: [] })),
];
