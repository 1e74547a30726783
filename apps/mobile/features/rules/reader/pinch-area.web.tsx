import type { ReactNode } from "react";
import type { PinchAreaProps } from "./pinch-area";

/** A browser zooms on a pinch by itself. */
export function PinchArea({ children }: PinchAreaProps): ReactNode {
	return children;
}
