import { memo, useMemo } from "react";
import { View } from "react-native";
import { limits } from "@lidlift/core/limits";
import { tagKey, uniteTags } from "@lidlift/core/shelf/tags";
import { readTags } from "@lidlift/forms/play/read-play";
import { suggestTags } from "@lidlift/forms/play/suggestions";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { TextField } from "@lidlift/ui/text-field";
import { useLibrary } from "@/lib/library/use-library";

interface TagsFieldProps {
	gameId: string;
	tags: string[];
	typedTag: string;
	error: string | undefined;
	change: PlayForm["change"];
	onFocus: () => void;
}

const MAX_SUGGESTION_COUNT = 8;

export const TagsField = memo(function TagsField({
	gameId,
	tags,
	typedTag,
	change,
	...field
}: TagsFieldProps) {
	const plays = useLibrary((library) => library.plays);
	const suggestions = useMemo(
		() => suggestTags(plays, gameId).slice(0, MAX_SUGGESTION_COUNT),
		[plays, gameId],
	);
	return (
		<View className="gap-1">
			<TextField
				{...field}
				label="Tags"
				placeholder="Add a tag"
				autoComplete="off"
				enterKeyHint="done"
				maxLength={limits.tagLength}
				value={typedTag}
				onChangeText={(text) => change({ typedTag: text })}
				onSubmitEditing={() =>
					change((values) => ({ tags: readTags(values), typedTag: "" }))
				}
			/>
			<ChipRow>
				{uniteTags(suggestions, tags).map((tag) => {
					const otherTags = tags.filter(
						(other) => tagKey(other) !== tagKey(tag),
					);
					const isSelected = otherTags.length < tags.length;
					return (
						<Chip
							key={tag}
							label={tag}
							selected={isSelected}
							onPress={() =>
								change({ tags: isSelected ? otherTags : [...tags, tag] })
							}
						/>
					);
				})}
			</ChipRow>
		</View>
	);
});
