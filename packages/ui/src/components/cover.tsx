import { Image } from "expo-image";
import { memo, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { COVER_SIDE, drawCover } from "../lib/cover-art";
import { CoverSourceContext } from "../lib/cover-source";
import { fitCoverTitle, TITLE_PADDING_RATIO } from "../lib/cover-title";
import { CoverTitle } from "./cover-title";

/** A smaller cover has no title, and needs the name beside it. */
export const MIN_TITLED_SIZE = 64;

interface CoverProps {
	name: string;
	url?: string | null;
	/** With none, it is a square as wide as its parent. */
	size?: number;
	/** About how wide the parent is, for sizing the title when there is no `size`. */
	estimatedSize?: number;
	/** "label" exposes the drawn title as the game's name. "none" is for a picture of no game. */
	titleMode?: "decorative" | "label" | "none";
}

/** The real cover where there is one. The drawing shows until it has loaded, and stays if it fails. */
export const Cover = memo(function Cover({
	name,
	url,
	size,
	estimatedSize = size ?? 0,
	titleMode = "decorative",
}: CoverProps) {
	const [brokenUrl, setBrokenUrl] = useState<string>();
	const resolveSource = use(CoverSourceContext);
	const source = url ? resolveSource(url) : undefined;
	const { ground, highlight, layers } = drawCover(name);
	return (
		<View
			aria-hidden={titleMode !== "label"}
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
			{titleMode !== "none" && estimatedSize >= MIN_TITLED_SIZE && (
				<View
					style={{
						position: "absolute",
						left: 0,
						right: 0,
						bottom: 0,
						minHeight: "33.5%",
						justifyContent: "center",
						paddingHorizontal: estimatedSize * TITLE_PADDING_RATIO,
						backgroundColor: ground,
					}}
				>
					<CoverTitle
						title={name}
						fontSize={fitCoverTitle(name, estimatedSize).fontSize}
						color={highlight}
						isDecorative={titleMode === "decorative"}
					/>
				</View>
			)}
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
