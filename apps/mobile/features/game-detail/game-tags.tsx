import { useState, type ReactNode } from "react";
import type { ShelfEntry } from "@lidlift/core/shelf/schemas";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { TagGamesSheet } from "@/features/shelf/tags/tag-games-sheet";

export function GameTags({
	entry: { gameId, tags },
}: {
	entry: ShelfEntry;
}): ReactNode {
	const [editing, setEditing] = useState(false);
	const edit = () => setEditing(true);
	return (
		<>
			<ChipRow>
				{tags.map((tag) => (
					<Chip
						key={tag}
						slim
						label={tag}
						aria-label={`Tag: ${tag}`}
						onPress={edit}
					/>
				))}
				<Chip
					slim
					icon="plus"
					label={tags.length > 0 ? "" : "Add tag"}
					aria-label="Add tag"
					onPress={edit}
				/>
			</ChipRow>
			{editing && (
				<TagGamesSheet gameIds={[gameId]} onClose={() => setEditing(false)} />
			)}
		</>
	);
}
