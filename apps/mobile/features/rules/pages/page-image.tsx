import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { Box } from "@lidlift/core/rules/schemas";
import { colors } from "@lidlift/ui/lib/colors";

/** Width over height, assumed until a page's image has loaded. */
export const DEFAULT_PAGE_ASPECT_RATIO = 0.75;

// Paper is light in both themes, so the highlight is always the bright yellow.
const HIGHLIGHT_STYLE = { backgroundColor: colors.dark.win, opacity: 0.35 };

/** Positions a view at `box`, in fractions of its parent. */
export function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
	return {
		position: "absolute",
		left: `${x * 100}%`,
		top: `${y * 100}%`,
		width: `${width * 100}%`,
		height: `${height * 100}%`,
	};
}

interface PageImageProps {
	uri: string;
	label: string;
	highlights: Box[];
	style: ViewStyle;
	onAspectRatio: (aspectRatio: number) => void;
}

export function PageImage({
	uri,
	label,
	highlights,
	style,
	onAspectRatio,
}: PageImageProps): ReactNode {
	return (
		<View className="bg-white" style={style}>
			<Image
				source={uri}
				// A second copy on disk would outlive access to the rulebook.
				cachePolicy="memory"
				// The reader enlarges the view after the image has loaded.
				allowDownscaling={false}
				accessible
				accessibilityLabel={label}
				contentFit="fill"
				onLoad={({ source }) => onAspectRatio(source.width / source.height)}
				style={StyleSheet.absoluteFill}
			/>
			{highlights.map((box, index) => (
				<View
					key={index}
					testID="highlight"
					style={[getBoxStyle(box), HIGHLIGHT_STYLE]}
				/>
			))}
		</View>
	);
}
