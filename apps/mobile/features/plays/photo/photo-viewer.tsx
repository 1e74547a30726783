import { IconButton } from "@lidlift/ui/icon-button";
import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { Modal, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface PhotoViewerProps {
	uri: string;
	onClose: () => void;
}

const ZOOM = 2.5;

export function PhotoViewer({ uri, onClose }: PhotoViewerProps): ReactNode {
	const window = useWindowDimensions();
	const insets = useSafeAreaInsets();
	const [zoomed, setZoomed] = useState(false);
	const [aspectRatio, setAspectRatio] = useState(1);
	const fitted = Math.min(window.width, window.height * aspectRatio);
	const width = Math.floor(fitted * (zoomed ? ZOOM : 1));

	return (
		<Modal
			statusBarTranslucent
			aria-label="Score photo"
			onRequestClose={onClose}
		>
			<View className="flex-1 bg-black" onAccessibilityEscape={onClose}>
				<View
					className="absolute z-10 flex-row bg-black/60"
					style={{ top: insets.top + 8, right: insets.right + 8 }}
				>
					<IconButton
						icon={zoomed ? "magnify-minus-outline" : "magnify-plus-outline"}
						label={zoomed ? "Zoom out" : "Zoom in"}
						tone="white"
						onPress={() => setZoomed(!zoomed)}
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
				<ScrollView contentContainerClassName="grow">
					<ScrollView
						horizontal
						tabIndex={0}
						contentContainerClassName="grow items-center justify-center"
					>
						<Image
							source={uri}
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
		</Modal>
	);
}
