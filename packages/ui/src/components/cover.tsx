import { Image } from "expo-image";
import { memo, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { COVER_SIDE, drawCover } from "../lib/cover-art";
import { CoverSourceContext } from "../lib/cover-source";

interface CoverProps {
	name: string;
	url?: string | null;
	/** With none, it is a square as wide as its parent. */
	size?: number;
}

/** The real cover where there is one. The drawing shows until it has loaded, and stays if it fails. */
export const Cover = memo(function Cover({ name, url, size }: CoverProps) {
	const [brokenUrl, setBrokenUrl] = useState<string>();
	const resolveSource = use(CoverSourceContext);
	const source = url ? resolveSource(url) : undefined;
	const { ground, layers } = drawCover(name);
	return (
		<View
			aria-hidden
			style={{
				width: size ?? "100%",
				height: size,
				aspectRatio: 1,
				backgroundColor: ground,
			}}
		>
			<Svg
				width="100%"
				height="100%"
				viewBox={`0 0 ${COVER_SIDE} ${COVER_SIDE}`}
			>
				{layers.map(({ fill, path }, layer) => (
					<Path key={layer} d={path} fill={fill} />
				))}
			</Svg>
			{source && source.uri !== brokenUrl ? (
				<Image
					source={source}
					cachePolicy="memory-disk"
					recyclingKey={url}
					accessibilityLabel=""
					contentFit="cover"
					onError={() => setBrokenUrl(source.uri)}
					style={StyleSheet.absoluteFill}
				/>
			) : null}
		</View>
	);
});
