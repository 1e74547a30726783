import type { ReactNode } from "react";
import { TITLE_LINE_HEIGHT, type CoverTitleProps } from "../lib/cover-title";

/** A decorative title is generated content, so that selecting text and Find in page don't meet the name twice. */
export function CoverTitle({
	title,
	fontSize,
	color,
	isDecorative,
}: CoverTitleProps): ReactNode {
	return (
		<span
			dir="auto"
			data-title={isDecorative ? title : undefined}
			className="ui-text ui-text-clamped font-bold before:content-[attr(data-title)]"
			style={{
				color,
				fontSize,
				lineHeight: TITLE_LINE_HEIGHT,
				WebkitLineClamp: 2,
			}}
		>
			{!isDecorative && title}
		</span>
	);
}
