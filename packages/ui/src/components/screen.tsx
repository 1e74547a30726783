import { use, type ReactNode, type Ref } from "react";
import {
	KeyboardAvoidingView,
	Platform,
	View,
	type ScrollView,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cn } from "../lib/cn";
import { useDocumentTitle } from "../lib/use-document-title";
import { useWide } from "../lib/use-wide";
import { RefreshContext } from "./pull-to-refresh";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { ScrollArea } from "./scroll-area";

const widths = {
	narrow: "max-w-[680px]",
	regular: "max-w-[1120px]",
	full: "max-w-[1680px]",
};

interface ScreenProps extends ScreenHeaderProps {
	/** Leave it off where the child is a list that scrolls by itself. */
	scroll?: boolean;
	scrollRef?: Ref<ScrollView>;
	/** False for a form or a static page, where a pull has nothing to reload. */
	refreshable?: boolean;
	width?: keyof typeof widths;
	/** A row that stays at the bottom, above the keyboard. */
	footer?: ReactNode;
	children?: ReactNode;
}

export function Screen({
	scroll,
	scrollRef,
	refreshable = true,
	width = "regular",
	footer,
	children,
	...header
}: ScreenProps): ReactNode {
	useDocumentTitle(header.title);
	const insets = useSafeAreaInsets();
	const refreshData = use(RefreshContext);
	const wide = useWide();
	const column = cn(
		"w-full self-center",
		widths[width],
		wide ? "px-8" : "px-4",
	);
	// Only on iOS does the tab bar float over the screen and count as its bottom inset.
	const aboveTabBar = header.nav === "tab" && Platform.OS !== "ios";

	return (
		<View
			className="flex-1 bg-background"
			style={{
				paddingTop: insets.top,
				paddingLeft: insets.left,
				paddingRight: insets.right,
				paddingBottom: aboveTabBar ? 0 : insets.bottom,
			}}
		>
			<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
				<View className={cn(column, wide ? "pb-4 pt-6" : "py-3")}>
					<ScreenHeader {...header} />
				</View>
				<RefreshContext value={refreshable ? refreshData : null}>
					{scroll ? (
						<ScrollArea ref={scrollRef} className={cn(column, "pb-8")}>
							{children}
						</ScrollArea>
					) : (
						<View className={cn(column, "flex-1 gap-3")}>{children}</View>
					)}
				</RefreshContext>
				{footer ? (
					<View className="border-t border-line bg-card">
						<View className={cn(column, "flex-row items-center gap-2.5 py-3")}>
							{footer}
						</View>
					</View>
				) : null}
			</KeyboardAvoidingView>
		</View>
	);
}
