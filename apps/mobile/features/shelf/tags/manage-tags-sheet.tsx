import { useState, type ReactNode } from "react";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import { tagKey } from "@lidlift/core/shelf/tags";
import { plural } from "@lidlift/core/words";
import { EmptyState } from "@lidlift/ui/empty-state";
import { IconButton } from "@lidlift/ui/icon-button";
import { showToast } from "@lidlift/ui/lib/toast";
import { ListRow } from "@lidlift/ui/list-row";
import { Sheet } from "@lidlift/ui/sheet";
import { VirtualList } from "@lidlift/ui/virtual-list";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { toastFailure } from "@/lib/toast-failure";
import { RenameTagDialog } from "./rename-tag-dialog";
import { useShelfTags } from "./use-shelf-tags";

export function ManageTagsSheet({
	onTagChange,
	onClose,
}: {
	/** `to` is null for a deleted tag. */
	onTagChange: (change: { from: string; to: string | null }) => void;
	onClose: () => void;
}): ReactNode {
	const edit = useEdit();
	const shelf = useLibrary((library) => library.shelf);
	const tags = useShelfTags();
	const [renaming, setRenaming] = useState<TagCount>();

	async function deleteTag(tag: string) {
		const gameIds = [...shelf.values()]
			.filter((entry) => entry.tags.map(tagKey).includes(tagKey(tag)))
			.map(({ gameId }) => gameId);
		const body = { from: tag, to: null };
		if (!(await toastFailure(edit("renameTag", { body })))) return;
		onTagChange(body);
		showToast(`Took “${tag}” off ${plural(gameIds.length, "game")}`, {
			onUndo: () =>
				toastFailure(
					edit("updateShelf", { body: { gameIds, addTags: [tag] } }),
				),
		});
	}

	return (
		<Sheet open tall title="Manage tags" onClose={onClose}>
			<VirtualList
				data={tags}
				ListEmptyComponent={
					<EmptyState
						icon="tag-outline"
						title="No tags yet"
						message="Open a game, or select several, to give them a tag."
					/>
				}
				renderItem={({ item }) => (
					<ListRow
						title={item.tag}
						subtitle={plural(item.count, "game")}
						actions={
							<>
								<IconButton
									icon="pencil-outline"
									tone="muted"
									label={`Rename ${item.tag}`}
									onPress={() => setRenaming(item)}
								/>
								<IconButton
									icon="trash-can-outline"
									tone="muted"
									label={`Delete ${item.tag}`}
									onPress={() => deleteTag(item.tag)}
								/>
							</>
						}
					/>
				)}
			/>
			{renaming && (
				<RenameTagDialog
					{...renaming}
					onRenamed={onTagChange}
					onClose={() => setRenaming(undefined)}
				/>
			)}
		</Sheet>
	);
}
