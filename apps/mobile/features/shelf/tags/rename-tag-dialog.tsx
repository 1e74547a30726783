import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import { tagKey } from "@lidlift/core/shelf/tags";
import { plural } from "@lidlift/core/words";
import { Dialog } from "@lidlift/ui/dialog";
import { TextField } from "@lidlift/ui/text-field";
import { useEdit } from "@/lib/library/use-edit";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { splitTags } from "./split-tags";
import { useShelfTags } from "./use-shelf-tags";

interface RenameTagDialogProps extends TagCount {
	onRenamed: (change: { from: string; to: string }) => void;
	onClose: () => void;
}

export function RenameTagDialog({
	tag: from,
	count,
	onRenamed,
	onClose,
}: RenameTagDialogProps): ReactNode {
	const edit = useEdit();
	const [typed, setTyped] = useState(from);
	const other = useShelfTags().find(
		({ tag }) =>
			tagKey(tag) !== tagKey(from) && tagKey(tag) === tagKey(typed.trim()),
	);
	const rename = useMutation({
		async mutationFn() {
			if (splitTags(typed).length > 1)
				throw new Error("A comma separates tags. Enter one name.");
			const body = { from, to: other?.tag ?? typed.trim() };
			await edit("renameTag", { body });
			onRenamed(body);
		},
		onSuccess: onClose,
	});

	return (
		<Dialog
			open
			title={`Rename “${from}”`}
			message={`It changes on ${plural(count, "game")}.`}
			confirmLabel={other ? "Merge" : "Rename"}
			onConfirm={() => rename.mutate()}
			onClose={onClose}
		>
			<TextField
				label="New name"
				value={typed}
				onChangeText={resetErrorOnChange(rename, setTyped)}
				onSubmitEditing={() => rename.mutate()}
				error={rename.error?.message}
				hint={
					other &&
					`“${other.tag}” already exists. The two become one tag, for good.`
				}
				autoCapitalize="none"
				autoFocus
			/>
		</Dialog>
	);
}
