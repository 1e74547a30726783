import { setImmediate } from "node:timers/promises";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { MemoryBudget } from "./memory-budget";

const BUDGET_MB = 100;

/** Requests all of `sizesMb` at once, and lists each grant with the total that was then reserved. */
async function listGrants(sizesMb: number[], scheduler: fc.Scheduler) {
	const budget = new MemoryBudget(BUDGET_MB, () => {});
	const grants: { index: number; reservedMb: number }[] = [];
	let reservedMb = 0;
	const reservations = sizesMb.map((sizeMb, index) =>
		budget.withReservation(sizeMb, async () => {
			reservedMb += sizeMb;
			grants.push({ index, reservedMb });
			await scheduler.schedule(Promise.resolve());
			reservedMb -= sizeMb;
		}),
	);
	await scheduler.waitFor(Promise.all(reservations));
	return grants;
}

const sizes = fc.array(fc.integer({ min: 1, max: BUDGET_MB }));

test("never grants more than the budget", () =>
	fc.assert(
		fc.asyncProperty(sizes, fc.scheduler(), async (sizesMb, scheduler) => {
			for (const { reservedMb } of await listGrants(sizesMb, scheduler))
				expect(reservedMb).toBeLessThanOrEqual(BUDGET_MB);
		}),
		{ seed: 1 },
	));

test("grants every reservation in arrival order", () =>
	fc.assert(
		fc.asyncProperty(sizes, fc.scheduler(), async (sizesMb, scheduler) => {
			const grants = await listGrants(sizesMb, scheduler);
			expect(grants.map(({ index }) => index)).toEqual([...sizesMb.keys()]);
		}),
		{ seed: 1 },
	));

test("reclaims memory only for a reservation that does not fit", async () => {
	const reclaimMemory = vi.fn();
	const budget = new MemoryBudget(BUDGET_MB, reclaimMemory);
	const reserveHalf = () => budget.withReservation(BUDGET_MB / 2, setImmediate);

	await Promise.all([reserveHalf(), reserveHalf()]);
	expect(reclaimMemory).not.toHaveBeenCalled();

	await Promise.all([reserveHalf(), reserveHalf(), reserveHalf()]);
	expect(reclaimMemory).toHaveBeenCalledOnce();
});

test("releases the reservation of work that fails", async () => {
	const budget = new MemoryBudget(BUDGET_MB, () => {});
	await expect(
		budget.withReservation(BUDGET_MB, () =>
			Promise.reject(new Error("failed")),
		),
	).rejects.toThrow("failed");
	expect(await budget.withReservation(BUDGET_MB, async () => 1)).toBe(1);
});
