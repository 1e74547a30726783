import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { useDeviceValue } from "@/lib/library/use-device-value";

export interface ShelfLayout {
	/** One is the list; more is the grid. */
	columns: number;
	/** The approximate width of a cover. Undefined for the list. */
	tileSize?: number;
	loaded: boolean;
	toggle: () => void;
}

const MIN_TILE_WIDTH = { phone: 104, wide: 150 };
const TILE_GAP = 10;
const MAX_COLUMNS = 9;

function parseIsGrid(stored: unknown): boolean | undefined {
	return typeof stored === "boolean" ? stored : undefined;
}

/** A grid, until the user chooses the list for this device. */
export function useShelfLayout(): ShelfLayout {
	const wide = useWide();
	const { width, fontScale } = useWindowDimensions();
	const contentWidth = width - (wide ? 280 : 32);
	const { value, loaded, update } = useDeviceValue("shelf-grid", parseIsGrid);
	const grid = value ?? true;
	const minTileWidth =
		MIN_TILE_WIDTH[wide ? "wide" : "phone"] * Math.max(1, fontScale);
	const tiles = Math.min(
		MAX_COLUMNS,
		Math.max(2, Math.floor(contentWidth / minTileWidth)),
	);
	const columns = grid ? tiles : 1;
	const tileSize = grid
		? Math.round((contentWidth + TILE_GAP) / tiles) - TILE_GAP
		: undefined;
	return useMemo(
		() => ({ columns, tileSize, loaded, toggle: () => update(() => !grid) }),
		[columns, tileSize, loaded, update, grid],
	);
}
