import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { useDeviceValue } from "@/lib/library/use-device-value";

export interface ShelfLayout {
	/** One is the list; more is the grid. */
	columns: number;
	loaded: boolean;
	toggle: () => void;
}

const TILE_WIDTH = 165;
const MOST_COLUMNS = 9;

function parseIsGrid(stored: unknown): boolean | undefined {
	return typeof stored === "boolean" ? stored : undefined;
}

/** A list on a phone and a grid on a wide screen, until the person chooses for this device. */
export function useShelfLayout(): ShelfLayout {
	const wide = useWide();
	const room = useWindowDimensions().width - (wide ? 280 : 32);
	const { value, loaded, update } = useDeviceValue("shelf-grid", parseIsGrid);
	const grid = value ?? wide;
	const tiles = Math.min(
		MOST_COLUMNS,
		Math.max(2, Math.floor(room / TILE_WIDTH)),
	);
	const columns = grid ? tiles : 1;
	return useMemo(
		() => ({ columns, loaded, toggle: () => update(() => !grid) }),
		[columns, loaded, update, grid],
	);
}
