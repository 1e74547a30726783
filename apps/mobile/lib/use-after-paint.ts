import { useEffect } from "react";

const PAINT_DELAY_MS = 100;

/** Runs `task` once the caller has had time to paint, which an effect alone does not ensure. `task` must be stable. */
export function useAfterPaint(task: () => unknown, isEnabled = true): void {
	useEffect(() => {
		if (!isEnabled) return;
		const timeoutId = setTimeout(task, PAINT_DELAY_MS);
		return () => clearTimeout(timeoutId);
	}, [task, isEnabled]);
}
