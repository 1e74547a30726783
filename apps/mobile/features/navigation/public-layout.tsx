import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "@lidlift/ui/lib/store";
import { SessionContext } from "@/lib/session";
import { sessionState } from "@/lib/session/session-state";
import { useHideSplash } from "@/lib/use-hide-splash";
import { AppearanceGuard } from "./appearance-guard";

function MainRegion({ children }: { children: ReactNode }): ReactNode {
	useHideSplash();
	return (
		<View role="main" className="flex-1">
			{children}
		</View>
	);
}

/** Shows its children at every stage of signing in. `SessionContext` is null for a visitor. */
export function PublicLayout({ children }: { children: ReactNode }): ReactNode {
	const state = useStore(sessionState);
	if (!state) return null;
	return (
		<SessionContext value={state.stage === "signedIn" ? state : null}>
			<AppearanceGuard>
				{/* A session change clears the query cache, and only a remount subscribes again. */}
				<MainRegion key={JSON.stringify(state)}>{children}</MainRegion>
			</AppearanceGuard>
		</SessionContext>
	);
}
