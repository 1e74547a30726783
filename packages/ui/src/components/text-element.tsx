import type { ReactNode } from "react";
import { Text } from "react-native";
import type { TextElementProps } from "../lib/text-element-props";

export function TextElement({ level, ...props }: TextElementProps): ReactNode {
	return (
		<Text {...(level && { role: "heading", "aria-level": level })} {...props} />
	);
}
