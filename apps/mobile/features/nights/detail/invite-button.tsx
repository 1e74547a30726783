import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { nightRoutes } from "@lidlift/core/nights/routes";
import { Button } from "@lidlift/ui/button";
import { LinkSheet } from "@/features/links/link-sheet";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";
import { showErrorToast } from "@/lib/toast-failure";

/** Shows the night's link. It creates one for an imported night, and after the last one was revoked. */
export function InviteButton({
	nightId,
	isPrimary,
}: {
	nightId: string;
	isPrimary: boolean;
}): ReactNode {
	const pull = usePull();
	const link = useMutation({
		async mutationFn() {
			// The night may still be in the edit queue.
			await pull();
			const input = { params: { id: nightId } };
			const { url } = await api.call(nightRoutes.getNight, input);
			return url ?? (await api.call(nightRoutes.renewNightLink, input)).url;
		},
		onError: showErrorToast,
	});

	return (
		<>
			<Button
				label="Invite by link"
				icon="share-variant-outline"
				variant={isPrimary ? "primary" : "outline"}
				busy={link.isPending}
				onPress={() => link.mutate()}
				className="flex-1"
			/>
			{link.data ? (
				<LinkSheet kind="night" url={link.data} onClose={link.reset} />
			) : null}
		</>
	);
}
