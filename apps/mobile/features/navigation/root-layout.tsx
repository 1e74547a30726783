import { QueryClientProvider } from "@tanstack/react-query";
import { DefaultTheme, Slot, ThemeProvider, type Theme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactNode } from "react";
import { useColors, useScheme } from "@lidlift/ui/lib/theme";
import { ToastHost } from "@lidlift/ui/toast-host";
import { queryClient } from "@/lib/query-client";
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
