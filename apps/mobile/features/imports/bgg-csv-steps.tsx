import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@lidlift/ui/text";

const STEPS = [
	"Sign in to BoardGameGeek and open your collection.",
	"Download all of it as a CSV file.",
	"Choose that file here. Your wishlist and ratings come along.",
];

export function BggCsvSteps(): ReactNode {
	return (
		<View className="gap-2.5">
			{STEPS.map((step, index) => (
				<View key={step} className="flex-row items-start gap-3">
					<View className="min-h-6 min-w-6 items-center justify-center bg-raised">
						<Text variant="mono" tone="accent">
							{index + 1}
						</Text>
					</View>
					<Text className="flex-1">{step}</Text>
				</View>
			))}
		</View>
	);
}
