import type { ReactNode } from "react";
import { AppearanceGuard } from "@/features/navigation/appearance-guard";
import { SessionGuard } from "@/features/navigation/session-guard";
import { WelcomeScreen } from "@/features/sign-in/welcome-screen";

export default function Welcome(): ReactNode {
	return (
		<SessionGuard stage="needsProfile">
			<AppearanceGuard>
				<WelcomeScreen />
			</AppearanceGuard>
		</SessionGuard>
	);
}
