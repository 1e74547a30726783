import type { ReactNode } from "react";

type Length = number | `${number}%`;

/** The props of React Native's Text that the web version supports too. */
export interface TextElementProps {
	className?: string;
	style?: {
		color?: string;
		fontSize?: number;
		lineHeight?: number;
		width?: Length;
		left?: Length;
		right?: Length;
	};
	/** Makes it a heading of this level for screen readers. */
	level?: 1 | 2 | 3;
	numberOfLines?: number;
	selectable?: boolean;
	allowFontScaling?: boolean;
	maxFontSizeMultiplier?: number;
	role?: "img";
	"aria-label"?: string;
	"aria-live"?: "polite";
	children?: ReactNode;
}
