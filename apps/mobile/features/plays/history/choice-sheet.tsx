import { useState, type ReactNode } from "react";
import { nameMatcher } from "@lidlift/core/shelf/name-matcher";
import { plural } from "@lidlift/core/words";
import { Icon } from "@lidlift/ui/icon";
import { ListRow } from "@lidlift/ui/list-row";
import { SearchField } from "@lidlift/ui/search-field";
import { Sheet } from "@lidlift/ui/sheet";
import { Text } from "@lidlift/ui/text";
import { VirtualList } from "@lidlift/ui/virtual-list";

export interface Choice {
	value: string;
	name: string;
	playCount: number;
}

interface ChoiceSheetProps {
	title: string;
	choices: readonly Choice[];
	value: string;
	onChoose: (value: string) => void;
	onClose: () => void;
}

/** One of what may be thousands of games, players or months. */
export function ChoiceSheet({
	title,
	choices,
	value,
	onChoose,
	onClose,
}: ChoiceSheetProps): ReactNode {
	const [query, setQuery] = useState("");
	return (
		<Sheet open tall title={title} onClose={onClose}>
			<SearchField
				label={`Find a ${title.toLowerCase()}`}
				value={query}
				onChangeText={setQuery}
			/>
			<VirtualList
				data={choices.filter(nameMatcher(query))}
				ListEmptyComponent={
					<Text variant="muted">
						None of your plays has that {title.toLowerCase()}.
					</Text>
				}
				renderItem={({ item }) => (
					<ListRow
						title={item.name}
						tone={item.value === value ? "accent" : undefined}
						leading={
							item.value === value && (
								<Icon name="check" tone="accent" label="Chosen" />
							)
						}
						trailing={
							<Text variant="mono">{plural(item.playCount, "play")}</Text>
						}
						onPress={() => {
							onClose();
							onChoose(item.value);
						}}
					/>
				)}
			/>
		</Sheet>
	);
}
