import { useCameraPermissions } from "expo-camera";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

export interface CameraAccess {
	state: "asking" | "allowed" | "unavailable";
	/** Call when permission is granted but the camera fails to start. */
	onMountError: () => void;
	retry: () => void;
}

/** Requests the camera permission on mount. */
export function useCameraAccess(): CameraAccess {
	const [permission, requestPermission, refreshPermission] =
		useCameraPermissions({ request: true });
	const [hasMountError, setHasMountError] = useState(false);

	// The user may grant the permission in system settings and then return to the app.
	const isDenied = permission?.granted === false;
	useEffect(() => {
		if (!isDenied) return;
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") void refreshPermission();
		});
		return () => subscription.remove();
	}, [isDenied, refreshPermission]);

	const resolvedState = isDenied || hasMountError ? "unavailable" : "allowed";
	return {
		state: permission ? resolvedState : "asking",
		onMountError: useCallback(() => setHasMountError(true), []),
		retry() {
			setHasMountError(false);
			void requestPermission();
		},
	};
}
