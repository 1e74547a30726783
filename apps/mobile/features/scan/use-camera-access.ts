import { useCameraPermissions } from "expo-camera";
import { useCallback, useState } from "react";

export interface CameraAccess {
	state: "asking" | "allowed" | "unavailable";
	/** For a camera that is allowed but won't start. */
	onMountError: () => void;
	retry: () => void;
}

/** Asks at once: the person has just chosen to scan. */
export function useCameraAccess(): CameraAccess {
	const [permission, request] = useCameraPermissions({ request: true });
	const [broken, setBroken] = useState(false);
	const answered = permission?.granted && !broken ? "allowed" : "unavailable";
	return {
		state: permission ? answered : "asking",
		onMountError: useCallback(() => setBroken(true), []),
		retry() {
			setBroken(false);
			void request();
		},
	};
}
