import { afterEach, expect, test, vi } from "vitest";
import { verifyWithTimeout } from "./purchase-verifier";

afterEach(() => void vi.useRealTimers());

test("rejects when the store never responds", async () => {
	vi.useFakeTimers();
	const result = verifyWithTimeout(
		{ verify: () => new Promise(() => {}) },
		"receipt",
	);
	vi.runAllTimers();
	await expect(result).rejects.toThrow("Timed out");
});
