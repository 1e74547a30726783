import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@lidlift/ui/icon";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";

export function Remarks({ remarks }: { remarks: string[] }): ReactNode {
	if (remarks.length === 0) return null;
	return (
		<View className="gap-2">
			<SectionLabel>Good to know</SectionLabel>
			{remarks.map((remark) => (
				<View key={remark} className="flex-row gap-2">
					<Icon name="information-outline" tone="muted" size={18} />
					<Text variant="muted" className="flex-1">
						{remark}
					</Text>
				</View>
			))}
		</View>
	);
}
