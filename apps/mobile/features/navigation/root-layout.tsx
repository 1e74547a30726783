import { QueryClientProvider } from "@tanstack/react-query";
import { DefaultTheme, Slot, ThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";
import { ToastHost } from "@lidlift/ui/toast-host";
import { queryClient } from "@/lib/query-client";
import { restoreSession } from "@/lib/session";
import { applySystemFormats } from "@/lib/system-formats";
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
	const fontsReady = useAppFonts();

	// The guard draws nothing until the session is known, so no screen is drawn in the wrong font, theme or formats.
	useLayoutEffect(() => applySystemFormats(), []);
	useLayoutEffect(() => {
		if (fontsReady) void restoreTheme().then(restoreSession);
	}, [fontsReady]);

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
