import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect } from "react";
import { getDecimalSeparator } from "@lidlift/core/formats";
import { cn } from "@lidlift/ui/lib/cn";
import { useIdleTask } from "@/lib/use-idle-task";
import { prefetchFirstScreen } from "./create-route";

// Metro evaluates a module when one of its exports is first read.
const loadListModules = (): unknown => FlashList;
const loadClassRules = (): unknown => cn("flex-1");

/** Does the first screen's one-time work while storage is being read. Separate tasks, so that its responses are handled in between. */
export function useFirstScreenPreload(): void {
	useLayoutEffect(() => prefetchFirstScreen(), []);
	useIdleTask(loadListModules);
	useIdleTask(loadClassRules);
	useIdleTask(getDecimalSeparator);
}
