import { Image } from "expo-image";
import { useRef, type ReactNode } from "react";
import {
	useWindowDimensions,
	View,
	type GestureResponderEvent,
} from "react-native";
import { moveCrop, zoomCrop, type Crop } from "@lidlift/core/photos/crop";
import { IconButton } from "@lidlift/ui/icon-button";
import type { Photo } from "./crop-photo";

interface CropViewProps {
	photo: Photo;
	crop: Crop;
	onChange: (crop: Crop) => void;
}

const MAX_FRAME_SIDE = 320;
const ZOOM_STEP = 1.2;
/** As a share of the crop's side. */
const MOVE_STEP = 0.08;
const MOVES = [
	{ direction: "left", icon: "chevron-left", x: -1, y: 0 },
	{ direction: "up", icon: "chevron-up", x: 0, y: -1 },
	{ direction: "down", icon: "chevron-down", x: 0, y: 1 },
	{ direction: "right", icon: "chevron-right", x: 1, y: 0 },
] as const;

/** The gesture's center, and the distance between its fingers, which is 0 for one finger. */
function readGesture({ nativeEvent }: GestureResponderEvent) {
	const [first = nativeEvent, second = first] = nativeEvent.touches;
	return {
		x: (first.pageX + second.pageX) / 2,
		y: (first.pageY + second.pageY) / 2,
		distance: Math.hypot(
			first.pageX - second.pageX,
			first.pageY - second.pageY,
		),
	};
}

export function CropView({ photo, crop, onChange }: CropViewProps): ReactNode {
	const window = useWindowDimensions();
	const frameSide = Math.min(
		MAX_FRAME_SIDE,
		window.width - 32,
		window.height * 0.4,
	);
	const scale = frameSide / crop.side;
	const startRef = useRef({ x: 0, y: 0, distance: 0, crop });

	// Also runs when a second finger lands or lifts, so that the photo does not jump.
	function startGesture(event: GestureResponderEvent) {
		startRef.current = { ...readGesture(event), crop };
	}

	function followGesture(event: GestureResponderEvent) {
		const start = startRef.current;
		const { x, y, distance } = readGesture(event);
		const zoomed =
			start.distance && distance
				? zoomCrop(start.crop, photo, distance / start.distance)
				: start.crop;
		const pixelsPerPoint = zoomed.side / frameSide;
		onChange(
			moveCrop(
				zoomed,
				photo,
				(start.x - x) * pixelsPerPoint,
				(start.y - y) * pixelsPerPoint,
			),
		);
	}

	return (
		<View className="items-center gap-2">
			<View
				accessible
				role="img"
				aria-label="Cropped photo"
				onStartShouldSetResponder={() => true}
				onResponderTerminationRequest={() => false}
				onResponderStart={startGesture}
				onResponderEnd={startGesture}
				onResponderMove={followGesture}
				style={{ width: frameSide, height: frameSide }}
				className="overflow-hidden bg-raised web:cursor-move web:touch-none web:select-none"
			>
				<Image
					source={photo.uri}
					accessibilityLabel=""
					allowDownscaling={false}
					draggable={false}
					style={{
						position: "absolute",
						left: -crop.x * scale,
						top: -crop.y * scale,
						width: photo.width * scale,
						height: photo.height * scale,
					}}
				/>
			</View>
			<View className="flex-row">
				<IconButton
					repeatable
					icon="magnify-minus-outline"
					label="Zoom out"
					onPress={() => onChange(zoomCrop(crop, photo, 1 / ZOOM_STEP))}
				/>
				{MOVES.map(({ direction, icon, x, y }) => (
					<IconButton
						key={direction}
						repeatable
						icon={icon}
						tone="muted"
						label={`Move frame ${direction}`}
						onPress={() =>
							onChange(
								moveCrop(
									crop,
									photo,
									x * crop.side * MOVE_STEP,
									y * crop.side * MOVE_STEP,
								),
							)
						}
					/>
				))}
				<IconButton
					repeatable
					icon="magnify-plus-outline"
					label="Zoom in"
					onPress={() => onChange(zoomCrop(crop, photo, ZOOM_STEP))}
				/>
			</View>
		</View>
	);
}
