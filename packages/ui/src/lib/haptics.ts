import {
	notificationAsync,
	NotificationFeedbackType,
	selectionAsync,
} from "expo-haptics";
import { Platform } from "react-native";

export function haptic(kind: "tick" | "success" = "tick"): void {
	if (Platform.OS === "web") return;
	const feedback =
		kind === "tick"
			? selectionAsync()
			: notificationAsync(NotificationFeedbackType.Success);
	// A device with no motor refuses, and the action itself has still worked.
	feedback.catch(() => undefined);
}
