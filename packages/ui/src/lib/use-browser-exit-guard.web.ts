import { useEffect, useEffectEvent } from "react";

// The parts of the Navigation API in use, which TypeScript's DOM library lacks.
interface NavigateEvent extends Event {
	navigationType: string;
	destination: { key: string };
}

interface Navigation extends EventTarget {
	traverseTo: (key: string) => void;
}

/** The router applies Back and Forward as a state reset, which emits no `beforeRemove` on nested screens. */
export function useBrowserExitGuard(
	isEnabled: boolean,
	onBlocked: (resume: () => void) => void,
): void {
	const notifyBlocked = useEffectEvent(onBlocked);

	useEffect(() => {
		if (!isEnabled) return;
		const { navigation } = window as { navigation?: Navigation };
		const controller = new AbortController();
		const { signal } = controller;

		function blockTraversal(event: Event) {
			const { navigationType, destination } = event as NavigateEvent;
			if (navigationType !== "traverse" || !event.cancelable) return;
			event.preventDefault();
			notifyBlocked(() => {
				controller.abort();
				navigation?.traverseTo(destination.key);
			});
		}

		navigation?.addEventListener("navigate", blockTraversal, { signal });
		// For a reload or a closed tab, the browser shows its own prompt.
		window.addEventListener("beforeunload", (event) => event.preventDefault(), {
			signal,
		});
		return () => controller.abort();
	}, [isEnabled]);
}
