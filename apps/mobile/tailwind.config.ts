import path from "node:path";
import nativewind from "nativewind/preset";
import type { Config } from "tailwindcss";
import { tailwindPreset } from "@lidlift/ui/lib/tailwind-preset";

export default {
	content: ["app", "features", "lib", "../../packages/ui/src"].map((folder) =>
		path.join(__dirname, folder, "**/*.{ts,tsx}"),
	),
	presets: [nativewind],
	// Otherwise every element declares 50 unused CSS variables, which slows each style recalculation.
	experimental: { optimizeUniversalDefaults: true },
	...tailwindPreset,
} satisfies Config;
