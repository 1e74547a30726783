import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

interface AvatarProps {
	name: string;
	size?: number;
	/** Accent for you, friend for another account, muted for a guest. */
	tone?: "accent" | "friend" | "muted";
}

export function Avatar({
	name,
	size = 36,
	tone = "friend",
}: AvatarProps): ReactNode {
	const [initial = "?"] = name.trim();
	return (
		<View
			aria-hidden
			style={{ width: size, height: size }}
			className="items-center justify-center rounded-full bg-raised"
		>
			<Text
				variant="strong"
				tone={tone}
				allowFontScaling={false}
				style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
			>
				{initial.toUpperCase()}
			</Text>
		</View>
	);
}
