import type { ReactNode } from "react";
import { TITLE_LINE_HEIGHT, type CoverTitleProps } from "../lib/cover-title";
import { Text } from "./text";

export function CoverTitle({
	title,
	fontSize,
	color,
}: CoverTitleProps): ReactNode {
	return (
		<Text
			numberOfLines={2}
			allowFontScaling={false}
			className="font-bold"
			style={{ color, fontSize, lineHeight: fontSize * TITLE_LINE_HEIGHT }}
		>
			{title}
		</Text>
	);
}
