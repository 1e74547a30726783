import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { cannedAnswerEngine } from "@lidlift/dev-server/canned-answer-engine";
import { countOutcomes } from "../support/count-outcomes";
import { createHousehold } from "../support/households";
import { makeMember } from "../support/make-member";
import { ask, readyRulebook } from "../support/rulebooks";
import type { TestPerson } from "../support/test-server";
import { useTestServer } from "../support/use-test-server";

const answerMock = vi.fn(cannedAnswerEngine.answer);
const server = useTestServer({
	standIns: true,
	answerEngine: { answer: answerMock },
});

let ana: TestPerson;
let rulebook: Awaited<ReturnType<typeof readyRulebook>>;

beforeEach(async () => {
	answerMock.mockReset();
	ana = await server.newPerson();
	rulebook = await readyRulebook(ana);
});

afterEach(() => {
	vi.useRealTimers();
	vi.unstubAllEnvs();
	vi.restoreAllMocks();
});

async function getRemaining(person = ana) {
	return (await person.call(rulesRoutes.getQuota, {})).remaining;
}

async function insertCharges(count: number, reservedUntil: Date | null = null) {
	const charge = { profileId: ana.id, askedAt: new Date(), reservedUntil };
	await server.db.models.QuestionCharge.bulkCreate(Array(count).fill(charge));
}

/** Suspends the engine's next answer until the returned function is called. */
function suspendNextAnswer() {
	let resume = () => {};
	const resumed = new Promise<void>((resolve) => (resume = resolve));
	answerMock.mockImplementationOnce(async (request) => {
		await resumed;
		return cannedAnswerEngine.answer(request);
	});
	return resume;
}

test("counts one of twenty concurrent questions when one is left", async () => {
	await insertCharges(4);

	const outcomes = await countOutcomes(
		Array.from({ length: 20 }, () => ask(ana, rulebook)),
	);

	expect(outcomes).toEqual({ ok: 1, quota_reached: 19 });
	expect(answerMock).toHaveBeenCalledOnce();
	expect(
		await server.db.models.QuestionCharge.count({
			where: { profileId: ana.id },
		}),
	).toBe(5);
});

test.each(["Pacific/Kiritimati", "America/Los_Angeles"])(
	"resets the quota at midnight UTC on a server in %s",
	async (timeZone) => {
		vi.stubEnv("TZ", timeZone);
		const today = new Date();
		const nextMonth = Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + 1);

		vi.setSystemTime(nextMonth - 1);
		await ask(ana, rulebook);
		expect(await getRemaining()).toBe(4);

		vi.setSystemTime(nextMonth);
		expect(await getRemaining()).toBe(5);
	},
);

test("refuses a member's 201st question", async () => {
	await makeMember(ana);
	await insertCharges(199);
	expect(await ask(ana, rulebook)).toMatchObject({ remaining: 0 });
	await expect(ask(ana, rulebook)).rejects.toMatchObject({
		status: 402,
		message: expect.stringContaining("200 questions"),
	});
});

test("keeps a separate quota for each member of a household", async () => {
	const ben = await server.newPerson();
	await createHousehold(ana, ben);
	await makeMember(ana);
	await ask(ben, rulebook);
	expect([await getRemaining(ana), await getRemaining(ben)]).toEqual([
		200, 199,
	]);
});

test.each([
	["throws", () => Promise.reject(new Error("engine unavailable"))],
	["returns an empty answer", async () => ({ answer: " ", citedPages: [3] })],
])(
	"does not count the question when the engine %s",
	async (_, implementation) => {
		answerMock.mockImplementationOnce(implementation);
		await expect(ask(ana, rulebook)).rejects.toMatchObject({
			code: "answer_failed",
		});
		expect(await getRemaining()).toBe(5);
	},
);

test("does not count the question when the engine times out", async () => {
	const timeout = new AbortController();
	vi.spyOn(AbortSignal, "timeout").mockReturnValue(timeout.signal);
	suspendNextAnswer();
	const outcome = ask(ana, rulebook).catch((error) => error.code);
	await expect.poll(() => answerMock).toHaveBeenCalled();

	timeout.abort();

	expect(await outcome).toBe("answer_failed");
	expect(await getRemaining()).toBe(5);
});

test("does not call the engine when no passage matches", async () => {
	expect(await ask(ana, rulebook, "Xylophone?")).toMatchObject({
		answer: null,
		remaining: 5,
	});
	expect(answerMock).not.toHaveBeenCalled();
});

test("answers a second question while the first is with the engine", async () => {
	const resume = suspendNextAnswer();
	const first = ask(ana, rulebook);
	await expect.poll(() => answerMock).toHaveBeenCalled();

	expect(await ask(ana, rulebook)).toMatchObject({ remaining: 3 });

	resume();
	await first;
});

test("does not count the question when its rulebook is deleted during the answer", async () => {
	const resume = suspendNextAnswer();
	const outcome = ask(ana, rulebook).catch((error) => error.status);
	await expect.poll(() => answerMock).toHaveBeenCalled();

	await ana.call(rulesRoutes.deleteRulebook, { params: { id: rulebook.id } });
	resume();

	expect(await outcome).toBe(404);
	expect(await getRemaining()).toBe(5);
});

test("ignores the expired reservation of a killed process", async () => {
	await insertCharges(1, new Date(Date.now() - 1));
	expect(await getRemaining()).toBe(5);
});

test("drops cited pages that the engine was not given", async () => {
	answerMock.mockResolvedValueOnce({
		answer: "Upstream.",
		citedPages: [3, 99],
	});
	expect(await ask(ana, rulebook)).toMatchObject({ citedPages: [3] });
});

test("keeps the question out of the log when the engine's error quotes it", async () => {
	answerMock.mockRejectedValueOnce(
		new Error("Cannot answer: Who wins, Zebediah?"),
	);
	await expect(ask(ana, rulebook, "Who wins, Zebediah?")).rejects.toThrow();
	expect(server.logLines.join()).not.toContain("Zebediah");
});
