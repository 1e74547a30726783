import type { ReactNode } from "react";
import { View } from "react-native";
import { useWide } from "../lib/use-wide";

/** Side by side on a wide screen; on a phone, `right` follows `left`. */
export function Columns({
	left,
	right,
}: {
	left: ReactNode;
	right: ReactNode;
}): ReactNode {
	const wide = useWide();
	const column = wide ? "flex-1 gap-4" : "gap-4";
	return (
		<View className={wide ? "flex-row items-start gap-8" : "gap-4"}>
			<View className={column}>{left}</View>
			<View className={column}>{right}</View>
		</View>
	);
}
