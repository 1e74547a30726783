import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { countTags } from "@lidlift/core/shelf/tag-counts";
import { tagKey } from "@lidlift/core/shelf/tags";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { FieldError } from "@lidlift/ui/field-error";
import { Sheet } from "@lidlift/ui/sheet";
import { TextField } from "@lidlift/ui/text-field";
import { useEdit } from "@/lib/library/use-edit";
import { useLibrary } from "@/lib/library/use-library";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { splitTags } from "./split-tags";
import { TagChips } from "./tag-chips";
import { useShelfTags } from "./use-shelf-tags";

/** A tag shows as chosen when every one of the games has it. */
export function TagGamesSheet({
	gameIds,
	onClose,
}: {
	gameIds: string[];
	onClose: () => void;
}): ReactNode {
	const edit = useEdit();
	const shelf = useLibrary((library) => library.shelf);
	// As they stood on opening, so that chips don't change places under a finger.
	const [offered] = useState(useShelfTags());
	const [typed, setTyped] = useState("");
	const change = useMutation({
		mutationFn: (tags: { addTags: string[] } | { removeTags: string[] }) =>
			edit("updateShelf", { body: { gameIds, ...tags } }),
	});

	const shared = countTags(gameIds.flatMap((id) => shelf.get(id) ?? []))
		.filter(({ count }) => count === gameIds.length)
		.map(({ tag }) => tag);

	function addTyped(then?: () => void) {
		const addTags = splitTags(typed).map(
			(text) =>
				offered.find(({ tag }) => tagKey(tag) === tagKey(text))?.tag ?? text,
		);
		if (addTags.length === 0) return then?.();
		setTyped("");
		change.mutate(
			{ addTags },
			{ onSuccess: then, onError: () => setTyped(typed) },
		);
	}

	return (
		<Sheet
			open
			title={
				gameIds.length === 1 ? "Tags" : `Tag ${plural(gameIds.length, "game")}`
			}
			onClose={onClose}
			footer={
				<Button
					label="Done"
					variant="primary"
					onPress={() => addTyped(onClose)}
					className="flex-1"
				/>
			}
		>
			<View className="flex-row items-end gap-2">
				<TextField
					label="New tag"
					placeholder="family, party, lent out"
					value={typed}
					onChangeText={resetErrorOnChange(change, setTyped)}
					onSubmitEditing={() => addTyped()}
					blurOnSubmit={false}
					autoCapitalize="none"
					autoFocus={offered.length === 0}
					className="flex-1"
				/>
				<Button label="Add" onPress={() => addTyped()} />
			</View>
			<FieldError message={change.error?.message} />
			<TagChips
				offered={offered}
				chosen={shared}
				typed={splitTags(typed).at(-1) ?? ""}
				onAdd={(tag) => change.mutate({ addTags: [tag] })}
				onRemove={(tag) => change.mutate({ removeTags: [tag] })}
			/>
		</Sheet>
	);
}
