import type { ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import type { Filters } from "@lidlift/core/shelf/filters";
import type { TagCount } from "@lidlift/core/shelf/tag-counts";
import { Chip } from "@lidlift/ui/chip";
import { FilterBar } from "@/features/shelf/filter-bar";
import type { FriendShelfViewState } from "./use-friend-shelf-view";

interface FriendShelfFiltersProps extends FriendShelfViewState {
	tags: readonly TagCount[];
	wishlistedCount: number;
}

export function FriendShelfFilters({
	tags,
	wishlistedCount,
	view,
	updateView,
}: FriendShelfFiltersProps): ReactNode {
	function handleChange(filters: Filters, changedKey: keyof Filters) {
		const hasDefaultPlayers =
			view.hasDefaultPlayers && changedKey !== "players";
		updateView({ filters, hasDefaultPlayers });
	}

	return (
		<FilterBar
			filters={view.filters}
			tags={tags.length > 0 ? tags : undefined}
			onChange={handleChange}
			onClear={() =>
				updateView({
					filters: {},
					hasDefaultPlayers: false,
					isWishlistOnly: false,
				})
			}
			activeToggleCount={Number(view.isWishlistOnly)}
		>
			{wishlistedCount > 0 && (
				<Chip
					icon="heart-outline"
					label={`${formatCount(wishlistedCount)} on your wishlist`}
					selected={view.isWishlistOnly}
					onPress={() =>
						updateView({ isWishlistOnly: !view.isWishlistOnly, region: null })
					}
				/>
			)}
		</FilterBar>
	);
}
