import type { ReactNode } from "react";
import { Keyboard, Platform, Pressable } from "react-native";

interface CellTouchTargetProps {
	focusInput: () => void;
	children: ReactNode;
}

/**
 * Receives a score input's touches on Android. There a centred TextInput consumes drags, which
 * stops the score sheet from scrolling, and `inputMode="none"` leaves an open keyboard on screen.
 */
export function CellTouchTarget({
	focusInput,
	children,
}: CellTouchTargetProps): ReactNode {
	if (Platform.OS !== "android") return children;

	function handlePress() {
		if (Keyboard.isVisible()) Keyboard.dismiss();
		focusInput();
	}

	return (
		<Pressable
			accessible={false}
			focusable={false}
			pointerEvents="box-only"
			onPress={handlePress}
		>
			{children}
		</Pressable>
	);
}
