import { afterAll, vi } from "vitest";

// A worker runs many files in one process, so a file must not leave its stubs to the next.
afterAll(() => {
	vi.useRealTimers();
	vi.restoreAllMocks();
	vi.unstubAllEnvs();
	vi.unstubAllGlobals();
});
