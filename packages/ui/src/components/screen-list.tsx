import type { ReactNode } from "react";
import { View } from "react-native";
import { VirtualList, type VirtualListProps } from "./virtual-list";

const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

/** Extends into the screen's padding, so that the scroll bar does not cover the rows. */
export function ScreenList<Item>(props: VirtualListProps<Item>): ReactNode {
	return (
		<View className="-mx-4 flex-1">
			<VirtualList contentContainerStyle={CONTENT_PADDING} {...props} />
		</View>
	);
}
