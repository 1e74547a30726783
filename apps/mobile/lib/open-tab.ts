import { router } from "expo-router";
import { Platform } from "react-native";

/** Opens a tab's `href` from a screen above the tabs. On a phone, a push would stack a second tab bar with no Back button. */
export function openTab(href: string): void {
	if (Platform.OS === "web") router.push(href);
	else router.dismissTo(href);
}
