import type { Setback } from "../xml/read-reply";

// A large collection can take BoardGameGeek a quarter of an hour to build. A dead line won't mend by waiting.
const MAX_ATTEMPTS: Record<Setback, number> = {
	building: 40,
	throttled: 20,
	faulty: 6,
	unreachable: 3,
};

const SHORTEST_WAIT_MS = 200;
const LONGEST_WAIT_MS = 60_000;
const LONGEST_ASKED_WAIT_MS = 600_000;

/** The wait after the `count`th setback of one kind, or null to give up. */
export function planRetry(
	setback: Setback,
	count: number,
	{
		gapMs,
		askedMs = 0,
		maxAttempts = MAX_ATTEMPTS[setback],
	}: { gapMs: number; askedMs?: number; maxAttempts?: number },
): number | null {
	if (count >= maxAttempts) return null;
	const doubled =
		Math.max(gapMs, SHORTEST_WAIT_MS) * 2 ** Math.min(count - 1, 4);
	return Math.max(
		Math.min(doubled, LONGEST_WAIT_MS),
		Math.min(askedMs, LONGEST_ASKED_WAIT_MS),
	);
}
