import { QueryClientProvider } from "@tanstack/react-query";
import { DefaultTheme, Slot, ThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";
import { ToastHost } from "@lidlift/ui/toast-host";
import { queryClient } from "@/lib/query-client";
import { restoreSession } from "@/lib/session";
import { AppearanceProvider } from "./appearance-guard";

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
	useLayoutEffect(() => void restoreSession(), []);

	return (
		<QueryClientProvider client={queryClient}>
			<ThemeProvider value={theme}>
				<StatusBar style={theme.dark ? "light" : "dark"} />
				<AppearanceProvider>
					<Slot />
				</AppearanceProvider>
				<ToastHost />
			</ThemeProvider>
		</QueryClientProvider>
	);
}
