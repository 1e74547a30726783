import type { ReactNode } from "react";
import { View } from "react-native";
import { useWide } from "@lidlift/ui/lib/use-wide";

/** A narrow column beside the reading on a wide screen, and above it on a phone. */
export function SideBySide({
	side,
	children,
}: {
	side: ReactNode;
	children: ReactNode;
}): ReactNode {
	const wide = useWide();
	return (
		<View className={wide ? "flex-row items-start gap-8" : "gap-4"}>
			<View className={wide ? "w-[34%] gap-3" : "gap-3"}>{side}</View>
			<View className={wide ? "flex-1 gap-3" : "gap-3"}>{children}</View>
		</View>
	);
}
