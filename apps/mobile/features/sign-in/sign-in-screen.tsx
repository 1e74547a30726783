import { useStore } from "@lidlift/ui/lib/store";
import { useState, type ReactNode } from "react";
import { sessionState } from "@/lib/session/session-state";
import { useExpiredSessionCleanup } from "@/lib/session/use-expired-session-cleanup";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInScreen(): ReactNode {
	useExpiredSessionCleanup();
	const expiredEmail = useStore(sessionState)?.email;
	const [typed, setTyped] = useState(expiredEmail ?? "");
	const [sentTo, setSentTo] = useState<string>();

	if (sentTo)
		return (
			<CodeStep email={sentTo} onChangeEmail={() => setSentTo(undefined)} />
		);
	return (
		<EmailStep
			value={typed}
			onChange={setTyped}
			onSent={setSentTo}
			expired={expiredEmail !== undefined}
		/>
	);
}
