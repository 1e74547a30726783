import { PART_NAMES } from "@lidlift/core/sync/part-names";
import { MONTHS_PER_REQUEST, syncRoutes } from "@lidlift/core/sync/routes";
import type {
	Manifest,
	MonthOfPlays,
	PartName,
	Parts,
} from "@lidlift/core/sync/schemas";
import type { Send } from "../send-as";
import type { ListedMonth } from "./snapshot-cache";

// An answer is parsed in one go, so this bounds how long the screen can stand still.
const PLAYS_PER_REQUEST = 1500;

/** Undefined when the ETag still holds. */
export async function fetchManifest(
	send: Send,
	etag: string | null,
): Promise<(Manifest & { etag: string | null }) | undefined> {
	const { status, data, headers } = await send(
		syncRoutes.getManifest,
		{},
		{ headers: etag ? { "If-None-Match": etag } : {} },
	);
	return status === 304 ? undefined : { ...data, etag: headers.etag ?? null };
}

async function fetchParts(
	send: Send,
	names: readonly PartName[],
): Promise<Partial<Parts>> {
	const query = { names: names.join(",") };
	return (await send(syncRoutes.getParts, { query })).data;
}

export function fetchAllParts(send: Send): Promise<Parts> {
	return fetchParts(send, PART_NAMES) as Promise<Parts>;
}

export async function fetchChangedParts(
	send: Send,
	digests: Manifest["parts"],
	held: Parts,
): Promise<Parts> {
	const names = PART_NAMES.filter(
		(name) => held[name].digest !== digests[name],
	);
	if (!names.length) return held;
	const parts = { ...held, ...(await fetchParts(send, names)) };
	// Parts name each other's records. If one has moved on since the manifest, the others may have too.
	const agree = names.every((name) => parts[name].digest === digests[name]);
	return agree ? parts : fetchAllParts(send);
}

export function inBatches(months: readonly ListedMonth[]): string[][] {
	const batches: string[][] = [];
	let plays = 0;
	for (const { month, count } of months) {
		const batch = batches.at(-1);
		plays += count;
		if (
			batch &&
			batch.length < MONTHS_PER_REQUEST &&
			plays <= PLAYS_PER_REQUEST
		) {
			batch.push(month);
		} else {
			batches.push([month]);
			plays = count;
		}
	}
	return batches;
}

export async function fetchMonths(
	send: Send,
	months: string[],
): Promise<MonthOfPlays[]> {
	const query = { months: months.join(",") };
	return (await send(syncRoutes.getMonths, { query })).data.months;
}
