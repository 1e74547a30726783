import Constants from "expo-constants";
import { Platform } from "react-native";

const setting: string = process.env.EXPO_PUBLIC_SERVER_URL ?? "";

function hostOfApp(): string {
	if (Platform.OS === "web")
		return `${location.protocol}//${location.hostname}`;
	return `http://${Constants.expoConfig?.hostUri?.split(":")[0]}`;
}

/** Empty for the page's own origin. A bare ":3000" is that port of the host that served the app. */
export const serverUrl = setting.startsWith(":")
	? hostOfApp() + setting
	: setting.replace(/\/$/, "");
