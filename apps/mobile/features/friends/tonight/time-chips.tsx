import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { SectionLabel } from "@lidlift/ui/section-label";
import { Text } from "@lidlift/ui/text";
import type { TonightPlan } from "./use-tonight-plan";

const MINUTE_PRESETS = [30, 60, 90, 120, 180];

function formatMinutes(minutes: number): string {
	return minutes % 60 === 0 ? `${minutes / 60} h` : `${minutes} min`;
}

export function TimeChips({ plan }: { plan: TonightPlan }): ReactNode {
	const { maxMinutes, setMaxMinutes } = plan;
	return (
		<View className="gap-1">
			<SectionLabel
				trailing={
					<Text variant="mono">
						{maxMinutes ? `Up to ${formatMinutes(maxMinutes)}` : "No limit"}
					</Text>
				}
			>
				Time you have
			</SectionLabel>
			<ChipRow>
				{MINUTE_PRESETS.map((minutes) => (
					<Chip
						key={minutes}
						label={formatMinutes(minutes)}
						selected={minutes === maxMinutes}
						onPress={() =>
							setMaxMinutes(minutes === maxMinutes ? undefined : minutes)
						}
						className="grow"
					/>
				))}
			</ChipRow>
		</View>
	);
}
