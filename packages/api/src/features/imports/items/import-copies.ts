import { groupBy, isEqual, orderBy } from "es-toolkit";
import type { StoredRecord } from "@lidlift/core/collections/records";
import {
	copies,
	type Copy,
	type CopyDetails,
} from "@lidlift/core/copies/collection";
import { isOwnedCopy } from "@lidlift/core/copies/copy-index";
import { wishes } from "@lidlift/core/copies/wishes";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { readRecords } from "../../collections/repository";
import type { ChunkScope } from "../chunk-scope";
import { deriveId } from "../derive-id";
import type { CleanGame } from "../prepare/clean-game";
import type { CleanItem } from "../prepare/clean-item";
import type { CleanRecord } from "../prepare/prepare-batch";
import { importRecords } from "../records/import-records";

const COPY_FIELDS = Object.keys(copies.defaults) as (keyof CopyDetails)[];
/** Bounds the matching, which compares every pair of a game's copies. */
const MAX_COPIES_PER_GAME = 100;

function listEqualFields(
	a: CopyDetails,
	b: CopyDetails,
): (keyof CopyDetails)[] {
	return COPY_FIELDS.filter((field) => a[field] === b[field]);
}

function countSharedDetails(a: CopyDetails, b: CopyDetails): number {
	return listEqualFields(a, b).filter(
		(field) => a[field] !== copies.defaults[field],
	).length;
}

function hasOnlyStatus(copy: CopyDetails): boolean {
	return (
		countSharedDetails(copy, { ...copy, status: copies.defaults.status }) === 0
	);
}

/**
 * A sold copy and an owned one are the same only with evidence. An erased copy can give none, and neither can
 * a copy without details in our own export, whose statuses follow the shelf.
 */
function canMatch(
	source: CopyDetails,
	{ record, stamps, deleted }: StoredRecord<Copy>,
	isOwnExport: boolean,
): boolean {
	return (
		isOwnedCopy(record) === isOwnedCopy(source) ||
		stamps.status !== undefined ||
		countSharedDetails(record, source) > 0 ||
		(deleted === true && hasOnlyStatus(record)) ||
		(isOwnExport && hasOnlyStatus(source))
	);
}

/** Sources have no common id for a copy, so the most similar pairs are matched first. Returns each source's stored copy, by index. */
function matchCopies(
	sources: CopyDetails[],
	candidates: StoredRecord<Copy>[],
	isOwnExport: boolean,
): (Copy | undefined)[] {
	const pairs = sources.flatMap((source, index) =>
		candidates
			.filter((candidate) => canMatch(source, candidate, isOwnExport))
			.map(({ record, deleted }) => ({
				index,
				record,
				sharedCount: countSharedDetails(record, source),
				equalCount: listEqualFields(record, source).length,
				isLive: !deleted,
			})),
	);
	const matches: (Copy | undefined)[] = [];
	for (const { index, record } of orderBy(
		pairs,
		["sharedCount", "equalCount", "isLive"],
		["desc"],
	))
		if (!matches[index] && !matches.includes(record)) matches[index] = record;
	return matches;
}

/** The shelf item already stands for one owned copy without details, so that gets a record only once a second copy appears. */
function takeCopiesToSave(
	{ pendingCopies, importedCopyIds }: ChunkScope,
	gameId: string,
	rowCopies: CopyDetails[],
): CopyDetails[] {
	const sources = [...(pendingCopies.get(gameId) ?? []), ...rowCopies];
	pendingCopies.delete(gameId);
	if (importedCopyIds.has(gameId) || !isEqual(sources, [copies.defaults]))
		return sources;
	pendingCopies.set(gameId, sources);
	return [];
}

/** Saves the copies and wishlist priorities of one chunk of rows. A copy that the shelf has already only gets its blanks filled. */
export async function importCopies(
	scope: ChunkScope,
	rows: CleanItem[],
	getGameId: (game: CleanGame) => string,
): Promise<void> {
	const storedCopies = (await readRecords(scope.db, copies, {
		ownerId: getShelfId(scope.viewer),
		target: "games",
		ids: rows.map(({ game }) => getGameId(game)),
	})) as StoredRecord<Copy>[];
	const storedByGameId = groupBy(storedCopies, ({ record }) => record.gameId);
	const records: CleanRecord[] = [];
	const sourcesByGameId = new Map<
		string,
		{ game: CleanGame; sources: CopyDetails[] }
	>();

	for (const { game, copies: rowCopies, wishlistPriority } of rows) {
		const gameId = getGameId(game);
		if (wishlistPriority)
			records.push({
				collection: wishes.name,
				fields: { gameId, priority: wishlistPriority },
				games: { [gameId]: game },
			});
		const earlierSources = sourcesByGameId.get(gameId)?.sources ?? [];
		sourcesByGameId.set(gameId, {
			game,
			sources: earlierSources.concat(
				takeCopiesToSave(scope, gameId, rowCopies),
			),
		});
	}

	for (const [gameId, { game, sources: allSources }] of sourcesByGameId) {
		const importedIds = [...(scope.importedCopyIds.get(gameId) ?? [])];
		const sources = allSources.slice(
			0,
			MAX_COPIES_PER_GAME - importedIds.length,
		);
		if (sources.length < allSources.length)
			scope.summary.remark(
				`Copies past a game's first ${MAX_COPIES_PER_GAME} were left out.`,
			);
		const matches = matchCopies(
			sources,
			storedByGameId[gameId]?.filter(
				({ record }) => !importedIds.includes(record.id),
			) ?? [],
			game.isManual !== null,
		);
		for (const [index, source] of sources.entries()) {
			const stored = matches[index];
			const id =
				stored?.id ?? deriveId(scope.jobId, gameId, importedIds.length);
			importedIds.push(id);
			scope.importedCopyIds.set(gameId, importedIds);
			records.push({
				collection: copies.name,
				fields: {
					...source,
					id,
					gameId,
					status: stored?.status ?? source.status,
				},
				games: { [gameId]: game },
			});
		}
	}
	await importRecords(scope, records);
}
