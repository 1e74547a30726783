import { useState, type ReactNode } from "react";
import { sessionState } from "@/lib/session/session-state";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInScreen(): ReactNode {
	const [expiredEmail] = useState(sessionState.get()?.email);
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
