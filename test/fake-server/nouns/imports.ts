import { randomUUID } from "node:crypto";
import { addTrackedItem } from "@lidlift/core/household/tracked-items";
import { ApiError, notFound } from "@lidlift/core/http/api-error";
import type { SourceItem } from "@lidlift/core/imports/batch";
import type { ImportJob } from "@lidlift/core/imports/job-schemas";
import type { MappingChoices } from "@lidlift/core/imports/mapping-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import { readWholeSheet } from "@lidlift/core/imports/sheet/read-sheet.test-helper";
import { nameKey } from "@lidlift/core/names";
import { getShelfId } from "@lidlift/core/profile/shelf-id";
import { handle, type Call, type Caller } from "../handle";
import { writeItems } from "../shelf-items";
import { perWorld } from "../world";

// Supports CSV lists of owned catalog games only. Jobs finish synchronously.

const getUploads = perWorld(
	() => new Map<string, { name: string; text: string }>(),
);
const getImports = perWorld(
	() => new Map<string, { job: ImportJob; gameIds: string[] }>(),
);

async function storeUpload({ world, file }: Call) {
	const uploadId = randomUUID();
	const upload = file as File;
	getUploads(world).set(uploadId, {
		name: upload.name,
		text: await upload.text(),
	});
	return uploadId;
}

function findCatalogGame({ world }: Caller, { game }: SourceItem) {
	const row = [...world.games.values()].find(
		({ value }) => nameKey(value.name) === nameKey(game.name),
	);
	if (!row)
		throw new Error(`The fake catalog has no game named "${game.name}"`);
	return row.value;
}

function createPreview(
	caller: Caller,
	uploadId: string,
	choices: MappingChoices = {},
) {
	const upload = getUploads(caller.world).get(uploadId);
	if (!upload) throw notFound("File");
	const { batch, sheet } = readWholeSheet(upload.text, choices);
	const games = [
		...new Set(batch.items?.map((item) => findCatalogGame(caller, item))),
	];
	return {
		uploadId,
		name: upload.name,
		source: "csv" as const,
		counts: { owned: games.length, wishlist: 0, ratings: 0, plays: 0 },
		games: games.map((game) => ({
			...game,
			status: "owned" as const,
			rating: null,
		})),
		plays: [],
		people: [],
		readings: [],
		worksheets: [],
		problem: sheet.problem,
		remarks: batch.remarks ?? [],
		sheet,
		rowCount: batch.items?.length ?? 0,
	};
}

function addOwnedGame({ world, viewer }: Caller, gameId: string) {
	const now = world.now();
	const item = addTrackedItem(
		undefined,
		{ gameId, status: "owned" },
		{ profileId: viewer.id, stamp: now, receivedAt: now },
	);
	writeItems(world, getShelfId(viewer), [{ ...item, stamps: {} }]);
}

function requireImport({ world, viewer }: Caller, id: string) {
	const stored = getImports(world).get(id);
	if (stored?.job.profileId !== viewer.id) throw notFound("Import");
	return stored;
}

export const importEndpoints = [
	handle(importRoutes.uploadImportFile, async (call) =>
		createPreview(call, await storeUpload(call)),
	),
	handle(importRoutes.previewImport, (call) =>
		createPreview(call, call.params.id, call.body.mapping),
	),
	handle(importRoutes.startImport, async (call) => {
		const { world, viewer, body } = call;
		const uploadId = body.uploadId ?? (await storeUpload(call));
		const { name, source, counts, games, remarks, sheet, rowCount } =
			createPreview(call, uploadId, body.mapping);
		if (sheet.problem)
			throw new ApiError(400, sheet.problem.code, sheet.problem.message);

		const shelf = world.shelves.of(getShelfId(viewer));
		const gameIds = games.map(({ id }) => id).filter((id) => !shelf.has(id));
		for (const gameId of gameIds) addOwnedGame(call, gameId);
		const job: ImportJob = {
			id: randomUUID(),
			profileId: viewer.id,
			source,
			name,
			state: "done",
			createdAt: new Date(world.now()).toISOString(),
			added: gameIds.length,
			skipped: rowCount - gameIds.length,
			counts: { ...counts, owned: gameIds.length },
			correctionCount: 0,
			code: null,
			message: null,
			steps: [],
			unmatched: [],
			unmatchedGames: [],
			unmatchedCount: 0,
			skips: [],
			remarks,
			canRetry: false,
		};
		getImports(world).set(job.id, { job, gameIds });
		return job;
	}),
	handle(importRoutes.listImports, ({ world, viewer }) => ({
		imports: [...getImports(world).values()]
			.map(({ job }) => job)
			.filter((job) => job.profileId === viewer.id)
			.reverse(),
		bggConnected: false,
	})),
	handle(
		importRoutes.getImport,
		(call) => requireImport(call, call.params.id).job,
	),
	handle(importRoutes.listCorrections, (call) => {
		requireImport(call, call.params.id);
		return { corrections: [] };
	}),
	handle(importRoutes.undoImport, (call) => {
		const shelf = call.world.shelves.of(getShelfId(call.viewer));
		for (const gameId of requireImport(call, call.params.id).gameIds) {
			const isEdited = Object.keys(shelf.get(gameId)?.stamps ?? {}).length > 0;
			if (!isEdited) shelf.delete(gameId);
		}
		getImports(call.world).delete(call.params.id);
	}),
];
