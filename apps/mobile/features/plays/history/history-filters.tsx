import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@lidlift/ui/chip";
import { ChipRow } from "@lidlift/ui/chip-row";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { SearchField } from "@lidlift/ui/search-field";
import { useLibrary } from "@/lib/library/use-library";
import type { PlaysViewProps } from "../use-plays-params";
import { ChoiceSheet } from "./choice-sheet";
import { facets, type Facet } from "./facets";

function FacetChip({
	facet,
	params,
	change,
}: PlaysViewProps & { facet: Facet }): ReactNode {
	const library = useLibrary();
	const [open, setOpen] = useState(false);
	const value = params[facet.param];
	const needed = open || value !== "";
	const choices = useMemo(
		() => (needed ? facet.choices(library) : []),
		[facet, library, needed],
	);
	const chosen = choices.find((choice) => choice.value === value);
	return (
		<>
			<Chip
				dropdown
				label={chosen?.name ?? facet.label}
				selected={value !== ""}
				className="max-w-[220px]"
				onPress={() => setOpen(true)}
			/>
			{open && (
				<ChoiceSheet
					title={facet.label}
					choices={[
						{ value: "", name: facet.all, playCount: library.plays.length },
						...choices,
					]}
					value={value}
					onChoose={(choice) => change({ [facet.param]: choice })}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
}

interface HistoryFiltersProps extends PlaysViewProps {
	onSearchFocusChange: (isFocused: boolean) => void;
}

export function HistoryFilters({
	params,
	change,
	onSearchFocusChange,
}: HistoryFiltersProps): ReactNode {
	const [asked, setAsked] = useState(false);
	const searching = useWide() || asked || params.q !== "";
	return (
		<View className="gap-1.5">
			{searching && (
				<SearchField
					label="Search plays"
					placeholder="Game, player, place or note"
					autoFocus={asked}
					value={params.q}
					onChangeText={(q) => change({ q })}
					onFocus={() => {
						setAsked(true);
						onSearchFocusChange(true);
					}}
					onBlur={() => onSearchFocusChange(false)}
				/>
			)}
			<ChipRow scroll>
				{!searching && (
					<Chip icon="magnify" label="Search" onPress={() => setAsked(true)} />
				)}
				{facets.map((facet) => (
					<FacetChip
						key={facet.param}
						facet={facet}
						params={params}
						change={change}
					/>
				))}
			</ChipRow>
		</View>
	);
}
