import { Semaphore } from "es-toolkit";

export type Limiter = <T>(key: string, work: () => Promise<T>) => Promise<T>;

/** Runs at most `concurrency` calls with the same key at once, in this process. The others wait in arrival order. */
export function createLimiter(concurrency: number): Limiter {
	const semaphores = new Map<string, Semaphore>();
	return async (key, work) => {
		const semaphore = semaphores.get(key) ?? new Semaphore(concurrency);
		semaphores.set(key, semaphore);
		await semaphore.acquire();
		try {
			return await work();
		} finally {
			semaphore.release();
			if (semaphore.available === concurrency) semaphores.delete(key);
		}
	};
}
