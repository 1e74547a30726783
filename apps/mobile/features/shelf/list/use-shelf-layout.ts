import { useWide } from "@lidlift/ui/lib/use-wide";
import { useWindowDimensions } from "react-native";
import { z } from "zod";
import { useDeviceValue } from "@/lib/library/use-device-value";

export interface ShelfLayout {
	/** One is the list; more is the grid. */
	columns: number;
	loaded: boolean;
	toggle: () => void;
}

const wantsGrid = z.boolean();
const TILE_WIDTH = 165;
const MOST_COLUMNS = 9;

/** A list on a phone and a grid on a wide screen, until the person chooses for this device. */
export function useShelfLayout(): ShelfLayout {
	const wide = useWide();
	const room = useWindowDimensions().width - (wide ? 280 : 32);
	const { value, loaded, save } = useDeviceValue("shelf-grid", wantsGrid);
	const grid = value ?? wide;
	const tiles = Math.min(
		MOST_COLUMNS,
		Math.max(2, Math.floor(room / TILE_WIDTH)),
	);
	return { columns: grid ? tiles : 1, loaded, toggle: () => void save(!grid) };
}
