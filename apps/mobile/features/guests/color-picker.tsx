import type { ReactNode } from "react";
import { View } from "react-native";
import { PLAYER_COLORS } from "@lidlift/core/guests/player-colors";
import type { PlayerStyle } from "@lidlift/core/people/player-styles";
import { Avatar } from "@lidlift/ui/avatar";
import { cn } from "@lidlift/ui/lib/cn";
import { Touchable } from "@lidlift/ui/touchable";

interface ColorPickerProps {
	value: PlayerStyle;
	onChange: (color: (typeof PLAYER_COLORS)[number]) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
	return (
		<View role="radiogroup" aria-label="Color" className="flex-row flex-wrap">
			{PLAYER_COLORS.map((color) => (
				<Touchable
					key={color}
					role="radio"
					aria-label={color}
					aria-checked={color === value.color}
					onPress={() => onChange(color)}
					className="h-12 w-1/5 items-center justify-center"
				>
					<View
						className={cn(
							"rounded-full border-2 p-0.5",
							color === value.color ? "border-text" : "border-transparent",
						)}
					>
						<Avatar initials={value.initials} color={color} />
					</View>
				</Touchable>
			))}
		</View>
	);
}
