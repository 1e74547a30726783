import { beforeAll, expect, test } from "vitest";
import { MEGABYTE } from "@lidlift/core/limits";
import { playRoutes } from "@lidlift/core/plays/routes";
import { syncRoutes } from "@lidlift/core/sync/routes";
import { createPeople } from "../support/create-people";
import { measurePeakMb } from "../support/process-memory";
import { befriend, catalogGame, logPlay } from "../support/records";
import { useServerProcess } from "../support/use-server-process";

/** At 1 MB each, these plays exceed V8's maximum string length. */
const PLAY_COUNT = 550;
const MAX_GROWTH_MB = 100;

const server = useServerProcess();
let taggedFriend;

beforeAll(async () => {
	const [logger, friend] = await createPeople(server, 2);
	await befriend(logger, friend);
	await logPlay(logger, await catalogGame(logger, "Azul"), {
		participants: [{ profileId: friend.id }],
	});
	// PostgreSQL copies the compressed notes, which is far quicker than posting 550 MB.
	await server.sql(`
		UPDATE plays SET notes = repeat('x', ${MEGABYTE});
		WITH copied_play AS (
			INSERT INTO plays (id, created_by, game_id, played_on, notes)
			SELECT gen_random_uuid(), created_by, game_id, played_on, notes
			FROM plays, generate_series(2, ${PLAY_COUNT}) RETURNING id
		)
		INSERT INTO play_participants (play_id, id, position, profile_id, tagged_by)
		SELECT copied_play.id, gen_random_uuid(), position, profile_id, tagged_by FROM copied_play, play_participants`);
	taggedFriend = friend;
});

async function callUnderMemoryCap(route, input) {
	const idleMb = await measurePeakMb(server.getPid(), Promise.resolve());
	const response = taggedFriend.call(route, input);
	expect(await measurePeakMb(server.getPid(), response)).toBeLessThan(
		idleMb + MAX_GROWTH_MB,
	);
	return response;
}

test("a tagged friend's manifest counts 550 MB of plays within the memory cap", async () => {
	const { sets } = await callUnderMemoryCap(syncRoutes.getManifest, {});
	expect(sets.plays.count).toBe(PLAY_COUNT);
});

test("a tagged friend pulls a page of 550 MB of plays within the memory cap", async () => {
	const { records, hasMore } = await callUnderMemoryCap(syncRoutes.getChanges, {
		params: { name: "plays" },
		body: {},
	});
	expect(records.map(([, play]) => play.notes.length)).toEqual([
		MEGABYTE,
		MEGABYTE,
	]);
	expect(hasMore).toBe(true);
});

test("a tagged friend lists a page of 550 MB of plays within the memory cap", async () => {
	const { plays, nextCursor } = await callUnderMemoryCap(playRoutes.listPlays, {
		query: {},
	});
	expect(plays[0].notes.length).toBe(MEGABYTE);
	expect(nextCursor).not.toBeNull();
});
