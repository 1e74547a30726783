import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatCount } from "@lidlift/core/formats";
import type { ShelfGame } from "@lidlift/core/shelf/shelf-games";
import { shelfOrders, type ShelfOrder } from "@lidlift/core/shelf/sorting";
import { renameTag } from "@lidlift/core/shelf/tags";
import { plural } from "@lidlift/core/words";
import { IconButton } from "@lidlift/ui/icon-button";
import { cn } from "@lidlift/ui/lib/cn";
import { useNarrow } from "@lidlift/ui/lib/use-narrow";
import { MenuSheet } from "@lidlift/ui/menu-sheet";
import { OptionSheet } from "@lidlift/ui/option-sheet";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { useToday } from "@/lib/use-today";
import { PickSheet } from "../pick-sheet";
import { ManageTagsSheet } from "../tags/manage-tags-sheet";
import { UnknownNote } from "../unknown-note";
import { describePlays } from "./describe-plays";
import type { ShelfLayout } from "./use-shelf-layout";
import type { ViewedShelf } from "./use-shelf-view";

interface ShelfSummaryProps {
	shelf: ViewedShelf;
	layout: ShelfLayout;
	onSelect: () => void;
}

const orderLabels: Record<ShelfOrder, string> = {
	name: "Name",
	added: "Added",
	rating: "Rating",
	lastPlayed: "Last played",
	mostPlayed: "Most played",
	priority: "Priority",
};

const orderOptions = shelfOrders.map((value) => ({
	value,
	label: orderLabels[value],
}));

/** How many games are in view, and what can be done with them as a whole. */
export function ShelfSummary({
	shelf,
	layout,
	onSelect,
}: ShelfSummaryProps): ReactNode {
	const today = useToday();
	const {
		view,
		changeView,
		listed,
		listedCounts,
		matches,
		matchCounts,
		unknown,
	} = shelf;
	const isNarrow = useNarrow();
	const [open, setOpen] = useState<"pick" | "sort" | "menu" | "tags">();
	const close = () => setOpen(undefined);
	const playableGames = shelf.groups
		.filter(
			({ item, requiredExpansion }) =>
				!item.game.isExpansion && !item.isAway && !requiredExpansion?.isAway,
		)
		.map(({ item }) => item);
	const isFiltered = matches.length < listed.length;

	function describePick(item: ShelfGame): string {
		const expansion = shelf.groups.find(
			(group) => group.item === item,
		)?.requiredExpansion;
		return expansion
			? `Needs ${expansion.game.name}`
			: describePlays(item, today);
	}

	function updateTagFilter(change: { from: string; to: string | null }) {
		const { tags } = renameTag(
			{ tags: [...(view.filters.tags ?? [])] },
			change,
		);
		changeView({ filters: { ...view.filters, tags } });
	}

	return (
		<View>
			<View className={cn("flex-row items-center", !isNarrow && "gap-3")}>
				<View aria-live="polite" className="flex-1">
					<Text variant="label">
						{matchCounts.games < listedCounts.games
							? `${formatCount(matchCounts.games)} of `
							: ""}
						{plural(listedCounts.games, "game")}
					</Text>
					{matchCounts.expansions > 0 && (
						<Text variant="label">
							{plural(matchCounts.expansions, "expansion")}
						</Text>
					)}
				</View>
				{view.status === "owned" && playableGames.length > 0 && (
					<TextButton
						label="Pick for me"
						icon="dice-multiple"
						onPress={() => setOpen("pick")}
						className="max-w-[36%]"
					/>
				)}
				<TextButton
					label={orderLabels[view.order]}
					aria-label={`Sort: ${orderLabels[view.order]}`}
					hideLabel={isNarrow}
					icon="sort"
					tone="muted"
					onPress={() => setOpen("sort")}
				/>
				<IconButton
					icon="dots-vertical"
					label="Shelf options"
					tone="muted"
					onPress={() => setOpen("menu")}
					className={isNarrow ? "-mr-3" : "-mx-3"}
				/>
			</View>
			<UnknownNote count={unknown} filters={view.filters} />

			{open === "pick" && (
				<PickSheet
					title="Pick for me"
					items={playableGames}
					noteOf={describePick}
					onClose={close}
				/>
			)}
			{open === "tags" && (
				<ManageTagsSheet onTagChange={updateTagFilter} onClose={close} />
			)}
			<OptionSheet
				open={open === "sort"}
				title="Sort by"
				options={orderOptions.filter(
					({ value }) => value !== "priority" || view.status === "wishlist",
				)}
				value={view.order}
				onChange={(order) => changeView({ order })}
				onClose={close}
			/>
			<MenuSheet
				open={open === "menu"}
				title="Shelf options"
				onClose={close}
				items={[
					layout.columns > 1
						? {
								label: "Show as a list",
								icon: "view-list-outline",
								onPress: layout.toggle,
							}
						: {
								label: "Show as a grid",
								icon: "view-grid-outline",
								onPress: layout.toggle,
							},
					{
						label: "Select games",
						hint: "Tag, move or remove several at once.",
						icon: "checkbox-multiple-outline",
						onPress: onSelect,
					},
					{
						label: "Manage tags",
						hint: "Rename or delete a tag everywhere.",
						icon: "tag-outline",
						onPress: () => setOpen("tags"),
					},
					{
						label: "Copies and loans",
						hint: "Cost per play, preorders and games you used to own.",
						icon: "package-variant-closed",
						onPress: () => router.push("/copies"),
					},
					{
						label: "Share a link",
						hint: "Show your games or gift ideas to anyone.",
						icon: "share-variant-outline",
						onPress: () => router.push("/links"),
					},
					isFiltered && {
						label: "Show all games",
						hint: "Clear every filter.",
						icon: "filter-off-outline",
						onPress: shelf.showAll,
					},
				]}
			/>
		</View>
	);
}
