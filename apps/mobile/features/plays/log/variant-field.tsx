import { memo, useMemo } from "react";
import { suggestVariants } from "@lidlift/forms/play/suggestions";
import type { PlayForm } from "@lidlift/forms/play/use-play-form";
import { SuggestionField } from "./suggestion-field";
import { useGamePlays } from "./use-game-plays";

interface VariantFieldProps {
	gameId: string;
	variant: string;
	error: string | undefined;
	change: PlayForm["change"];
	onFocus: () => void;
}

export const VariantField = memo(function VariantField({
	gameId,
	variant,
	change,
	...field
}: VariantFieldProps) {
	const gamePlays = useGamePlays(gameId);
	const suggestions = useMemo(
		() => suggestVariants(gamePlays).map((name) => ({ name })),
		[gamePlays],
	);
	return (
		<SuggestionField
			{...field}
			label="Variant"
			placeholder="Map, scenario or difficulty"
			value={variant}
			suggestions={suggestions}
			onChangeText={(text) => change({ variant: text })}
		/>
	);
});
