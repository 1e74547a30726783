import { groupBy, isEqual, maxBy } from "es-toolkit";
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

function countSharedDetails(a: CopyDetails, b: CopyDetails): number {
	return COPY_FIELDS.filter(
		(field) => a[field] === b[field] && a[field] !== copies.defaults[field],
	).length;
}

/** Sources have no common id for a copy, so the most similar one is taken. A sold copy and an owned one are the same only with evidence. */
function findStoredCopy(
	source: CopyDetails,
	candidates: StoredRecord<Copy>[],
): Copy | undefined {
	const matches = candidates.filter(
		({ record, stamps }) =>
			isOwnedCopy(record) === isOwnedCopy(source) ||
			stamps.status ||
			countSharedDetails(record, source) > 0,
	);
	return maxBy(matches, ({ record }) => countSharedDetails(record, source))
		?.record;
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

	for (const { game, copies: rowCopies, wishlistPriority } of rows) {
		const gameId = getGameId(game);
		const games = { [gameId]: game };
		if (wishlistPriority)
			records.push({
				collection: wishes.name,
				fields: { gameId, priority: wishlistPriority },
				games,
			});

		for (const source of takeCopiesToSave(scope, gameId, rowCopies)) {
			const importedIds = scope.importedCopyIds.get(gameId) ?? [];
			if (importedIds.length === MAX_COPIES_PER_GAME) {
				scope.summary.remark(
					`Copies past a game's first ${MAX_COPIES_PER_GAME} were left out.`,
				);
				break;
			}
			const stored = findStoredCopy(
				source,
				storedByGameId[gameId]?.filter(
					({ record }) => !importedIds.includes(record.id),
				) ?? [],
			);
			const id =
				stored?.id ?? deriveId(scope.jobId, gameId, importedIds.length);
			scope.importedCopyIds.set(gameId, [...importedIds, id]);
			records.push({
				collection: copies.name,
				fields: {
					...source,
					id,
					gameId,
					status: stored?.status ?? source.status,
				},
				games,
			});
		}
	}
	await importRecords(scope, records);
}
