import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

/** Chips that wrap, or with `scroll` stay on one line. */
export function ChipRow({
	scroll,
	children,
}: {
	scroll?: boolean;
	children: ReactNode;
}): ReactNode {
	if (!scroll)
		return <View className="flex-row flex-wrap gap-x-1.5">{children}</View>;
	return (
		<View>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerClassName="gap-1.5"
			>
				{children}
			</ScrollView>
		</View>
	);
}
