import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { ScrollArea } from "@lidlift/ui/scroll-area";

export const SIDEBAR_WIDTH = 420;
/** Fits the side rail, the sidebar and a list of game rows. */
const MIN_SPLIT_WIDTH = 1160;

export function useSplitLayout(): boolean {
	return useWindowDimensions().width >= MIN_SPLIT_WIDTH;
}

interface SplitLayoutProps {
	/** False renders `children` alone, without remounting them. */
	sidebar: ReactNode;
	children: ReactNode;
}

export function SplitLayout({
	sidebar,
	children,
}: SplitLayoutProps): ReactNode {
	return (
		<View className="flex-1 flex-row gap-6">
			{sidebar && (
				<View>
					<ScrollArea className="pb-6 pr-4">
						<View style={{ width: SIDEBAR_WIDTH }} className="gap-4">
							{sidebar}
						</View>
					</ScrollArea>
				</View>
			)}
			{children}
		</View>
	);
}
