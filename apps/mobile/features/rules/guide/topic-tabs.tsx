import type { ReactNode } from "react";
import { View } from "react-native";
import { guideTopic, type GuideTopic } from "@lidlift/core/rules/schemas";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Text } from "@lidlift/ui/text";
import { Touchable } from "@lidlift/ui/touchable";
import { TOPICS } from "./topics";

export function TopicTabs({
	value,
	onChange,
}: {
	value: GuideTopic;
	onChange: (topic: GuideTopic) => void;
}): ReactNode {
	const wide = useWide();
	return (
		<View
			role="radiogroup"
			aria-label="Part of the guide"
			className={cn("border border-line", !wide && "flex-row")}
		>
			{guideTopic.options.map((topic) => {
				const { label, icon } = TOPICS[topic];
				const chosen = topic === value;
				const tone = chosen ? "accent" : "muted";
				return (
					<Touchable
						key={topic}
						role="radio"
						aria-label={label}
						aria-checked={chosen}
						onPress={() => onChange(topic)}
						className={cn(
							"items-center",
							wide ? "min-h-12 flex-row gap-3 px-3" : "flex-1 gap-0.5 py-2",
							chosen ? "bg-tint" : "web:hover:bg-raised",
						)}
					>
						<Icon name={icon} tone={tone} />
						<Text
							tone={tone}
							maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
							className={cn(
								"text-center font-medium",
								!wide && "text-[12px] leading-[16px]",
							)}
						>
							{label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}
