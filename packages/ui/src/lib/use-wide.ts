import { useWindowDimensions } from "react-native";

const WIDE_FROM = 900;

/** True where there is room for the side rail, grids and two columns. */
export function useWide(): boolean {
	return useWindowDimensions().width >= WIDE_FROM;
}
