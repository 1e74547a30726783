import { expect, it } from "vitest";
import { planRetry } from "./retry-plan";

const gapMs = 5_000;

it("doubles the wait up to a minute, and then gives up", () => {
	const waits = [1, 2, 3, 4, 5, 6].map((count) =>
		planRetry("faulty", count, { gapMs }),
	);
	expect(waits).toEqual([5_000, 10_000, 20_000, 40_000, 60_000, null]);
});

it("has more patience with a collection being built than with a dead line", () => {
	expect(planRetry("building", 20, { gapMs })).toBe(60_000);
	expect(planRetry("unreachable", 3, { gapMs })).toBeNull();
});

it("waits as long as Retry-After asks, within reason", () => {
	expect(planRetry("throttled", 1, { gapMs, askedMs: 90_000 })).toBe(90_000);
	expect(planRetry("throttled", 1, { gapMs, askedMs: 1e12 })).toBe(600_000);
});
