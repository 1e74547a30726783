import {
	focusManager,
	onlineManager,
	QueryClient,
} from "@tanstack/react-query";
import { addNetworkStateListener } from "expo-network";
import { AppState, Platform } from "react-native";
import { ApiError } from "@lidlift/core/http/api-error";

export const queryClient = new QueryClient({
	defaultOptions: {
		// "always": with no connection a request fails with "You're offline" rather than hang.
		queries: {
			networkMode: "always",
			refetchOnReconnect: true,
			retry: (failures, error) =>
				failures < 1 && error instanceof ApiError && error.status >= 500,
		},
		mutations: { networkMode: "always" },
	},
});

// React Query hears of focus and connection by itself only in a browser.
if (Platform.OS !== "web") {
	AppState.addEventListener("change", (state) =>
		focusManager.setFocused(state === "active"),
	);
	addNetworkStateListener(({ isConnected }) =>
		onlineManager.setOnline(isConnected !== false),
	);
}
