import { useRef, useState } from "react";
import {
	Animated,
	Platform,
	useWindowDimensions,
	type GestureResponderEvent,
	type GestureResponderHandlers,
} from "react-native";
import { useReducedMotion } from "./use-reduced-motion";

const DISMISS_DISTANCE_PX = 100;
const FLICK_DISTANCE_PX = 24;
const FLICK_DURATION_MS = 150;
const SLIDE_DURATION_MS = 180;

interface DragToDismiss {
	translateY: Animated.Value;
	/** Props for the view that can be dragged. */
	dragHandlers: GestureResponderHandlers;
}

export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
	const [translateY] = useState(() => new Animated.Value(0));
	const startRef = useRef({ pageY: 0, timestamp: 0 });
	const { height: windowHeight } = useWindowDimensions();
	const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;

	function slideTo(toValue: number, onEnd?: () => void) {
		const useNativeDriver = Platform.OS !== "web";
		Animated.timing(translateY, { toValue, duration, useNativeDriver }).start(
			onEnd,
		);
	}

	function handleRelease({ nativeEvent }: GestureResponderEvent) {
		const distance = nativeEvent.pageY - startRef.current.pageY;
		const isFlick =
			nativeEvent.timestamp - startRef.current.timestamp < FLICK_DURATION_MS;
		if (distance < (isFlick ? FLICK_DISTANCE_PX : DISMISS_DISTANCE_PX))
			return slideTo(0);
		slideTo(windowHeight, () => {
			onDismiss();
			// `onDismiss` can keep the view mounted, as a form with unsaved input does.
			slideTo(0);
		});
	}

	return {
		translateY,
		dragHandlers: {
			onStartShouldSetResponder: () => true,
			onResponderGrant: ({ nativeEvent: { pageY, timestamp } }) => {
				startRef.current = { pageY, timestamp };
			},
			onResponderMove: ({ nativeEvent: { pageY } }) =>
				translateY.setValue(Math.max(0, pageY - startRef.current.pageY)),
			onResponderRelease: handleRelease,
			onResponderTerminate: () => slideTo(0),
		},
	};
}
