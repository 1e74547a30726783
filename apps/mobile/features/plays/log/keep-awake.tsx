import { useKeepAwake } from "expo-keep-awake";
import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";

function WakeLock(): null {
	// Releasing fails if the browser refused the lock, as it does on low battery.
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}

/** Keeps the display on while the screen is focused. A browser drops the lock when its tab is hidden, so it is requested on each return. */
export function KeepAwake(): ReactNode {
	const isFocused = useIsFocused();
	const [isActive, setIsActive] = useState(true);
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) =>
			setIsActive(state === "active"),
		);
		return () => subscription.remove();
	}, []);
	return isFocused && isActive && <WakeLock />;
}
