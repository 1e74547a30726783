import { useState, type ReactNode } from "react";
import type { Box } from "@lidlift/core/rules/schemas";
import { Skeleton } from "@lidlift/ui/skeleton";
import { Touchable } from "@lidlift/ui/touchable";
import {
	DEFAULT_PAGE_ASPECT_RATIO,
	getBoxStyle,
	PageImage,
} from "./page-image";
import { PageImageError } from "./page-image-error";
import { getReaderHref, type PageLocation } from "./page-location";
import { usePageImage } from "./use-page-image";

interface PageCropProps {
	location: PageLocation;
	label: string;
	getCrop: (pageAspectRatio: number) => Box;
	showHighlights?: boolean;
}

/** A part of the publisher's page, which links to the reader. */
export function PageCrop({
	location,
	label,
	getCrop,
	showHighlights,
}: PageCropProps): ReactNode {
	const { rulebookId, page, highlights = [] } = location;
	const { data: uri, error, refetch } = usePageImage(rulebookId, page);
	const [pageAspectRatio, setPageAspectRatio] = useState(
		DEFAULT_PAGE_ASPECT_RATIO,
	);
	if (error)
		return <PageImageError page={page} error={error} onRetry={refetch} />;

	const { x, y, width, height } = getCrop(pageAspectRatio);
	return (
		<Touchable
			aria-label={label}
			href={getReaderHref(location)}
			className="w-full max-w-[640px] overflow-hidden border border-line"
			style={{ aspectRatio: (width * pageAspectRatio) / height }}
		>
			{uri ? (
				<PageImage
					uri={uri}
					label={label}
					highlights={showHighlights ? highlights : []}
					style={getBoxStyle({
						x: -x / width,
						y: -y / height,
						width: 1 / width,
						height: 1 / height,
					})}
					onAspectRatio={setPageAspectRatio}
				/>
			) : (
				<Skeleton className="h-full" />
			)}
		</Touchable>
	);
}
