import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";

/** Call it in each component that can be the first content of the app. */
export function useHideSplash(): void {
	useEffect(() => void hideAsync(), []);
}
