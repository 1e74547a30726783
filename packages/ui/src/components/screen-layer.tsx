import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";

interface ScreenLayerProps {
	isFocused: boolean;
	/** True for an unfocused screen that shows through a transparent one. */
	isBackdrop?: boolean;
	children: ReactNode;
}

/**
 * One of several overlaid screens or views. A hidden layer keeps its layout, and so its scroll offsets. The
 * router's default, `display: none`, makes a virtual list measure zero and scroll to the top.
 */
export function ScreenLayer({
	isFocused,
	isBackdrop = false,
	children,
}: ScreenLayerProps): ReactNode {
	return (
		<View
			collapsable={false}
			aria-hidden={!isFocused}
			className={cn(
				"absolute inset-0",
				!isFocused && !isBackdrop && "native:pointer-events-none invisible",
			)}
		>
			{children}
		</View>
	);
}
