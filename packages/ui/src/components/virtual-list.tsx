import {
	FlashList,
	type FlashListProps,
	type FlashListRef,
} from "@shopify/flash-list";
import { useDeferredValue, type ReactNode, type Ref } from "react";
import { Platform } from "react-native";
import { ListCell } from "./list-cell";
import { useRefreshControl } from "./pull-to-refresh";

// New data is shown from the current offset, instead of following a row that was in view.
const NO_SCROLL_ANCHORING = { disabled: true };

// A filter change renders every mounted row again, and FlashList's default on web is 500 px.
// Phones keep their default, which a fast fling needs to avoid blank rows.
const DRAW_DISTANCE = Platform.select({ web: 150 });

// FlashList fills the first screen in batches, each with a layout pass. Its default batch is 2 rows.
const FIRST_RENDER_PROPS = { initialDrawBatchSize: 12 };

/**
 * Cells are keyed by index. With `keyExtractor`, FlashList 2 can keep a cell past the end of data that was reordered
 * and then shortened, and throws "not enough layouts" (Shopify/flash-list#2440). Give a stateful row its own `key`.
 */
export type VirtualListProps<Item> = Omit<
	FlashListProps<Item>,
	"keyExtractor"
> & { ref?: Ref<FlashListRef<Item>> };

/** FlashList with the app's defaults. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
	const refreshControl = useRefreshControl();
	// The first paint does not wait for the rows below the screen.
	const hasOffscreenRows = useDeferredValue(true, false);
	return (
		<FlashList
			CellRendererComponent={ListCell}
			drawDistance={hasOffscreenRows ? DRAW_DISTANCE : 0}
			// react-native-web would blur the field on any scroll, a programmatic one included.
			keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
			overrideProps={FIRST_RENDER_PROPS}
			refreshControl={refreshControl}
			{...props}
		/>
	);
}
