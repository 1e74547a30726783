import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Passage } from "@lidlift/core/rules/schemas";
import { Chip } from "@lidlift/ui/chip";
import { Text } from "@lidlift/ui/text";
import { PageSheet } from "./page-sheet";

interface PageChipsProps {
	label: string;
	rulebookId: string;
	pages: number[];
	passages?: Passage[];
}

/** Each chip opens its page, at the passages that were found there. */
export function PageChips({
	label,
	rulebookId,
	pages,
	passages = [],
}: PageChipsProps): ReactNode {
	const [openPage, setOpenPage] = useState<number | null>(null);
	if (pages.length === 0) return null;
	return (
		<View className="flex-row gap-2">
			<Text variant="label" className="min-w-10 pt-3.5">
				{label}
			</Text>
			<View className="flex-1 flex-row flex-wrap gap-x-2">
				{pages.map((page) => (
					<Chip
						key={page}
						label={`Page ${page}`}
						icon="book-open-outline"
						onPress={() => setOpenPage(page)}
					/>
				))}
			</View>
			{openPage !== null && (
				<PageSheet
					rulebookId={rulebookId}
					initialPage={openPage}
					citedPassages={passages.filter(({ page }) => page === openPage)}
					onClose={() => setOpenPage(null)}
				/>
			)}
		</View>
	);
}
