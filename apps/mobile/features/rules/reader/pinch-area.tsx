import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

export interface PinchAreaProps {
	/** `factor` is relative to the previous call. */
	onPinch: (factor: number) => void;
	children: ReactNode;
}

export function PinchArea({ onPinch, children }: PinchAreaProps): ReactNode {
	const pinch = Gesture.Pinch()
		.runOnJS(true)
		.onChange(({ scaleChange }) => onPinch(scaleChange));
	return (
		<GestureDetector gesture={pinch}>
			<View collapsable={false} className="flex-1">
				{children}
			</View>
		</GestureDetector>
	);
}
