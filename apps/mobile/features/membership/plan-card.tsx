import type { ReactNode } from "react";
import { View } from "react-native";
import type { Plan } from "@lidlift/core/membership/billing";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";

interface PlanCardProps {
	plan: Plan;
	isSelected: boolean;
	onPress: () => void;
}

export function PlanCard({
	plan,
	isSelected,
	onPress,
}: PlanCardProps): ReactNode {
	const tone = isSelected ? "accent" : "muted";
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			className={cn(
				"grow basis-32 gap-0.5 border p-3",
				isSelected ? "border-accent bg-tint" : "border-line bg-card",
			)}
		>
			<View className="flex-row items-center justify-between gap-2">
				<Text variant="label" tone={tone} className="shrink">
					{plan.name}
				</Text>
				<Icon
					name={
						isSelected ? "radiobox-marked" : "checkbox-blank-circle-outline"
					}
					tone={tone}
					size={18}
				/>
			</View>
			<Text variant="figure">{plan.price}</Text>
			<Text variant="muted">a {plan.period}</Text>
		</Touchable>
	);
}
