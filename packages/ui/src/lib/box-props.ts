import type { ReactNode } from "react";

export interface BoxProps {
	className?: string;
	style?: {
		width?: number | `${number}%`;
		height?: number;
		aspectRatio?: number;
		backgroundColor?: string;
	};
	accessible?: boolean;
	role?: "img";
	"aria-label"?: string;
	"aria-hidden"?: boolean;
	children?: ReactNode;
}
