import type { ReactNode } from "react";
import { View } from "react-native";
import { SectionLabel } from "@lidlift/ui/section-label";

export function RowGroup({
	label,
	children,
}: {
	label: string;
	children: ReactNode;
}): ReactNode {
	return (
		<View className="gap-0.5 pb-1">
			<SectionLabel>{label}</SectionLabel>
			{children}
		</View>
	);
}
