import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";
import { IconButton } from "@lidlift/ui/icon-button";
import { Screen } from "@lidlift/ui/screen";
import { Skeleton } from "@lidlift/ui/skeleton";
import { useUrlParams } from "@/lib/use-url-params";
import type { RulebookSummary } from "../pages/cached-rulebooks";
import { PageImageError } from "../pages/page-image-error";
import {
	formatHighlights,
	parseHighlights,
	type PageLocation,
} from "../pages/page-location";
import { usePageImage } from "../pages/use-page-image";
import { PageText } from "./page-text";
import { PinchArea } from "./pinch-area";
import { MAX_ZOOM, ReaderControls } from "./reader-controls";
import { RulebookSearch } from "./rulebook-search";
import { ZoomablePage } from "./zoomable-page";

export function Reader({
	rulebook: { id, gameId, name, pages },
}: {
	rulebook: RulebookSummary;
}): ReactNode {
	const [params, setParams] = useUrlParams();
	const [zoom, setZoom] = useState(1);
	const [isText, setIsText] = useState(false);
	const [isSearching, setIsSearching] = useState(false);
	const [searchText, setSearchText] = useState("");
	const page = z.int().min(1).max(pages).catch(1).parse(Number(params.page));
	const mark = String(params.mark ?? "");
	const image = usePageImage(id, page);

	function openPage(location: Omit<PageLocation, "rulebookId">) {
		setParams({
			page: String(location.page),
			mark: location.highlights && formatHighlights(location.highlights),
		});
		setIsSearching(false);
	}

	function multiplyZoom(factor: number) {
		setZoom((current) => Math.min(Math.max(current * factor, 1), MAX_ZOOM));
	}

	function renderBody(): ReactNode {
		if (isSearching)
			return (
				<RulebookSearch
					rulebookId={id}
					text={searchText}
					onChangeText={setSearchText}
					onSelect={openPage}
				/>
			);
		if (isText) return <PageText key={page} rulebookId={id} page={page} />;
		if (image.error)
			return (
				<PageImageError
					page={page}
					error={image.error}
					onRetry={image.refetch}
				/>
			);
		return (
			<View className="-mx-4 flex-1">
				{image.data ? (
					<PinchArea onPinch={multiplyZoom}>
						<ZoomablePage
							key={`${page}/${mark}`}
							uri={image.data}
							label={`Page ${page}`}
							highlights={parseHighlights(mark)}
							zoom={zoom}
						/>
					</PinchArea>
				) : (
					<Skeleton className="flex-1" />
				)}
			</View>
		);
	}

	return (
		<Screen
			title={name}
			backTo={`/games/${gameId}/rules?rulebook=${id}`}
			onBack={isSearching ? () => setIsSearching(false) : undefined}
			refreshable={false}
			actions={
				!isSearching && (
					<View className="-mr-2.5 flex-row">
						<IconButton
							icon={isText ? "image-outline" : "text"}
							label={isText ? "Show the page" : "Show as text"}
							onPress={() => setIsText(!isText)}
						/>
						<IconButton
							icon="magnify"
							label="Search"
							onPress={() => setIsSearching(true)}
						/>
					</View>
				)
			}
			footer={
				!isSearching && (
					<ReaderControls
						page={page}
						pageCount={pages}
						zoom={isText ? undefined : zoom}
						onPage={(next) => openPage({ page: next })}
						onZoom={multiplyZoom}
					/>
				)
			}
		>
			{renderBody()}
		</Screen>
	);
}
