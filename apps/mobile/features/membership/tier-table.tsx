import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@lidlift/ui/icon";
import { cn } from "@lidlift/ui/lib/cn";
import { MAX_FONT_SCALE } from "@lidlift/ui/lib/font-scale";
import { Text } from "@lidlift/ui/text";
import { paidFeatures } from "./paid-features";

const NAME_CELL = "min-h-11 flex-1 flex-row items-center gap-2.5 px-3 py-2";
const FREE_CELL = "w-[17%] items-center justify-center border-l border-line";
const MEMBER_CELL = cn(FREE_CELL, "w-[22%] bg-tint");

export function TierTable(): ReactNode {
	return (
		<View
			role="table"
			aria-label="Free and member compared"
			className="border border-line bg-card"
		>
			<View role="row" className="flex-row">
				<View role="columnheader" className={NAME_CELL}>
					<Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
						What you get
					</Text>
				</View>
				<View role="columnheader" className={FREE_CELL}>
					<Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
						Free
					</Text>
				</View>
				<View role="columnheader" className={MEMBER_CELL}>
					<Text
						variant="label"
						tone="accent"
						maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
					>
						Member
					</Text>
				</View>
			</View>
			{[...paidFeatures.values()].map(({ name, icon, amounts }) => (
				<View key={name} role="row" className="flex-row border-t border-line">
					<View role="rowheader" className={NAME_CELL}>
						<Icon name={icon} tone="muted" size={18} />
						<Text variant="muted" tone="text" className="flex-1">
							{name}
						</Text>
					</View>
					<View role="cell" className={FREE_CELL}>
						{amounts ? (
							<Text tone="muted" className="font-mono">
								{amounts.free}
							</Text>
						) : (
							<Icon name="minus" tone="muted" size={16} label="No" />
						)}
					</View>
					<View role="cell" className={MEMBER_CELL}>
						{amounts ? (
							<Text tone="accent" className="font-mono-bold">
								{amounts.member}
							</Text>
						) : (
							<Icon name="check" tone="accent" label="Yes" />
						)}
					</View>
				</View>
			))}
		</View>
	);
}
