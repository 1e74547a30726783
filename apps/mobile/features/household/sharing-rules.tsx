import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@lidlift/ui/card";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { Text } from "@lidlift/ui/text";

const SIDES: {
	label: string;
	tone: "friend" | "accent";
	things: [IconName, string][];
}[] = [
	{
		label: "Shared",
		tone: "friend",
		things: [
			["bookshelf", "Shelf"],
			["heart-outline", "Wishlist"],
			["tag-outline", "Tags"],
			["star-four-points-outline", "Membership"],
		],
	},
	{
		label: "Only yours",
		tone: "accent",
		things: [
			["numeric-8-box-outline", "Ratings"],
			["star-outline", "Favorites"],
			["lock-outline", "Notes"],
			["dice-5-outline", "Plays"],
		],
	},
];

export function SharingRules(): ReactNode {
	return (
		<View className="flex-row gap-3">
			{SIDES.map(({ label, tone, things }) => (
				<Card key={label} className="flex-1">
					<Text variant="label" tone={tone} level={2}>
						{label}
					</Text>
					{things.map(([icon, name]) => (
						<View key={name} className="flex-row items-center gap-2">
							<Icon name={icon} tone={tone} size={18} />
							<Text
								variant="muted"
								tone="text"
								maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
								className="shrink"
							>
								{name}
							</Text>
						</View>
					))}
				</Card>
			))}
		</View>
	);
}
