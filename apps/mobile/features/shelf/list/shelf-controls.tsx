import type { ReactNode } from "react";
import { View } from "react-native";
import { shelfToggles, type ShelfToggle } from "@lidlift/core/shelf/shelf-view";
import { Chip } from "@lidlift/ui/chip";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Segmented } from "@lidlift/ui/segmented";
import { FilterBar } from "../filter-bar";
import { statusOptions } from "../statuses";
import { FirstPlayPrompt } from "./first-play-prompt";
import type { ViewedShelf } from "./use-shelf-view";

const toggleLabels: Record<ShelfToggle, string> = {
	favorites: "Favorites",
	unplayed: "Never played",
	base: "Hide expansions",
	lent: "Lent out",
	trade: "For trade",
};

export function ShelfControls({
	shelf: { view, changeView, counts, listed, tags },
}: {
	shelf: ViewedShelf;
}): ReactNode {
	const wide = useWide();

	function flip(flipped: ShelfToggle) {
		changeView({
			only: shelfToggles.filter(
				(toggle) => view.only.includes(toggle) !== (toggle === flipped),
			),
		});
	}

	return (
		<>
			<View className={wide ? "flex-row items-start gap-4" : "gap-2.5"}>
				<Segmented
					label="List"
					options={statusOptions.map((option) => ({
						...option,
						count: counts[option.value],
					}))}
					value={view.status}
					onChange={(status) => changeView({ status })}
					className={wide ? "w-[272px]" : undefined}
				/>
				{listed.length > 0 && (
					<View className={wide ? "flex-1" : undefined}>
						<FilterBar
							filters={view.filters}
							onChange={(filters) => changeView({ filters })}
							onClear={() => changeView({ filters: {}, only: [] })}
							activeToggleCount={view.only.length}
							tags={tags}
						>
							{shelfToggles.map((toggle) => (
								<Chip
									key={toggle}
									label={toggleLabels[toggle]}
									selected={view.only.includes(toggle)}
									onPress={() => flip(toggle)}
								/>
							))}
						</FilterBar>
					</View>
				)}
			</View>
			{view.status === "owned" && listed.length > 0 && <FirstPlayPrompt />}
		</>
	);
}
