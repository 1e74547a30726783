import type { ReactNode } from "react";
import { SessionGuard } from "@/features/navigation/session-guard";
import { SignInScreen } from "@/features/sign-in/sign-in-screen";

export default function SignIn(): ReactNode {
	return (
		<SessionGuard stage="signedOut">
			<SignInScreen />
		</SessionGuard>
	);
}
