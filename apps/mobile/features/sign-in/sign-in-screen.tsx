import { useEffect, useState, type ReactNode } from "react";
import { useStore } from "@lidlift/ui/lib/store";
import { sessionState } from "@/lib/session/session-state";
import { useExpiredSessionCleanup } from "@/lib/session/use-expired-session-cleanup";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import { clearPendingCode, readPendingCodeEmail } from "./pending-code";

export function SignInScreen(): ReactNode {
	useExpiredSessionCleanup();
	const expiredEmail = useStore(sessionState)?.email;
	const [typed, setTyped] = useState(expiredEmail ?? "");
	const [sentTo, setSentTo] = useState<string>();
	const [isRestored, setIsRestored] = useState(false);

	useEffect(() => {
		void readPendingCodeEmail().then((email) => {
			if (email) setTyped(email);
			setSentTo(email);
			setIsRestored(true);
		});
	}, []);

	function changeEmail() {
		clearPendingCode();
		setSentTo(undefined);
	}

	if (!isRestored) return null;
	if (sentTo) return <CodeStep email={sentTo} onChangeEmail={changeEmail} />;
	return (
		<EmailStep
			value={typed}
			onChange={setTyped}
			onSent={setSentTo}
			expired={expiredEmail !== undefined}
		/>
	);
}
