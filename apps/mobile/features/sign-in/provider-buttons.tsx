import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { UNVERIFIED_ADDRESS } from "@lidlift/core/sign-in/provider-return";
import { authRoutes, type ProviderId } from "@lidlift/core/sign-in/routes";
import { pathOf } from "@lidlift/sync/api-client";
import { Button } from "@lidlift/ui/button";
import { FieldError } from "@lidlift/ui/field-error";
import { api } from "@/lib/api";
import { serverUrl } from "@/lib/server-url";
import { AppleButton } from "./apple-button";
import { openProvider } from "./open-provider";
import type { PendingCode } from "./pending-code";
import type { ProviderReturn } from "./provider-return";

const START_URL = serverUrl + pathOf(authRoutes.startProviderSignIn);

function describeFailure(
	error: string | undefined,
	providerName: string,
): string | undefined {
	switch (error) {
		case undefined:
		case "user_cancelled_authorize":
			return undefined;
		case UNVERIFIED_ADDRESS:
			return `${providerName} hasn't verified your email address. Sign in with a code instead.`;
		case "email_not_found":
			return `${providerName} didn't share an email address. Sign in with a code instead.`;
		default:
			return `Signing in with ${providerName} didn't work. Try again, or use a code.`;
	}
}

/** One button for each sign-in provider that the server has. */
export function ProviderButtons({
	onCodeSent,
}: {
	onCodeSent: (pendingCode: PendingCode) => void;
}): ReactNode {
	const { next = "", ...pageReturn } = useLocalSearchParams<
		ProviderReturn & { next?: string }
	>();
	const { data: providers } = useQuery({
		queryKey: ["provider"],
		queryFn: () => api.call(authRoutes.getProvider, {}),
	});
	const signIn = useMutation({
		mutationFn: (provider: ProviderId) =>
			openProvider(
				`${START_URL}?provider=${provider}&next=${encodeURIComponent(next)}`,
			),
		onSuccess({ codeSentTo, linkToken }) {
			if (codeSentTo)
				onCodeSent({ email: codeSentTo, isForProvider: true, linkToken });
		},
	});
	if (!providers?.name && !providers?.hasApple) return null;

	const { provider, error } = signIn.isIdle
		? pageReturn
		: { provider: signIn.variables, error: signIn.data?.error };
	const providerName = (provider !== "apple" && providers.name) || "Apple";
	return (
		<>
			{providers.hasApple && (
				<AppleButton
					busy={signIn.isPending && provider === "apple"}
					onPress={() => signIn.mutate("apple")}
				/>
			)}
			{providers.name !== null && (
				<Button
					label={`Sign in with ${providers.name}`}
					icon="shield-account-outline"
					busy={signIn.isPending && provider === "oidc"}
					onPress={() => signIn.mutate("oidc")}
				/>
			)}
			<FieldError
				message={describeFailure(error, providerName) ?? signIn.error?.message}
			/>
		</>
	);
}
