import { useState, type ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { nameKeyOf } from "@lidlift/core/games/name-keys";
import type { ShelfLists } from "@lidlift/core/shelf/shelf-lists";
import { Button } from "@lidlift/ui/button";
import { IconButton } from "@lidlift/ui/icon-button";
import { useHardwareBack } from "@lidlift/ui/lib/use-hardware-back";
import { useNarrow } from "@lidlift/ui/lib/use-narrow";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { Screen } from "@lidlift/ui/screen";
import { SearchField } from "@lidlift/ui/search-field";
import { SyncIndicator } from "@/features/sync/sync-indicator";
import { listNames } from "../statuses";
import { SelectionActions } from "./selection-actions";
import { SelectionBar } from "./selection-bar";
import { ShelfList } from "./shelf-list";
import { useSelection } from "./use-selection";
import type { ShelfLayout } from "./use-shelf-layout";
import { useShelfView } from "./use-shelf-view";

export function FilledShelf({
	lists,
	layout,
}: {
	lists: ShelfLists;
	layout: ShelfLayout;
}): ReactNode {
	const wide = useWide();
	const isNarrow = useNarrow();
	const shelf = useShelfView(lists);
	const selection = useSelection();
	const { status, query } = shelf.view;
	const [searchOpened, setSearchOpened] = useState(false);
	const searching = searchOpened || query !== "";
	const { ids } = selection;
	// Bulk actions must not reach a game that a filter or the search hides.
	const selected =
		ids &&
		shelf.matches.map(({ game }) => game).filter(({ id }) => ids.has(id));

	function search(text: string | null) {
		setSearchOpened(text !== null);
		shelf.changeView({ query: text ?? "" });
	}

	useHardwareBack(searching && !ids ? () => search(null) : undefined);

	// Normalizing 2,000 names would otherwise delay the first keystroke's results.
	function cacheNameKeys() {
		for (const { game } of shelf.listed) nameKeyOf(game);
	}

	const searchField = (
		<SearchField
			label={`Search ${listNames[status]}`}
			value={query}
			onChangeText={search}
			onFocus={cacheNameKeys}
			autoFocus={searchOpened && !wide}
			className={wide ? "w-[280px]" : undefined}
		/>
	);

	const actions = (
		<>
			<SyncIndicator />
			{wide ? (
				searchField
			) : (
				<IconButton
					outlined
					icon={searching ? "close" : "magnify"}
					label={searching ? "Close search" : "Search"}
					onPress={() => search(searching ? null : "")}
				/>
			)}
			<Button
				label={isNarrow ? "Add" : "Add game"}
				aria-label="Add game"
				icon="plus"
				variant={wide ? "outline" : "primary"}
				href={status === "owned" ? "/add-game" : "/add-game?list=wishlist"}
				className="gap-1.5 px-3"
			/>
		</>
	);

	return (
		<Screen
			nav="tab"
			width="full"
			title={selected ? `${formatCount(selected.length)} selected` : "Shelf"}
			actions={
				selected ? (
					<SelectionActions shelf={shelf} selection={selection} />
				) : (
					actions
				)
			}
			footer={
				selected && (
					<SelectionBar
						games={selected}
						status={status}
						onDone={() => selection.select(null)}
					/>
				)
			}
		>
			{searching && !wide && searchField}
			<ShelfList shelf={shelf} layout={layout} selection={selection} />
		</Screen>
	);
}
