import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import type { Passage } from "@lidlift/core/rules/schemas";
import { Button } from "@lidlift/ui/button";
import { IconButton } from "@lidlift/ui/icon-button";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { api } from "@/lib/api";
import { PassageText } from "./passage-text";
import { Unloaded } from "./unloaded";

interface PassageListProps {
	passages: Passage[];
	citedPassages: Passage[];
}

function PassageList({ passages, citedPassages }: PassageListProps): ReactNode {
	if (passages.length === 0)
		return <Text variant="muted">This page has no text.</Text>;
	return passages.map((passage, index) => {
		const citation = citedPassages.find(
			({ position }) => position === passage.position,
		);
		return (
			<PassageText
				key={passage.position}
				passage={citation ?? passage}
				cited={citation !== undefined}
				hideHeading={passage.heading === passages[index - 1]?.heading}
			/>
		);
	});
}

interface PaginationProps {
	page: number;
	pageCount: number;
	onChange: (page: number) => void;
}

function Pagination({ page, pageCount, onChange }: PaginationProps): ReactNode {
	return (
		<>
			<IconButton
				outlined
				repeatable
				icon="chevron-left"
				label="Previous page"
				disabled={page === 1}
				onPress={() => onChange(page - 1)}
			/>
			<Text
				variant="mono"
				className="flex-1 text-center"
			>{`${page} of ${pageCount}`}</Text>
			<IconButton
				outlined
				repeatable
				icon="chevron-right"
				label="Next page"
				disabled={page === pageCount}
				onPress={() => onChange(page + 1)}
			/>
		</>
	);
}

interface PageSheetProps {
	rulebookId: string;
	initialPage: number;
	/** Shown as an excerpt at first. If empty, the sheet opens on the full page. */
	citedPassages: Passage[];
	onClose: () => void;
}

export function PageSheet({
	rulebookId,
	initialPage,
	citedPassages,
	onClose,
}: PageSheetProps): ReactNode {
	const [page, setPage] = useState(initialPage);
	const [isExcerpt, setIsExcerpt] = useState(citedPassages.length > 0);
	const pageQuery = useQuery({
		queryKey: ["rulebook-page", rulebookId, page],
		queryFn: () =>
			api.call(rulesRoutes.readRulebookPage, {
				params: { id: rulebookId, page },
			}),
		enabled: !isExcerpt,
		placeholderData: keepPreviousData,
	});
	const sheetProps = { open: true, title: `Page ${page}`, onClose };

	if (isExcerpt) {
		return (
			<Sheet
				{...sheetProps}
				footer={
					<Button
						label="Read the whole page"
						icon="book-open-page-variant-outline"
						onPress={() => setIsExcerpt(false)}
						className="flex-1"
					/>
				}
			>
				<PassageList passages={citedPassages} citedPassages={citedPassages} />
			</Sheet>
		);
	}
	const { data } = pageQuery;
	return (
		<Sheet
			{...sheetProps}
			tall
			footer={
				data && (
					<Pagination
						page={page}
						pageCount={data.pageCount}
						onChange={setPage}
					/>
				)
			}
		>
			{/* The key resets the scroll offset for each page. */}
			<ScrollArea key={page} className="pb-4">
				{data ? (
					<PassageList passages={data.passages} citedPassages={citedPassages} />
				) : (
					<Unloaded sources={[pageQuery]} />
				)}
			</ScrollArea>
		</Sheet>
	);
}
