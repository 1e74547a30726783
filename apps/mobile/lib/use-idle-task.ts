import { useEffect } from "react";

const IDLE_TIMEOUT_MS = 1000;

/** Runs `task` once the JavaScript thread has no rendering or input to handle. `task` must be stable. */
export function useIdleTask(task: () => unknown, isEnabled = true): void {
	useEffect(() => {
		if (!isEnabled) return;
		// Safari has no idle callbacks.
		if (typeof requestIdleCallback === "undefined") {
			const timerId = setTimeout(task, 0);
			return () => clearTimeout(timerId);
		}
		const callbackId = requestIdleCallback(() => task(), {
			timeout: IDLE_TIMEOUT_MS,
		});
		return () => cancelIdleCallback(callbackId);
	}, [task, isEnabled]);
}
