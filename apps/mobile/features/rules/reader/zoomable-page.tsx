import { useState, type ReactNode } from "react";
import { View, type LayoutRectangle } from "react-native";
import { mergeBoxes } from "@lidlift/core/rules/boxes";
import type { Box } from "@lidlift/core/rules/schemas";
import { DEFAULT_PAGE_ASPECT_RATIO, PageImage } from "../pages/page-image";
import { CenteredScroll } from "./centered-scroll";

const MAX_FITTED_WIDTH = 860;

interface ZoomablePageProps {
	uri: string;
	label: string;
	highlights: Box[];
	/** 1 fits the page's width to the screen. */
	zoom: number;
}

function getInitialCenter(highlights: Box[]): { x: number; y: number } {
	if (highlights.length === 0) return { x: 0, y: 0 };
	const { x, y, width, height } = mergeBoxes(highlights);
	return { x: x + width / 2, y: y + height / 2 };
}

/** Opens on `highlights`, and keeps the same point of the page in the center while `zoom` changes. */
export function ZoomablePage({ zoom, ...image }: ZoomablePageProps): ReactNode {
	const [viewport, setViewport] = useState<
		Pick<LayoutRectangle, "width" | "height">
	>({ width: 0, height: 0 });
	const [aspectRatio, setAspectRatio] = useState(DEFAULT_PAGE_ASPECT_RATIO);
	const center = getInitialCenter(image.highlights);
	const width = Math.floor(Math.min(viewport.width, MAX_FITTED_WIDTH) * zoom);
	const height = Math.floor(width / aspectRatio);

	return (
		<View
			className="flex-1 bg-raised"
			onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
		>
			<CenteredScroll
				axis="y"
				initialCenter={center.y}
				viewportSize={viewport.height}
				contentSize={height}
			>
				<CenteredScroll
					axis="x"
					initialCenter={center.x}
					viewportSize={viewport.width}
					contentSize={width}
				>
					<PageImage
						{...image}
						style={{ width, height }}
						onAspectRatio={setAspectRatio}
					/>
				</CenteredScroll>
			</CenteredScroll>
		</View>
	);
}
