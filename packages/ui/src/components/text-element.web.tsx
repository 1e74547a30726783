import { clsx } from "clsx";
import type { ComponentPropsWithRef, ReactNode } from "react";
import { Text } from "react-native";

/** Static text is a plain element, because react-native-web's Text sets up gestures, layout events and styles for every instance. */
export function TextElement(
	props: ComponentPropsWithRef<typeof Text>,
): ReactNode {
	const {
		className,
		numberOfLines = 0,
		maxFontSizeMultiplier,
		children,
		...otherProps
	} = props;
	if (Object.keys(otherProps).length > 0) return <Text {...props} />;

	const isClamped = numberOfLines > 1;
	return (
		<span
			dir="auto"
			className={clsx(
				"ui-text",
				numberOfLines === 1 && "ui-text-single-line",
				isClamped && "ui-text-clamped",
				className,
			)}
			style={isClamped ? { WebkitLineClamp: numberOfLines } : undefined}
		>
			{children}
		</span>
	);
}
