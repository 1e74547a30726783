import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";
import { colors, type Scheme } from "./colors";

function channels(hex: string): string {
	return [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
}

function variables(scheme: Scheme): Record<string, string> {
	return Object.fromEntries(
		Object.entries(colors[scheme]).map(([tone, hex]) => [
			`--${tone}`,
			channels(hex),
		]),
	);
}

const words = ["system-ui", "sans-serif"];
const figures = ["ui-monospace", "monospace"];

export const tailwindPreset = {
	darkMode: "class",
	// Phones pick a weight by its font file, so `font-bold` and its kin name families.
	corePlugins: { fontWeight: false },
	theme: {
		colors: {
			transparent: "transparent",
			black: "#000000",
			// Preflight colours placeholders with gray.400, overriding placeholderTextColor. Its default is 2.5:1 on white.
			gray: { 400: "rgb(var(--muted))" },
			...Object.fromEntries(
				Object.keys(colors.dark).map((tone) => [
					tone,
					`rgb(var(--${tone}) / <alpha-value>)`,
				]),
			),
		},
		// Under `extend`, to override the system fonts that the NativeWind preset puts there for phones.
		extend: {
			fontFamily: {
				sans: ["Geist_400Regular", ...words],
				medium: ["Geist_500Medium", ...words],
				semibold: ["Geist_600SemiBold", ...words],
				bold: ["Geist_700Bold", ...words],
				mono: ["JetBrainsMono_400Regular", ...figures],
				"mono-bold": ["JetBrainsMono_600SemiBold", ...figures],
			},
		},
	},
	plugins: [
		plugin(({ addBase }) =>
			addBase({
				":root": variables("light"),
				"@media (prefers-color-scheme: dark)": { ":root": variables("dark") },
				'html[data-theme="light"]': variables("light"),
				'html[data-theme="dark"]': variables("dark"),
			}),
		),
	],
} satisfies Partial<Config>;
