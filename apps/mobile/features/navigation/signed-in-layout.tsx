import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { AppFrame } from "./app-frame";
import { SessionGuard } from "./session-guard";

export function SignedInLayout(): ReactNode {
	return (
		<SessionGuard stage="signedIn">
			<AppFrame>
				<Stack screenOptions={{ headerShown: false }}>
					<Stack.Screen name="(tabs)" />
				</Stack>
			</AppFrame>
		</SessionGuard>
	);
}
