import { isDeepStrictEqual } from "node:util";
import type {
	Collection,
	RecordFields,
} from "@lidlift/core/collections/define-collection";
import { getRecordKey } from "@lidlift/core/collections/records";
import { describePriority } from "@lidlift/core/copies/wishes";
import type { FieldChange } from "@lidlift/core/imports/correction-schemas";
import { byId } from "@lidlift/core/index-rows";
import type { Play } from "@lidlift/core/plays/schemas";
import { readGames } from "../../games/repository";
import type { StoredPlay } from "../../plays/repository";
import type { ChunkScope } from "../chunk-scope";
import { deriveId } from "../derive-id";
import { readCreatingJobIds } from "../plays/repository";
import { correctPlay, isCorrectable, takeResult } from "./correct-play";
import { listPlayChanges, truncateChanges } from "./describe-changes";
import { saveCorrections } from "./repository";

export interface MatchedPlay {
	stored: StoredPlay;
	source: Play;
	/** Set if the two were matched by similarity alone. */
	sourceKey?: string;
}

export interface MatchedRecord {
	stored: RecordFields;
	/** The source's values for the fields that were imported from it and never edited. */
	source: RecordFields;
}

/** The fields of game-related records for which corrections are offered. */
const FIELD_LABELS: Partial<Record<string, Record<string, string>>> = {
	personal: { exactRating: "Your rating", privateNote: "Private note" },
	wishes: { priority: "Wishlist priority" },
	copies: {
		edition: "Edition",
		language: "Language",
		price: "Price",
		currency: "Currency",
		acquiredOn: "Acquired on",
		acquiredFrom: "Acquired from",
		storageLocation: "Storage place",
		condition: "Condition",
	},
};

async function loadGameNames(
	{ db, viewer }: ChunkScope,
	ids: string[],
): Promise<(id: string) => string> {
	const games = byId(await readGames(db, viewer.id, [...new Set(ids)]));
	return (id) => games.get(id)?.name ?? "";
}

/** Offers the source's version of each play that an import created, and that was not edited since. */
export async function offerPlayCorrections(
	scope: ChunkScope,
	matches: MatchedPlay[],
): Promise<void> {
	if (scope.earlierJobs.size === 0) return;
	const changed = matches.filter(
		({ stored, source }) =>
			isCorrectable(stored) &&
			!isDeepStrictEqual(correctPlay(stored, source), stored),
	);
	if (changed.length === 0) return;
	const creatingJobIds = await readCreatingJobIds(
		scope,
		changed.map(({ stored }) => stored.id),
	);
	const getGameName = await loadGameNames(
		scope,
		changed
			.flatMap(({ stored, source }) => [stored, source])
			.flatMap((play) => [play.gameId, ...play.expansionIds]),
	);
	const corrections = changed.flatMap(
		({ stored, source, sourceKey = null }) => {
			const jobId = creatingJobIds.get(stored.id);
			if (!jobId) return [];
			const fields =
				sourceKey || scope.earlierJobs.has(jobId)
					? source
					: takeResult(stored, source);
			const changes = listPlayChanges(
				stored,
				correctPlay(stored, fields),
				getGameName,
			);
			if (changes.length === 0) return [];
			return {
				id: deriveId(stored.id, changes),
				collection: "plays",
				recordKey: stored.id,
				playId: stored.id,
				description: {
					kind: "play" as const,
					gameName: getGameName(stored.gameId),
					playedOn: stored.playedOn,
					...truncateChanges(changes),
				},
				fields,
				sourceKey,
			};
		},
	);
	await saveCorrections(scope, corrections);
}

function formatFieldValue(
	field: string,
	record: RecordFields,
): FieldChange["before"] {
	const value = record[field] as FieldChange["before"];
	if (field === "priority")
		return describePriority({ priority: value as number | null }) ?? null;
	return value === "" ? null : value;
}

export async function offerRecordCorrections(
	scope: ChunkScope,
	collection: Collection,
	matches: MatchedRecord[],
): Promise<void> {
	const labels = Object.entries(FIELD_LABELS[collection.name] ?? {});
	const changed = matches.flatMap(({ stored, source }) => {
		const changedLabels = labels.filter(
			([field]) =>
				![undefined, collection.defaults[field], stored[field]].includes(
					source[field],
				),
		);
		return changedLabels.length > 0 ? { stored, source, changedLabels } : [];
	});
	if (changed.length === 0) return;
	const getGameName = await loadGameNames(
		scope,
		changed.map(({ stored }) => stored.gameId as string),
	);
	const corrections = changed.map(({ stored, source, changedLabels }) => {
		const recordKey = getRecordKey(collection, stored);
		const changes = changedLabels.map(([field, label]) => ({
			label,
			before: formatFieldValue(field, stored),
			after: formatFieldValue(field, source),
			isDate: field === "acquiredOn",
		}));
		return {
			id: deriveId(recordKey, changes),
			collection: collection.name,
			recordKey,
			playId: null,
			description: {
				kind: "game" as const,
				gameName: getGameName(stored.gameId as string),
				playedOn: null,
				...truncateChanges(changes),
			},
			fields: Object.fromEntries(
				changedLabels.map(([field]) => [field, source[field]]),
			),
			sourceKey: null,
		};
	});
	await saveCorrections(scope, corrections);
}
