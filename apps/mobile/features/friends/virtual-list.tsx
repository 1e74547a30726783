import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";

// A filter change must not anchor the scroll position to a row that was visible.
const SCROLL_ANCHORING = { disabled: true };
const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

/** Extends into the screen's padding, so that the scroll bar does not cover the rows. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
	return (
		<View className="-mx-4 flex-1">
			<FlashList
				contentContainerStyle={CONTENT_PADDING}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
				{...props}
			/>
		</View>
	);
}
