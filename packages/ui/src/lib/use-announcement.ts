import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has VoiceOver or TalkBack read `message`, as they ignore `role="alert"`. A no-op in a browser. */
export function useAnnouncement(message: string | null | undefined): void {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
}
