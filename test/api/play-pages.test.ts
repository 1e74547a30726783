import { randomUUID } from "node:crypto";
import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { streamPlayPageJson } from "@lidlift/api/features/plays/list-repository";
import { catalogGame, logPlay } from "../support/records";
import { useTestServer } from "../support/use-test-server";

const server = useTestServer();

test("streams valid JSON when the plays of a batch no longer exist", async () => {
	const person = await server.newPerson();
	const { id } = await logPlay(person, await catalogGame(person, "Azul"));
	const page = {
		idBatches: [[randomUUID()], [id], [randomUUID()]],
		nextCursor: null,
	};
	expect(
		await json(streamPlayPageJson(server.context.db, person.id, page)),
	).toMatchObject({ plays: [{ id }], nextCursor: null });
});

test("rejects once when several concurrent batch queries fail", async () => {
	const page = { idBatches: Array(6).fill(["not a uuid"]), nextCursor: null };
	await expect(
		json(streamPlayPageJson(server.context.db, randomUUID(), page)),
	).rejects.toThrow(/invalid input syntax for type uuid/);
});
