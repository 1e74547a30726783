import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useEffect, type ReactNode } from "react";
import type { GlyphProps } from "../lib/glyph-props";
import { createStore, useStore } from "../lib/store";

const iconSetStore = createStore<typeof MaterialCommunityIcons | null>(null);
let isRequested = false;

/** The set's table of 7,000 names is a tenth of the app's JavaScript, so it is a chunk of its own. */
async function loadIconSet(): Promise<void> {
	isRequested = true;
	try {
		const { default: iconSet } =
			await import("@expo/vector-icons/MaterialCommunityIcons");
		await iconSet.loadFont();
		iconSetStore.set(iconSet);
	} catch {
		// The next glyph to mount retries.
		isRequested = false;
	}
}

export function Glyph({
	name,
	size,
	color,
	...ariaProps
}: GlyphProps): ReactNode {
	const iconSet = useStore(iconSetStore);
	useEffect(() => {
		if (!isRequested) void loadIconSet();
	}, []);

	const font = iconSet ? `${size}px/1 ${iconSet.getFontFamily()}` : undefined;
	return (
		// The fixed size prevents a layout shift while the font loads.
		<span
			{...ariaProps}
			className="relative block shrink-0 select-none"
			style={{ width: size, height: size, font, color }}
		>
			{iconSet && String.fromCodePoint(Number(iconSet.glyphMap[name]))}
		</span>
	);
}

/** The font is loaded with its chunk. */
export const glyphFonts: Record<string, string | number> = {};
