import { Appearance } from "react-native";
import { colors, type Colors, type Scheme } from "./colors";
import { forceScheme } from "./force-scheme";
import { createStore, useStore } from "./store";

let override: Scheme | null = null;

function currentScheme(): Scheme {
	return (
		override ?? (Appearance.getColorScheme() === "dark" ? "dark" : "light")
	);
}

const scheme = createStore(currentScheme());
Appearance.addChangeListener(() => scheme.set(currentScheme()));

/** Null follows the system again. */
export function overrideScheme(choice: Scheme | null): void {
	override = choice;
	forceScheme(choice);
	scheme.set(currentScheme());
}

export function useScheme(): Scheme {
	return useStore(scheme);
}

/** The tokens as values, for drawings and for props that take no class. */
export function useColors(): Colors {
	return colors[useScheme()];
}
