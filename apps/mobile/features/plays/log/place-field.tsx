import { memo, useMemo } from "react";
import { listPastPlaces } from "@lidlift/core/plays/habits";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { useLibrary } from "@/lib/library/use-library";
import { SuggestionField, type Suggestion } from "./suggestion-field";

interface PlaceFieldProps {
	place: string;
	error: string | undefined;
	change: PlayForm["change"];
	onFocus: () => void;
}

export const PlaceField = memo(function PlaceField({
	place,
	change,
	...field
}: PlaceFieldProps) {
	const { account, plays } = useLibrary();
	const suggestions = useMemo(
		() =>
			listPastPlaces(plays, account.profile.id).map((name): Suggestion => ({
				name,
				icon: "map-marker-outline",
			})),
		[plays, account],
	);
	return (
		<SuggestionField
			{...field}
			label="Place"
			value={place}
			suggestions={suggestions}
			onChangeText={(text) => change({ place: text })}
		/>
	);
});
