import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Scheme } from "@lidlift/ui/lib/colors";
import { createStore, useStore } from "@lidlift/ui/lib/store";
import { overrideScheme } from "@lidlift/ui/lib/theme";

export type ThemeChoice = Scheme | "system";

const KEY = "theme";
const choice = createStore<ThemeChoice>("system");
const isRestoredStore = createStore(false);

function apply(next: ThemeChoice): void {
	choice.set(next);
	overrideScheme(next === "system" ? null : next);
}

function choose(next: ThemeChoice): void {
	apply(next);
	// With storage full, the choice lasts until the app closes.
	AsyncStorage.setItem(KEY, next).catch(() => undefined);
}

export async function restoreTheme(): Promise<void> {
	const saved = await AsyncStorage.getItem(KEY).catch(() => null);
	if (saved === "dark" || saved === "light") apply(saved);
	isRestoredStore.set(true);
}

export function useIsThemeRestored(): boolean {
	return useStore(isRestoredStore);
}

export function useThemeChoice(): [ThemeChoice, (choice: ThemeChoice) => void] {
	return [useStore(choice), choose];
}
