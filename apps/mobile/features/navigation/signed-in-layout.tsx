import { sheetScreenOptions } from "@lidlift/ui/sheet-screen";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { LibraryProvider } from "@/lib/library/library-provider";
import { useSession } from "@/lib/session";
import { AppFrame } from "./app-frame";
import { useCoreRoutesPreload } from "./core-routes";
import { SessionGuard } from "./session-guard";

function ScreenStack(): ReactNode {
	useCoreRoutesPreload();
	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Screen name="(tabs)" />
			<Stack.Screen name="add-game" options={sheetScreenOptions} />
		</Stack>
	);
}

function SignedInApp(): ReactNode {
	const { profile } = useSession();
	return (
		<LibraryProvider profile={profile}>
			<AppFrame>
				<ScreenStack />
			</AppFrame>
		</LibraryProvider>
	);
}

export function SignedInLayout(): ReactNode {
	return (
		<SessionGuard stage="signedIn">
			<SignedInApp />
		</SessionGuard>
	);
}
