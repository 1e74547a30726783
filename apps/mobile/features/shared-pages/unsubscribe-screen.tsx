import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { isFinalApiError } from "@lidlift/core/http/api-error";
import { notificationRoutes } from "@lidlift/core/notifications/routes";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { PublicScreen } from "@/features/links/public-screen";
import { api } from "@/lib/api";
import { RequestFallback } from "@/lib/request-fallback";

/** The app sends the POST, so a mail scanner that only fetches the URL unsubscribes nobody. */
export function UnsubscribeScreen(): ReactNode {
	const { token } = useLocalSearchParams<{ token: string }>();
	const { mutate, isSuccess, error } = useMutation({
		mutationFn: () =>
			api.call(notificationRoutes.unsubscribeFromMail, { params: { token } }),
	});
	useEffect(() => mutate(), [mutate, token]);

	return (
		<PublicScreen title="Unsubscribe" scroll>
			{isSuccess || isFinalApiError(error) ? (
				<EmptyState
					icon="email-off-outline"
					title={isSuccess ? "You're unsubscribed" : "This link doesn't work"}
					message={
						isSuccess
							? "Invitations, changes and cancellations now appear only in the app. You can turn the emails back on in Settings."
							: "You can turn off game night emails in Settings."
					}
				>
					<Button
						label="Open Settings"
						href="/settings"
						follow={router.replace}
					/>
				</EmptyState>
			) : (
				<RequestFallback error={error} onRetry={() => mutate()} />
			)}
		</PublicScreen>
	);
}
