import { useMemo, useState, type ReactNode } from "react";
import type { Play } from "@lidlift/core/plays/schemas";
import { nameMatcher } from "@lidlift/core/shelf/name-matcher";
import { joinList, splitList } from "@lidlift/core/stats/play-filter";
import { Button } from "@lidlift/ui/button";
import { SearchField } from "@lidlift/ui/search-field";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useLibrary } from "@/lib/library/use-library";
import { ChoiceRow, type Choice } from "./choice-row";
import type { Facet } from "./facets";

export interface FilterSheetProps {
	/** The plays that the choices are drawn from. */
	plays: readonly Play[];
	value: string;
	onChange: (value: string) => void;
	onClose: () => void;
}

const MIN_SEARCHABLE_COUNT = 9;

/** Chooses among what may be thousands of games, players or places. */
export function ChoiceSheet({
	facet,
	plays,
	value,
	onChange,
	onClose,
}: FilterSheetProps & { facet: Facet }): ReactNode {
	const library = useLibrary();
	const [query, setQuery] = useState("");
	const choices = useMemo(
		() => facet.listChoices(plays, library),
		[facet, plays, library],
	);
	const isMultiple = facet.multipleHint !== undefined;
	const selectedValues = isMultiple ? splitList(value) : [value];
	const emptyChoice = {
		value: "",
		name: facet.emptyLabel,
		playCount: plays.length,
	};
	const matches = choices.filter(nameMatcher(query));
	const noun = facet.label.toLowerCase();

	function selectChoice(choice: Choice): void {
		if (!isMultiple) {
			onClose();
			onChange(choice.value);
		} else if (selectedValues.includes(choice.value)) {
			onChange(
				joinList(selectedValues.filter((other) => other !== choice.value)),
			);
		} else {
			onChange(joinList([...selectedValues, choice.value]));
		}
	}

	return (
		<Sheet
			open
			tall
			title={facet.label}
			onClose={onClose}
			footer={
				isMultiple && (
					<>
						<Button
							label="Clear"
							disabled={value === ""}
							onPress={() => onChange("")}
						/>
						<Button
							label="Done"
							variant="primary"
							className="flex-1"
							onPress={onClose}
						/>
					</>
				)
			}
		>
			{isMultiple && <Text variant="muted">{facet.multipleHint}</Text>}
			{choices.length >= MIN_SEARCHABLE_COUNT && (
				<SearchField
					label={`Find a ${noun}`}
					value={query}
					onChangeText={setQuery}
				/>
			)}
			{matches.length === 0 && (
				<Text variant="muted">{`None of these plays has ${query ? "that" : "a"} ${noun}.`}</Text>
			)}
			<VirtualList
				data={isMultiple || query ? matches : [emptyChoice, ...matches]}
				renderItem={({ item }) => (
					<ChoiceRow
						choice={item}
						role={isMultiple ? "checkbox" : "radio"}
						isSelected={selectedValues.includes(item.value)}
						onPress={() => selectChoice(item)}
					/>
				)}
			/>
		</Sheet>
	);
}
