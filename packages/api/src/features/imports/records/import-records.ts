import { isEqual, pickBy } from "es-toolkit";
import { mapCollections } from "@lidlift/core/collection-registry";
import { createRecordSchema } from "@lidlift/core/collection-routes";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import {
	addMergedIds,
	checkRecordCount,
	getOwnerId,
	getRecordKey,
	indexRecords,
	isValidRecord,
	type StoredRecord,
} from "@lidlift/core/collections/records";
import {
	listReferencedIds,
	mapReferences,
} from "@lidlift/core/collections/references";
import { id as uuid } from "@lidlift/core/field-schemas";
import { createEditStore } from "../../../edit-store";
import { resolveIds } from "../../collections/references";
import {
	countRecords,
	readRecords,
	saveRecords,
} from "../../collections/repository";
import type { ChunkScope } from "../chunk-scope";
import {
	offerRecordCorrections,
	type MatchedRecord,
} from "../corrections/offer-corrections";
import { matchGames } from "../games/match-games";
import type { CleanRecord } from "../prepare/prepare-batch";
import { accountRecordImporters } from "./import-account-records";
import { replaceUnknownMembers } from "./replace-unknown-members";
import { saveRecordFills } from "./repository";

/** Maps "me", and the "@handle" of each friend and housemate, to a profile id. */
async function resolvePeople({
	db,
	viewer,
}: ChunkScope): Promise<Map<string, string>> {
	const ids = await resolveIds(
		{ store: createEditStore(db), viewer },
		"people",
		[viewer.id],
	);
	const people = await db.models.Profile.findAll({
		where: { id: [...ids.keys()] },
		transaction: db.transaction,
	});
	return new Map([
		["me", viewer.id],
		...people.map(({ handle, id }) => [`@${handle}`, id] as const),
	]);
}

/** Replaces the source's references by this account's ids. One that matches nothing becomes null. */
async function resolveFields(
	scope: ChunkScope,
	{ references = {} }: Collection,
	originalSources: CleanRecord[],
): Promise<RecordFields[]> {
	const targets = new Set(Object.values(references));
	const profileIds = targets.has("people")
		? await resolvePeople(scope)
		: new Map<string, string>();
	const sources = await replaceUnknownMembers(
		scope,
		originalSources,
		profileIds,
	);
	const edit = { store: createEditStore(scope.db), viewer: scope.viewer };
	const idsByTarget = new Map([["people", profileIds]]);
	for (const target of targets) {
		if (target === "games" || target === "people") continue;
		const ids = sources
			.flatMap(({ fields }) => listReferencedIds(fields, references, target))
			.filter((id) => uuid.safeParse(id).success);
		idsByTarget.set(target, await resolveIds(edit, target, ids));
	}
	const getGameId = await matchGames(
		scope,
		sources.flatMap(({ games }) =>
			Object.values(games).filter((game) => game !== undefined),
		),
	);
	return sources.map(({ fields, games }) =>
		mapReferences(fields, references, ({ target, id }) => {
			const game = target === "games" && games[id];
			return (
				(game ? getGameId(game) : idsByTarget.get(target)?.get(id)) ?? null
			);
		}),
	);
}

/** Takes from `source` the fields that have their default value and were never edited. */
function fillDefaults(
	collection: Collection,
	{ record, stamps }: StoredRecord,
	source: RecordFields,
): RecordFields {
	const filled = {
		...record,
		...pickBy(
			source,
			(_, field) =>
				!stamps[field] && isEqual(record[field], collection.defaults[field]),
		),
	};
	return isValidRecord(collection, filled) ? filled : record;
}

async function importCollection(
	scope: ChunkScope,
	collection: Collection,
	sources: CleanRecord[],
): Promise<void> {
	const { db, viewer, jobId, summary, claimedRecordKeys, earlierJobs } = scope;
	const ownerId = getOwnerId(collection, viewer);
	if (collection.scope === "shelf") await db.lock(`shelf:${ownerId}`);
	const schema = createRecordSchema(collection);
	const records = (await resolveFields(scope, collection, sources))
		.flatMap<RecordFields>(
			(fields) =>
				schema.safeParse({ ...collection.defaults, ...fields }).data ?? [],
		)
		.filter((record) => isValidRecord(collection, record));
	if (records.length < sources.length)
		summary.skip(
			`Entries under “${collection.name}” that can't be read`,
			null,
			sources.length - records.length,
		);

	const keys = records.map((record) => getRecordKey(collection, record));
	const rows = await readRecords(db, collection, {
		ownerId,
		ids: collection.getNaturalKey ? undefined : keys,
	});
	const byKey = indexRecords(collection, rows);
	const getClaimKey = (record: RecordFields) =>
		`${collection.name} ${getRecordKey(collection, record)}`;
	const keyedRows = new Set(keys.map((key) => byKey.get(key)));
	const byNaturalKey = new Map(
		rows
			.filter(
				(row) =>
					!row.deleted &&
					!keyedRows.has(row) &&
					!claimedRecordKeys.has(getClaimKey(row.record)),
			)
			.map((row) => [collection.getNaturalKey?.(row.record), row]),
	);

	const written = new Map<string, StoredRecord>();
	const matches: MatchedRecord[] = [];
	for (const record of records) {
		const key = getRecordKey(collection, record);
		const naturalKey = collection.getNaturalKey?.(record);
		const namesake =
			byKey.has(key) || !naturalKey ? undefined : byNaturalKey.get(naturalKey);
		const existing = written.get(key) ?? byKey.get(key) ?? namesake;
		const claimKey = getClaimKey(existing?.record ?? record);
		const isRepeated = claimedRecordKeys.has(claimKey);
		claimedRecordKeys.add(claimKey);
		if (!existing) {
			written.set(key, {
				record,
				ownerId,
				profileId: viewer.id,
				stamps: {},
				importJobId: jobId,
			});
			continue;
		}
		if (existing.deleted) continue;
		// The source's other records of this name are other people.
		if (namesake) byNaturalKey.delete(naturalKey);
		const filled = fillDefaults(collection, existing, record);
		const updated = namesake ? addMergedIds(filled, [key]) : filled;
		if (!isEqual(updated, existing.record))
			written.set(getRecordKey(collection, updated), {
				...existing,
				record: updated,
			});
		if (!isRepeated && earlierJobs.has(existing.importJobId ?? ""))
			matches.push({ stored: updated, source: record });
	}
	await saveRecords(db, collection, [...written.values()]);
	await saveRecordFills(
		scope,
		collection,
		[...written].flatMap(([key, { record }]) => {
			const original = byKey.get(key);
			return original && original.importJobId !== jobId
				? { before: original.record, after: record }
				: [];
		}),
	);
	await offerRecordCorrections(scope, collection, matches);
	checkRecordCount(collection, await countRecords(db, collection, ownerId));
}

/** Adds one chunk's new records, and fills blanks in existing ones. A record keeps its id, which is unique only for its owner. */
export async function importRecords(
	scope: ChunkScope,
	sources: CleanRecord[],
): Promise<void> {
	const importers = {
		...mapCollections(
			(collection) => (chunkScope: ChunkScope, matches: CleanRecord[]) =>
				importCollection(chunkScope, collection, matches),
		),
		...accountRecordImporters,
	};
	let unknownCount = sources.length;
	for (const [name, importMatches] of Object.entries(importers)) {
		const matches = sources.filter(({ collection }) => collection === name);
		unknownCount -= matches.length;
		if (matches.length > 0) await importMatches(scope, matches);
	}
	if (unknownCount > 0)
		scope.summary.skip(
			"Entries from a newer Lidlift than this server runs",
			null,
			unknownCount,
		);
}
