import type { Replica } from "@lidlift/sync/replica";

type Subscribe = Replica["subscribe"];

/**
 * Wraps `subscribe` so that all listeners are notified once, in the task after a burst of changes.
 * A screen that navigates after an edit then unmounts without first rendering the changed library.
 */
export function batchNotifications(subscribe: Subscribe): Subscribe {
	const listeners = new Set<() => void>();
	let timeoutId: ReturnType<typeof setTimeout> | undefined;

	function notifyListeners(): void {
		timeoutId = undefined;
		for (const listener of listeners) listener();
	}

	subscribe(() => {
		timeoutId ??= setTimeout(notifyListeners, 0);
	});
	return (listener) => {
		listeners.add(listener);
		return () => listeners.delete(listener);
	};
}
