import { CameraView, type CameraViewProps } from "expo-camera";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode, type Ref } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { IconButton } from "@lidlift/ui/icon-button";
import { cn } from "@lidlift/ui/lib/cn";
import { Text } from "@lidlift/ui/text";

interface ViewfinderProps extends Pick<
	CameraViewProps,
	| "barcodeScannerSettings"
	| "onBarcodeScanned"
	| "onCameraReady"
	| "onMountError"
> {
	/** False while the person is being asked for the camera. */
	allowed: boolean;
	hint: string;
	/** Sizes the corners that show where to aim. */
	frameClassName: string;
	className: string;
	ref?: Ref<CameraView>;
}

const CORNERS = [
	"left-0 top-0 border-l-[3px] border-t-[3px]",
	"right-0 top-0 border-r-[3px] border-t-[3px]",
	"bottom-0 left-0 border-b-[3px] border-l-[3px]",
	"bottom-0 right-0 border-b-[3px] border-r-[3px]",
];

export function Viewfinder({
	allowed,
	hint,
	frameClassName,
	className,
	...camera
}: ViewfinderProps): ReactNode {
	// A screen underneath stays mounted, and must not keep the camera on.
	const isFocused = useIsFocused();
	const [torch, setTorch] = useState(false);
	return (
		<View
			className={cn(
				"items-center justify-center overflow-hidden border border-line bg-black pb-9",
				className,
			)}
		>
			{allowed && isFocused && (
				<CameraView
					facing="back"
					enableTorch={torch}
					style={StyleSheet.absoluteFill}
					{...camera}
				/>
			)}
			<View aria-hidden className={frameClassName}>
				{CORNERS.map((corner) => (
					<View
						key={corner}
						className={cn("absolute h-7 w-7 border-white", corner)}
					/>
				))}
			</View>
			<View className="absolute inset-x-0 bottom-0 bg-black/80 px-3 py-2">
				<Text variant="muted" tone="white" className="text-center">
					{allowed ? hint : "Allow the camera to start"}
				</Text>
			</View>
			{allowed && Platform.OS !== "web" && (
				<IconButton
					icon={torch ? "flashlight-off" : "flashlight"}
					label={torch ? "Turn the light off" : "Turn the light on"}
					tone="white"
					onPress={() => setTorch(!torch)}
					className="absolute right-2 top-2 bg-black/60"
				/>
			)}
		</View>
	);
}
