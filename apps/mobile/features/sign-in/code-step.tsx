import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { signInCode } from "@lidlift/core/sign-in/routes";
import { Button } from "@lidlift/ui/button";
import { showToast } from "@lidlift/ui/lib/toast";
import { useHardwareBack } from "@lidlift/ui/lib/use-hardware-back";
import { TextButton } from "@lidlift/ui/text-button";
import { TextField } from "@lidlift/ui/text-field";
import { signInWithCode } from "@/lib/session";
import { Entrance } from "./entrance";
import { clearPendingCode, type PendingCode } from "./pending-code";
import { useSendCode } from "./use-send-code";

export function CodeStep({
	email,
	isForProvider,
	linkToken,
	onResent,
	onChangeEmail,
}: PendingCode & {
	onResent: () => void;
	onChangeEmail: () => void;
}): ReactNode {
	useHardwareBack(onChangeEmail);
	const [code, setCode] = useState("");
	const signIn = useMutation({
		mutationFn: (digits: string) => signInWithCode(email, digits, linkToken),
		onSuccess: clearPendingCode,
	});
	const resend = useSendCode(() => {
		onResent();
		setCode("");
		signIn.reset();
		showToast("A new code is on its way");
	});

	function submit(digits: string) {
		if (signIn.isPending) return;
		resend.reset();
		signIn.mutate(digits);
	}

	function type(text: string) {
		const digits = text.replace(/\D/g, "");
		setCode(digits);
		if (digits !== code && signInCode.safeParse(digits).success) submit(digits);
	}

	return (
		<Entrance
			pageTitle="Sign in"
			heading="Check your email"
			message={`We sent a six-digit code to ${email}.${isForProvider ? " It confirms that the address is yours, so next time you won't need one." : ""}`}
		>
			<TextField
				label="Code"
				value={code}
				onChangeText={type}
				onSubmitEditing={() => submit(code)}
				error={(resend.error ?? signIn.error)?.message}
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				inputClassName="font-mono-bold text-[24px] tracking-[8px]"
			/>
			<Button
				label="Sign in"
				variant="primary"
				busy={signIn.isPending}
				onPress={() => submit(code)}
			/>
			<View className="flex-row flex-wrap justify-between gap-x-4">
				<TextButton
					label="Send a new code"
					disabled={resend.isPending}
					onPress={() => resend.mutate(email)}
				/>
				<TextButton
					label="Use another address"
					tone="muted"
					onPress={onChangeEmail}
				/>
			</View>
		</Entrance>
	);
}
