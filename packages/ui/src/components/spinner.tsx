import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { Tone } from "../lib/colors";
import { useColors } from "../lib/theme";

export function Spinner({
	tone = "accent",
	label = "Loading",
}: {
	tone?: Tone;
	label?: string;
}): ReactNode {
	return <ActivityIndicator aria-label={label} color={useColors()[tone]} />;
}
