import { useWindowDimensions } from "react-native";

const MAX_WIDTH = 360;
const SHEET_PADDING = 16;

export function usePictureWidth(): number {
	return Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * SHEET_PADDING);
}
