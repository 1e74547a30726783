import { router, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { email } from "@lidlift/core/sign-in/routes";
import { useStore } from "@lidlift/ui/lib/store";
import { sessionState } from "@/lib/session/session-state";
import { useExpiredSessionCleanup } from "@/lib/session/use-expired-session-cleanup";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import {
	clearPendingCode,
	readPendingCode,
	storePendingCode,
	type PendingCode,
} from "./pending-code";
import type { ProviderReturn } from "./provider-return";

export function SignInScreen(): ReactNode {
	useExpiredSessionCleanup();
	const expiredEmail = useStore(sessionState)?.email;
	const { codeSentTo } = useLocalSearchParams<ProviderReturn>();
	const [providerEmail] = useState(() => email.safeParse(codeSentTo).data);
	const [typed, setTyped] = useState(expiredEmail ?? "");
	const [pendingCode, setPendingCode] = useState<PendingCode>();
	const [isRestored, setIsRestored] = useState(false);

	const showCodeStep = useCallback((sentCode: PendingCode) => {
		storePendingCode(sentCode);
		setPendingCode(sentCode);
	}, []);

	useEffect(() => {
		void readPendingCode().then((storedCode) => {
			if (providerEmail) {
				showCodeStep({ email: providerEmail, isForProvider: true });
				// A reload must not bring the step back once the user has left it.
				router.setParams({ codeSentTo: undefined, error: undefined });
			} else if (storedCode) {
				setTyped(storedCode.email);
				setPendingCode(storedCode);
			}
			setIsRestored(true);
		});
	}, [providerEmail, showCodeStep]);

	function changeEmail() {
		clearPendingCode();
		setPendingCode(undefined);
	}

	if (!isRestored) return null;
	if (pendingCode)
		return (
			<CodeStep
				{...pendingCode}
				onResent={() => storePendingCode(pendingCode)}
				onChangeEmail={changeEmail}
			/>
		);
	return (
		<EmailStep
			value={typed}
			onChange={setTyped}
			onSent={showCodeStep}
			expired={expiredEmail !== undefined}
		/>
	);
}
