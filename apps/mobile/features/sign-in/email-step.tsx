import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@lidlift/ui/button";
import { useKeyboardVisible } from "@lidlift/ui/lib/use-keyboard-visible";
import { Notice } from "@lidlift/ui/notice";
import { Text } from "@lidlift/ui/text";
import { TextField } from "@lidlift/ui/text-field";
import { getSharedContentQuery } from "@/features/links/shared-content-query";
import { LegalLinks } from "@/lib/legal-links";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { Entrance } from "./entrance";
import type { PendingCode } from "./pending-code";
import { ProviderButtons } from "./provider-buttons";
import { useSendCode } from "./use-send-code";

const FRIEND_LINK_PATH = /^\/u\/(\w{2,30})(?:\?|$)/;
const INVITE_TOKEN = /[?&]invite=(\w+)/;

/** The owner of the friend link that led to sign-in: their display name, or their handle if the link has no valid token. */
function useInviterName(): string | undefined {
	const destination = String(useLocalSearchParams().next);
	const handle = FRIEND_LINK_PATH.exec(destination)?.[1]?.toLowerCase();
	const token = INVITE_TOKEN.exec(destination)?.[1];
	const { data: content } = useQuery({
		...getSharedContentQuery(token ?? ""),
		enabled: handle !== undefined && token !== undefined,
	});
	if (!handle) return undefined;
	return content?.kind === "friend" && content.owner.handle === handle
		? content.owner.displayName
		: `@${handle}`;
}

interface EmailStepProps {
	value: string;
	expired: boolean;
	onChange: (value: string) => void;
	onSent: (pendingCode: PendingCode) => void;
}

export function EmailStep({
	value,
	expired,
	onChange,
	onSent,
}: EmailStepProps): ReactNode {
	const send = useSendCode((email) => onSent({ email }));
	const inviterName = useInviterName();
	const isKeyboardVisible = useKeyboardVisible();
	const submit = () => send.isPending || send.mutate(value);
	return (
		<Entrance
			pageTitle="Sign in"
			heading={
				inviterName
					? `${inviterName} invites you to be friends`
					: "What shall we play?"
			}
			message="Keep your shelf, log every play, and find the games you share with friends. Free, with no ads."
		>
			{expired && (
				<Notice message="Your session has ended. Sign in again, and any changes that were waiting will sync." />
			)}
			<TextField
				label="Email"
				placeholder="you@example.com"
				value={value}
				onChangeText={resetErrorOnChange(send, onChange)}
				onSubmitEditing={submit}
				error={send.error?.message}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="send"
			/>
			<Button
				label="Send code"
				variant="primary"
				busy={send.isPending}
				onPress={submit}
			/>
			{/* Entrance scrolls to its end for the keyboard, so these would push the field off a small screen. */}
			<View className={isKeyboardVisible ? "hidden" : "gap-4"}>
				<ProviderButtons onCodeSent={onSent} />
				<Text variant="muted" className="text-center">
					No password. New here? The code makes your account. By signing in you
					accept the terms of use.
				</Text>
				<LegalLinks />
			</View>
		</Entrance>
	);
}
