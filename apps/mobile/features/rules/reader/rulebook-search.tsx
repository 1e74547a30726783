import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { rulesRoutes } from "@lidlift/core/rules/routes";
import { QUESTION_LENGTH, type Passage } from "@lidlift/core/rules/schemas";
import { Notice } from "@lidlift/ui/notice";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { SearchField } from "@lidlift/ui/search-field";
import { Text } from "@lidlift/ui/text";
import { api } from "@/lib/api";
import { useSettled } from "@/lib/use-settled";
import { getQuoteText, PassageRow } from "../passage-row";
import { Unloaded } from "../unloaded";

const DEBOUNCE_MS = 200;

interface RulebookSearchProps {
	rulebookId: string;
	text: string;
	onChangeText: (text: string) => void;
	onSelect: (passage: Passage) => void;
}

export function RulebookSearch({
	rulebookId,
	text,
	onChangeText,
	onSelect,
}: RulebookSearchProps): ReactNode {
	const q = useSettled(text.trim(), DEBOUNCE_MS);
	const search = useQuery({
		queryKey: ["rulebook-search", rulebookId, q],
		queryFn: () =>
			api.call(rulesRoutes.searchRulebook, {
				params: { id: rulebookId },
				query: { q },
			}),
		enabled: q !== "",
		placeholderData: keepPreviousData,
	});

	function renderResults(): ReactNode {
		if (q === "")
			return (
				<Text variant="muted">Searching uses none of your questions.</Text>
			);
		if (!search.data) return <Unloaded sources={[search]} />;
		if (search.data.passages.length === 0)
			return (
				<Notice
					icon="text-search"
					title="No matches"
					message="Try fewer words, or the ones that the game itself uses."
				/>
			);
		return search.data.passages.map((passage) => (
			<PassageRow
				key={passage.position}
				passage={passage}
				subtitle={getQuoteText(passage)}
				onPress={() => onSelect(passage)}
			/>
		));
	}

	return (
		<>
			<SearchField
				autoFocus
				label="Search this rulebook"
				value={text}
				onChangeText={onChangeText}
				maxLength={QUESTION_LENGTH}
			/>
			<ScrollArea className="gap-0 pb-4">{renderResults()}</ScrollArea>
		</>
	);
}
