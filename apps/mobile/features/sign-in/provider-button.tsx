import { useMutation, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { UNVERIFIED_ADDRESS } from "@lidlift/core/sign-in/provider-return";
import { authRoutes } from "@lidlift/core/sign-in/routes";
import { pathOf } from "@lidlift/sync/api-client";
import { Button } from "@lidlift/ui/button";
import { FieldError } from "@lidlift/ui/field-error";
import { api } from "@/lib/api";
import { serverUrl } from "@/lib/server-url";
import { openProvider } from "./open-provider";

const START_URL = serverUrl + pathOf(authRoutes.startProviderSignIn);

function explain(failure: string, name: string): string {
	return failure === UNVERIFIED_ADDRESS
		? `${name} hasn't verified your email address. Sign in with a code instead.`
		: `Signing in with ${name} didn't work. Try again, or use a code.`;
}

/** Draws nothing unless the server names a sign-in provider. */
export function ProviderButton(): ReactNode {
	const { next = "", error } = useLocalSearchParams<{
		next?: string;
		error?: string;
	}>();
	const { data: provider } = useQuery({
		queryKey: ["provider"],
		queryFn: () => api.call(authRoutes.getProvider, {}),
	});
	const signIn = useMutation({
		mutationFn: () =>
			openProvider(`${START_URL}?next=${encodeURIComponent(next)}`),
	});
	if (!provider?.name) return null;

	const failure = signIn.isIdle ? error : signIn.data;
	return (
		<>
			<Button
				label={`Sign in with ${provider.name}`}
				icon="shield-account-outline"
				busy={signIn.isPending}
				onPress={signIn.mutate}
			/>
			<FieldError
				message={
					failure ? explain(failure, provider.name) : signIn.error?.message
				}
			/>
		</>
	);
}
