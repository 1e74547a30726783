import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, playerColors } from "../lib/colors";
import { Text } from "./text";

interface AvatarProps {
	initials: string;
	color: keyof typeof playerColors;
	size?: number;
}

/** Screens use `PlayerAvatar` or `ProfileAvatar`, which look up `initials` and `color`. */
export function Avatar({ initials, color, size = 36 }: AvatarProps): ReactNode {
	return (
		<View
			aria-hidden
			style={{
				width: size,
				height: size,
				backgroundColor: playerColors[color],
			}}
			className="items-center justify-center rounded-full"
		>
			<Text
				variant="strong"
				numberOfLines={1}
				allowFontScaling={false}
				style={{
					color: colors.dark.background,
					fontSize: size * 0.4,
					lineHeight: size * 0.6,
				}}
			>
				{initials}
			</Text>
		</View>
	);
}
