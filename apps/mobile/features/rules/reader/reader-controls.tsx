import type { ReactNode } from "react";
import { IconButton } from "@lidlift/ui/icon-button";
import { Text } from "@lidlift/ui/text";

export const MAX_ZOOM = 8;
const ZOOM_STEP = 2;

interface ReaderControlsProps {
	page: number;
	pageCount: number;
	/** Undefined while the page is shown as text. */
	zoom: number | undefined;
	onPage: (page: number) => void;
	onZoom: (factor: number) => void;
}

export function ReaderControls({
	page,
	pageCount,
	zoom,
	onPage,
	onZoom,
}: ReaderControlsProps): ReactNode {
	return (
		<>
			<IconButton
				outlined
				repeatable
				icon="chevron-left"
				label="Previous page"
				disabled={page === 1}
				onPress={() => onPage(page - 1)}
			/>
			{zoom !== undefined && (
				<IconButton
					repeatable
					icon="magnify-minus-outline"
					label="Zoom out"
					disabled={zoom <= 1}
					onPress={() => onZoom(1 / ZOOM_STEP)}
					className="ml-auto"
				/>
			)}
			<Text
				variant="mono"
				aria-live="polite"
				className="mx-auto min-w-20 shrink text-center"
			>{`${page} of ${pageCount}`}</Text>
			{zoom !== undefined && (
				<IconButton
					repeatable
					icon="magnify-plus-outline"
					label="Zoom in"
					disabled={zoom >= MAX_ZOOM}
					onPress={() => onZoom(ZOOM_STEP)}
					className="mr-auto"
				/>
			)}
			<IconButton
				outlined
				repeatable
				icon="chevron-right"
				label="Next page"
				disabled={page === pageCount}
				onPress={() => onPage(page + 1)}
			/>
		</>
	);
}
