import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect } from "react";
import { getDecimalSeparator } from "@lidlift/core/formats";
import { cn } from "@lidlift/ui/lib/cn";
import { prefetchFirstScreen } from "./create-route";

// Metro evaluates a module when one of its exports is first read.
const PRELOAD_TASKS: (() => unknown)[] = [
	() => FlashList,
	() => cn("flex-1"),
	() => getDecimalSeparator(),
];

/** Does the first screen's one-time work while storage is being read. */
export function useFirstScreenPreload(): void {
	useLayoutEffect(() => {
		prefetchFirstScreen();
		// Timers, because idle callbacks can be withheld until the first paint.
		const timerIds = PRELOAD_TASKS.map((task) => setTimeout(task, 0));
		return () => timerIds.forEach((timerId) => clearTimeout(timerId));
	}, []);
}
