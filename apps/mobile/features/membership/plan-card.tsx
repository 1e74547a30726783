import type { Plan } from "@lidlift/core/billing";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import type { ReactNode } from "react";
import { View } from "react-native";

interface PlanCardProps {
	plan: Plan;
	chosen: boolean;
	onPress: () => void;
}

export function PlanCard({ plan, chosen, onPress }: PlanCardProps): ReactNode {
	const tone = chosen ? "accent" : "muted";
	return (
		<Touchable
			role="radio"
			aria-checked={chosen}
			onPress={onPress}
			className={cn(
				"grow basis-32 gap-0.5 border p-3",
				chosen ? "border-accent bg-tint" : "border-line bg-card",
			)}
		>
			<View className="flex-row items-center justify-between gap-2">
				<Text variant="label" tone={tone} className="shrink">
					{plan.name}
				</Text>
				<Icon
					name={chosen ? "radiobox-marked" : "radiobox-blank"}
					tone={tone}
					size={18}
				/>
			</View>
			<Text variant="figure">{plan.price}</Text>
			<Text variant="muted">a {plan.period}</Text>
		</Touchable>
	);
}
