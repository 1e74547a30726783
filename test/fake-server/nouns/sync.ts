import { createHash } from "node:crypto";
import type { Play } from "@lidlift/core/plays/schemas";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { UNDATED, type Manifest, type Parts } from "@lidlift/core/sync/schemas";
import { handle, type Caller } from "../handle";
import {
	friendIdsOf,
	gameAsSeenBy,
	namedGameIds,
	publicProfileOf,
	visiblePlays,
} from "../visibility";

const digestOf = (data: unknown) =>
	createHash("md5").update(JSON.stringify(data)).digest("hex").slice(0, 12);

const digested = <Data>(data: Data) => ({ digest: digestOf(data), data });

const getMonth = ({ playedOn }: Play) => playedOn?.slice(0, 7) ?? UNDATED;

export function partsOf(caller: Caller): Parts {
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
		account: digested({
			profile: viewer,
			household,
			waitingRequests: requests.length + offers.length,
			gameRedirects: world.gameRedirects.get(viewer.id) ?? {},
		}),
		shelf: digested({
			items: entries(getShelfId(viewer), false),
			removed: entries(getShelfId(viewer), true),
			keptAside: world.keepingAside.has(viewer.id)
				? entries(viewer.id, false)
				: [],
		}),
		personal: digested(
			[...world.personal.of(viewer.id).values()].map(({ value }) => value),
		),
		games: digested(
			[...namedGameIds(caller)].sort().map((id) => gameAsSeenBy(caller, id)),
		),
		people: digested(
			[...peopleIds].sort().map((id) => ({
				...publicProfileOf(caller, id),
				isFriend: friendIds.includes(id),
			})),
		),
	};
}

function monthsOf(caller: Caller, wanted?: string[]) {
	const all = visiblePlays(caller);
	return (wanted ?? [...new Set(all.map(getMonth))]).map((month) => {
		const plays = all.filter((play) => getMonth(play) === month);
		return { month, digest: digestOf(plays), plays };
	});
}

export const syncEndpoints = [
	handle(syncRoutes.getManifest, (call) => {
		const digests = Object.entries(partsOf(call)).map(([name, { digest }]) => [
			name,
			digest,
		]);
		const manifest: Manifest = {
			parts: Object.fromEntries(digests),
			months: monthsOf(call).map(({ plays, ...month }) => ({
				...month,
				count: plays.length,
			})),
		};
		call.reply.headers.etag = `"${digestOf(manifest)}"`;
		if (call.header("If-None-Match") === call.reply.headers.etag)
			call.reply.status = 304;
		return manifest;
	}),
	handle(syncRoutes.getParts, (call) => {
		const parts = partsOf(call);
		return Object.fromEntries(
			call.query.names.map((name) => [name, parts[name]]),
		);
	}),
	handle(syncRoutes.getMonths, (call) => ({
		months: monthsOf(call, call.query.months),
	})),
];
