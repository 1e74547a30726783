import { useEffect, useRef, useState } from "react";
import { Animated, Easing } from "react-native";
import {
	interpolateLayout,
	type OverlapLayout,
} from "@lidlift/core/friends/overlap-layout";
import { useReducedMotion } from "@lidlift/ui/lib/use-reduced-motion";

const DURATION_MS = 420;

/** Eases from the current frame to `target`, which must be memoized. */
export function useAnimatedLayout(target: OverlapLayout): OverlapLayout {
	const isMotionReduced = useReducedMotion();
	const [frame, setFrame] = useState(target);
	const latestFrame = useRef(target);

	useEffect(() => {
		const start = latestFrame.current;
		if (isMotionReduced || start === target) return;

		const progress = new Animated.Value(0);
		progress.addListener(({ value }) => {
			latestFrame.current = interpolateLayout(start, target, value);
			setFrame(latestFrame.current);
		});
		const animation = Animated.timing(progress, {
			toValue: 1,
			duration: DURATION_MS,
			easing: Easing.inOut(Easing.cubic),
			// The native driver cannot animate SVG path data.
			useNativeDriver: false,
		});
		animation.start();
		return () => animation.stop();
	}, [target, isMotionReduced]);

	return isMotionReduced ? target : frame;
}
