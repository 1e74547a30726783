import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@lidlift/ui/icon-button";
import { Overlay } from "@lidlift/ui/overlay";

interface PhotoViewerProps {
	uri: string;
	onClose: () => void;
}

const ZOOM_FACTOR = 2.5;

export function PhotoViewer({ uri, onClose }: PhotoViewerProps): ReactNode {
	const window = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const [isZoomed, setIsZoomed] = useState(false);
	const [aspectRatio, setAspectRatio] = useState(1);
	const fittedWidth = Math.min(window.width, window.height * aspectRatio);
	const width = Math.floor(fittedWidth * (isZoomed ? ZOOM_FACTOR : 1));

	return (
		<Overlay label="Score photo" onRequestClose={onClose}>
			<StatusBar style="light" />
			<View className="flex-1 bg-black" onAccessibilityEscape={onClose}>
				<View
					className="absolute z-10 flex-row bg-black/60"
					style={{ top: insets.top + 8, right: insets.right + 8 }}
				>
					<IconButton
						icon={isZoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
						label={isZoomed ? "Zoom out" : "Zoom in"}
						tone="white"
						onPress={() => setIsZoomed(!isZoomed)}
						className="web:hover:bg-white/20"
					/>
					<IconButton
						icon="close"
						label="Close"
						tone="white"
						onPress={onClose}
						className="web:hover:bg-white/20"
					/>
				</View>
				{/* maximumZoomScale enables pinch zoom on iOS only, hence the zoom button. */}
				<ScrollView
					maximumZoomScale={ZOOM_FACTOR}
					contentContainerClassName="grow"
				>
					<ScrollView
						horizontal
						tabIndex={0}
						contentContainerClassName="grow items-center justify-center"
					>
						<Image
							source={uri}
							cachePolicy="memory"
							accessibilityLabel="Score photo"
							contentFit="contain"
							onLoad={({ source }) =>
								setAspectRatio(source.width / source.height)
							}
							style={{ width, height: Math.floor(width / aspectRatio) }}
						/>
					</ScrollView>
				</ScrollView>
			</View>
		</Overlay>
	);
}
