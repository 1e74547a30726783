import type { ReactNode } from "react";
import { AppearanceGuard } from "@/features/navigation/appearance-guard";
import { SessionGuard } from "@/features/navigation/session-guard";
import { SignInScreen } from "@/features/sign-in/sign-in-screen";

export default function SignIn(): ReactNode {
	return (
		<SessionGuard stage="signedOut">
			<AppearanceGuard>
				<SignInScreen />
			</AppearanceGuard>
		</SessionGuard>
	);
}
