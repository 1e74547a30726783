import { createContext, use, useState, type ReactElement } from "react";
import {
	Platform,
	RefreshControl,
	type RefreshControlProps,
} from "react-native";
import { useColors } from "../lib/theme";

/** What a pull on any `ScrollArea` or `VirtualList` below runs. It must not reject. Null disables the gesture. */
export const RefreshContext = createContext<(() => Promise<void>) | null>(null);

export function useRefreshControl():
	ReactElement<RefreshControlProps> | undefined {
	const refreshData = use(RefreshContext);
	const colors = useColors();
	const [isRefreshing, setIsRefreshing] = useState(false);
	// react-native-web does not implement the gesture.
	if (!refreshData || Platform.OS === "web") return undefined;

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={() => {
				setIsRefreshing(true);
				void refreshData().finally(() => setIsRefreshing(false));
			}}
			tintColor={colors.muted}
			colors={[colors.accent]}
			progressBackgroundColor={colors.raised}
		/>
	);
}
