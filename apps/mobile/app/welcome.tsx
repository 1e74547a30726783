import type { ReactNode } from "react";
import { SessionGuard } from "@/features/navigation/session-guard";
import { WelcomeScreen } from "@/features/sign-in/welcome-screen";

export default function Welcome(): ReactNode {
	return (
		<SessionGuard stage="needsProfile">
			<WelcomeScreen />
		</SessionGuard>
	);
}
