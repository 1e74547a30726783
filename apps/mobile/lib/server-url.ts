import Constants from "expo-constants";
import { Platform } from "react-native";

function originOfApp(): string {
	const host =
		Platform.OS === "web" ? undefined : Constants.expoConfig?.hostUri;
	return host ? `http://${host}` : "";
}

/**
 * Unless it is set, the server is whoever served the app; empty is a page's own origin.
 * Nobody serves a store build, so that needs the setting.
 */
export const serverUrl: string =
	process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, "") || originOfApp();
