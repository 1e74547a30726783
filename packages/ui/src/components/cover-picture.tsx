import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { COVER_SIDE } from "../lib/cover-art";
import type { CoverPictureProps } from "../lib/cover-picture-props";
import { TITLE_LINE_HEIGHT, TITLE_MIN_HEIGHT } from "../lib/cover-title";
import { Text } from "./text";

export function CoverPicture({
	art,
	size,
	title,
	isLabel,
	source,
	onError,
}: CoverPictureProps): ReactNode {
	return (
		<View
			aria-hidden={!isLabel}
			style={{
				width: size ?? "100%",
				height: size,
				aspectRatio: 1,
				backgroundColor: art.ground,
			}}
		>
			{!source && (
				<Svg
					width="100%"
					height="100%"
					viewBox={`0 0 ${COVER_SIDE} ${COVER_SIDE}`}
				>
					{art.layers.map(({ fill, path }, index) => (
						<Path key={index} d={path} fill={fill} />
					))}
				</Svg>
			)}
			{title && (
				<View
					className="absolute inset-x-0 bottom-0 justify-center"
					style={{
						minHeight: TITLE_MIN_HEIGHT,
						paddingHorizontal: title.padding,
						backgroundColor: art.ground,
					}}
				>
					<Text
						numberOfLines={2}
						allowFontScaling={false}
						className="font-bold"
						style={{
							color: art.highlight,
							fontSize: title.fontSize,
							lineHeight: title.fontSize * TITLE_LINE_HEIGHT,
						}}
					>
						{title.text}
					</Text>
				</View>
			)}
			{source && (
				<Image
					source={source}
					cachePolicy="memory-disk"
					recyclingKey={source.uri}
					accessibilityLabel=""
					contentFit="cover"
					onError={onError}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</View>
	);
}
