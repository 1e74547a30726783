import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is defined and the screen is focused, Android's Back button calls it instead of navigating. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
	useFocusEffect(
		useCallback(() => {
			if (!onBack || Platform.OS !== "android") return;
			const subscription = BackHandler.addEventListener(
				"hardwareBackPress",
				() => {
					onBack();
					return true;
				},
			);
			return () => subscription.remove();
		}, [onBack]),
	);
}
