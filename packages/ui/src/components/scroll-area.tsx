import type { ReactNode, Ref } from "react";
import { Platform, ScrollView } from "react-native";
import { cn } from "../lib/cn";
import { useRefreshControl } from "./pull-to-refresh";

interface ScrollAreaProps {
	/** Styles the content, not the frame. */
	className?: string;
	children: ReactNode;
	ref?: Ref<ScrollView>;
}

export function ScrollArea({
	className,
	children,
	ref,
}: ScrollAreaProps): ReactNode {
	const refreshControl = useRefreshControl();
	return (
		<ScrollView
			ref={ref}
			// A page of plain text can be scrolled by keyboard only if it can take the focus.
			tabIndex={Platform.OS === "web" ? 0 : undefined}
			keyboardShouldPersistTaps="handled"
			refreshControl={refreshControl}
			contentContainerClassName={cn("grow gap-4", className)}
		>
			{children}
		</ScrollView>
	);
}
