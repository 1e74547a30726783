import { clsx } from "clsx";
import type { CSSProperties, ReactNode } from "react";
import type { TextElementProps } from "../lib/text-element-props";

/** A plain element, because react-native-web's Text sets up gestures, layout events and styles for every instance. */
export function TextElement({
	level,
	numberOfLines = 0,
	selectable,
	allowFontScaling,
	maxFontSizeMultiplier,
	className,
	style,
	...props
}: TextElementProps): ReactNode {
	const Element = level ? (`h${level}` as const) : "span";
	const isClamped = numberOfLines > 1;
	const cssStyle: CSSProperties = { ...style };
	// Without a unit, CSS multiplies the line height by the font size.
	if (style?.lineHeight) cssStyle.lineHeight = `${style.lineHeight}px`;
	if (isClamped) cssStyle.WebkitLineClamp = numberOfLines;
	return (
		<Element
			dir="auto"
			className={clsx(
				"ui-text",
				numberOfLines === 1 && "ui-text-single-line",
				isClamped && "ui-text-clamped",
				selectable && "select-text",
				className,
			)}
			style={cssStyle}
			{...props}
		/>
	);
}
