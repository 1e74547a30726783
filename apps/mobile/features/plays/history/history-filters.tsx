import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@lidlift/ui/chip";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { SearchField } from "@lidlift/ui/search-field";
import { PlayFilterBar } from "../filter/play-filter-bar";
import type { PlaysContentProps } from "../use-plays-params";

interface HistoryFiltersProps extends PlaysContentProps {
	onSearchFocusChange: (isFocused: boolean) => void;
}

export function HistoryFilters({
	params,
	change,
	plays,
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
			<PlayFilterBar
				params={params}
				change={change}
				plays={plays}
				leading={
					!searching && (
						<Chip
							icon="magnify"
							label=""
							aria-label="Search"
							onPress={() => setAsked(true)}
						/>
					)
				}
			/>
		</View>
	);
}
