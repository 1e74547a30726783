import type { ReactNode } from "react";
import type { OverlapRegion } from "@lidlift/core/friends/overlap";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import type { FriendShelfViewState } from "./use-friend-shelf-view";

interface EmptyRegionProps extends FriendShelfViewState {
	friendName: string;
	/** The region's games that the filters exclude. */
	hiddenCount: number;
}

const NO_FILTERS = {
	query: "",
	filters: {},
	hasDefaultPlayers: false,
	isWishlistOnly: false,
};

function getEmptyText(region: OverlapRegion | null, friendName: string) {
	switch (region) {
		case "both":
			return {
				title: "No games in common yet",
				message: "Games that you both own will show up here.",
			};
		case "mine":
			return {
				title: "Nothing only you own",
				message: `You have no game that ${friendName} doesn't have too.`,
			};
		case "theirs":
			return {
				title: `Nothing only ${friendName} owns`,
				message: `${friendName} has no game that you don't have too.`,
			};
		case null:
			return {
				title: `${friendName}'s shelf is empty`,
				message: "Their games will show up here as they add them.",
			};
	}
}

export function EmptyRegion({
	friendName,
	hiddenCount,
	view: { region },
	updateView,
}: EmptyRegionProps): ReactNode {
	if (hiddenCount > 0) {
		const games = plural(hiddenCount, "game");
		return (
			<EmptyState
				title="Hidden by filters"
				message={
					region === "both"
						? `You have ${games} in common, but none that fits the filters.`
						: `This list has ${games}, but none that fits the filters.`
				}
			>
				<Button
					label="Clear filters"
					icon="filter-off-outline"
					onPress={() => updateView(NO_FILTERS)}
				/>
			</EmptyState>
		);
	}
	return (
		<EmptyState {...getEmptyText(region, friendName)}>
			<Button
				label={region ? `See ${friendName}'s games` : "See what you can bring"}
				onPress={() => updateView({ region: region ? null : "mine" })}
			/>
		</EmptyState>
	);
}
