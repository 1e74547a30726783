import type { ReactNode } from "react";
import type { BoxProps } from "../lib/box-props";

/** global.css gives `ui-box` the layout defaults of a View. */
export function Box({
	accessible,
	className = "",
	...props
}: BoxProps): ReactNode {
	return <div className={`ui-box ${className}`} {...props} />;
}
