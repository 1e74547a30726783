import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
	return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
