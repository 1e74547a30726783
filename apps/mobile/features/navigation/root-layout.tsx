import { useStore } from "@lidlift/ui/lib/store";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";
import { ToastHost } from "@lidlift/ui/toast-host";
import { QueryClientProvider } from "@tanstack/react-query";
import { DefaultTheme, Slot, ThemeProvider, type Theme } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { queryClient } from "@/lib/query-client";
import { restoreSession } from "@/lib/session";
import { sessionState } from "@/lib/session/session-state";
import { restoreTheme } from "@/lib/theme";
import { useAppFonts } from "@/lib/use-app-fonts";

function useNavigationTheme(): Theme {
	const dark = useScheme() === "dark";
	const colors = useColors();
	return useMemo(
		() => ({
			dark,
			fonts: DefaultTheme.fonts,
			colors: {
				...colors,
				primary: colors.accent,
				border: colors.line,
				notification: colors.primary,
			},
		}),
		[dark, colors],
	);
}

export function RootLayout(): ReactNode {
	const theme = useNavigationTheme();
	const sessionKnown = useStore(sessionState) !== null;
	const ready = useAppFonts() && sessionKnown;

	useEffect(() => {
		void restoreTheme().then(restoreSession);
	}, []);

	useEffect(() => {
		if (ready) void hideAsync();
	}, [ready]);

	if (!ready) return null;
	return (
		<QueryClientProvider client={queryClient}>
			<ThemeProvider value={theme}>
				<StatusBar style={theme.dark ? "light" : "dark"} />
				<Slot />
				<ToastHost />
			</ThemeProvider>
		</QueryClientProvider>
	);
}
