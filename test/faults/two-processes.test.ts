import { beforeAll, expect, test } from "vitest";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { countOutcomes } from "../support/count-outcomes";
import { createPeople } from "../support/create-people";
import { createHousehold, joinHousehold } from "../support/households";
import { shelfOf } from "../support/records";
import {
	ask,
	pdfOfLength,
	readyRulebook,
	uploadRulebook,
} from "../support/rulebooks";
import { DEV_API_ENTRY, type ServerProcess } from "../support/server-process";
import { useServerProcess } from "../support/use-server-process";

const MAX_CONNECTIONS_PER_PROCESS = 20;

const server = useServerProcess({ entry: DEV_API_ENTRY });
let processes: Pick<ServerProcess, "createClient">[];
beforeAll(async () => {
	processes = [server, await server.startAdditionalProcess()];
});

/** Alternates between the two processes, like a round-robin load balancer. */
function getClient(session: { token: string | null }, requestIndex: number) {
	return processes[requestIndex % processes.length].createClient(session);
}

test("answers 5 of 12 concurrent questions from a free account", async () => {
	const person = await server.newPerson();
	const rulebook = await readyRulebook(person);
	const requests = Array.from({ length: 12 }, (_, index) =>
		ask(getClient(person, index), rulebook),
	);
	expect(await countOutcomes(requests)).toEqual({ ok: 5, quota_reached: 7 });
});

test("admits 1 of 10 concurrent joins to a household of 4", async () => {
	const [owner, ...members] = await createPeople(server, 4);
	const { inviteCode } = await createHousehold(owner, ...members);
	const candidates = await createPeople(server, 10);
	const requests = candidates.map((person, index) =>
		joinHousehold(getClient(person, index), inviteCode),
	);
	expect(await countOutcomes(requests)).toEqual({ ok: 1, household_full: 9 });
});

test("shares the limit of 5 sign-in codes for an address", async () => {
	const body = { email: "limited@example.com" };
	const requests = Array.from({ length: 12 }, (_, index) =>
		getClient({ token: null }, index).call(authRoutes.requestCode, { body }),
	);
	expect(await countOutcomes(requests)).toEqual({ ok: 5, rate_limited: 7 });
});

test("accepts 1 of 10 concurrent uses of a sign-in code", async () => {
	const email = "single-use@example.com";
	await server.visitor.call(authRoutes.requestCode, { body: { email } });
	const body = { email, code: server.mailbox.codeFor(email) };
	const requests = Array.from({ length: 10 }, (_, index) =>
		getClient({ token: null }, index).call(authRoutes.createSession, { body }),
	);
	expect(await countOutcomes(requests)).toEqual({
		ok: 1,
		wrong_code: 2,
		code_spent: 7,
	});
});

test("returns 401 from one process after a sign-out through the other", async () => {
	const person = await server.newPerson();
	await shelfOf(getClient(person, 1));
	await getClient(person, 0).call(authRoutes.endSession, {});
	await expect(shelfOf(getClient(person, 1))).rejects.toMatchObject({
		status: 401,
	});
});

test("runs each job once", async () => {
	const person = await server.newPerson();
	const pdf = await pdfOfLength(3);
	const rulebooks = await Promise.all(
		Array.from({ length: 6 }, (_, index) =>
			uploadRulebook(getClient(person, index), pdf),
		),
	);
	// pg-boss increments retry_count whenever a worker fetches a job that was already started.
	const listJobs = () =>
		server.sql(
			"SELECT state, retry_count FROM pgboss.job WHERE data->>'id' = ANY ($1)",
			[rulebooks.map(({ id }) => id)],
		);
	await expect
		.poll(listJobs)
		.toEqual(Array(6).fill({ state: "completed", retry_count: 0 }));
});

test("opens at most 20 database connections per process under load", async () => {
	const person = await server.newPerson();
	await Promise.all(
		Array.from({ length: 200 }, (_, index) =>
			shelfOf(getClient(person, index)),
		),
	);
	const connections = await server.sql(
		"SELECT FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()",
	);
	expect(connections.length).toBeLessThanOrEqual(
		processes.length * MAX_CONNECTIONS_PER_PROCESS,
	);
});
