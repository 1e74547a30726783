import { useState, type ReactNode } from "react";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import { tagKey, uniteTags } from "@lidlift/core/shelf/tags";
import { SearchField } from "@lidlift/ui/search-field";
import { Text } from "@lidlift/ui/text";
import { TagChips } from "../tags/tag-chips";
import { FilterSheet } from "./filter-sheet";

interface TagFilterSheetProps {
	tags: readonly TagCount[];
	value: readonly string[];
	onChange: (tags: readonly string[]) => void;
	onClose: () => void;
}

const SEARCH_FROM = 20;

export function TagFilterSheet({
	tags,
	value,
	onChange,
	onClose,
}: TagFilterSheetProps): ReactNode {
	const [typed, setTyped] = useState("");
	return (
		<FilterSheet
			title="With which tags?"
			onClear={() => onChange([])}
			onClose={onClose}
		>
			<Text variant="muted">
				{tags.length > 0
					? "A game must have every tag you choose."
					: "No game here has a tag yet. Open a game to give it one."}
			</Text>
			{tags.length > SEARCH_FROM && (
				<SearchField label="Find a tag" value={typed} onChangeText={setTyped} />
			)}
			<TagChips
				offered={tags}
				chosen={value}
				typed={typed}
				onAdd={(tag) => onChange(uniteTags(value, [tag]))}
				onRemove={(tag) =>
					onChange(value.filter((other) => tagKey(other) !== tagKey(tag)))
				}
			/>
		</FilterSheet>
	);
}
