import { memo, useMemo } from "react";
import { View } from "react-native";
import { suggestByName } from "@lidlift/core/plays/guests";
import { listPastPlaces } from "@lidlift/core/plays/habits";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { TextField } from "@lidlift/ui/text-field";
import { useLibrary } from "@/lib/library/use-library";

interface PlaceFieldProps {
	place: string;
	error: string | undefined;
	change: PlayForm["change"];
	onFocus: () => void;
}

const MOST_SUGGESTIONS = 4;

export const PlaceField = memo(function PlaceField({
	place,
	error,
	change,
	onFocus,
}: PlaceFieldProps) {
	const { account, plays } = useLibrary();
	const known = useMemo(
		() => listPastPlaces(plays, account.profile.id).map((name) => ({ name })),
		[plays, account],
	);
	const suggestions = suggestByName(known, place)
		.filter(({ name }) => name !== place)
		.slice(0, MOST_SUGGESTIONS);
	return (
		<View className="gap-1">
			<TextField
				label="Place"
				placeholder="Optional"
				value={place}
				error={error}
				onChangeText={(typed) => change({ place: typed })}
				onFocus={onFocus}
			/>
			<ChipRow>
				{suggestions.map(({ name }) => (
					<Chip
						key={name}
						label={name}
						icon="map-marker-outline"
						onPress={() => change({ place: name })}
					/>
				))}
			</ChipRow>
		</View>
	);
});
