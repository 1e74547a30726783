import { useEffect, useState, type ReactNode } from "react";
import { Animated, Easing, Platform, type ViewStyle } from "react-native";
import { useReducedMotion } from "../lib/use-reduced-motion";

interface RiseProps {
	distance?: number;
	style?: ViewStyle;
	children: ReactNode;
}

/** Lifts its content into place as it appears. */
export function Rise({ distance = 16, style, children }: RiseProps): ReactNode {
	const still = useReducedMotion();
	const [translateY] = useState(() => new Animated.Value(distance));
	useEffect(() => {
		if (still) return;
		const lift = Animated.timing(translateY, {
			toValue: 0,
			duration: 180,
			easing: Easing.out(Easing.cubic),
			useNativeDriver: Platform.OS !== "web",
		});
		lift.start();
		return () => lift.stop();
	}, [still, translateY]);
	return (
		<Animated.View style={[style, !still && { transform: [{ translateY }] }]}>
			{children}
		</Animated.View>
	);
}
