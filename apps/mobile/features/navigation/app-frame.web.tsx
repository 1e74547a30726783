import type { ReactNode } from "react";
import { View } from "react-native";
import { useWide } from "@lidlift/ui/lib/use-wide";
import { BottomBar } from "./bottom-bar";
import { SideRail } from "./side-rail";

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
	const wide = useWide();
	return (
		<View className={wide ? "flex-1 flex-row" : "flex-1"}>
			{wide && <SideRail />}
			<View role="main" className="flex-1">
				{children}
			</View>
			{!wide && <BottomBar />}
		</View>
	);
}
