import type { ReactNode } from "react";
import { View } from "react-native";
import { useWide } from "@lidlift/ui/lib/use-wide";

interface SideBySideProps {
	side: ReactNode;
	/** The start of the main column, which stays above `side` on a phone. */
	lead?: ReactNode;
	children: ReactNode;
}

/** A narrow column beside the reading on a wide screen, and above it on a phone. */
export function SideBySide({
	side,
	lead,
	children,
}: SideBySideProps): ReactNode {
	const wide = useWide();
	return (
		<View className={wide ? "flex-row items-start gap-8" : "gap-4"}>
			{!wide && lead}
			<View className={wide ? "w-[34%] gap-3" : "gap-3"}>{side}</View>
			<View className={wide ? "flex-1 gap-3" : "gap-3"}>
				{wide && lead}
				{children}
			</View>
		</View>
	);
}
