import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { formatDate } from "@lidlift/core/formats";
import { linkRoutes } from "@lidlift/core/links/routes";
import type { ShareLink } from "@lidlift/core/links/schemas";
import { Button } from "@lidlift/ui/button";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { ListRow } from "@lidlift/ui/list-row";
import { api } from "@/lib/api";
import { LINK_KINDS } from "./link-kinds";
import { LINK_LIST_KEY } from "./link-queries";

interface ActiveLinkRowProps {
	link: ShareLink;
	onPress: () => void;
}

export function ActiveLinkRow({
	link,
	onPress,
}: ActiveLinkRowProps): ReactNode {
	const queryClient = useQueryClient();
	const [isConfirming, setIsConfirming] = useState(false);
	const revocation = useMutation({
		mutationFn: () =>
			api.call(linkRoutes.revokeShareLink, { params: { id: link.id } }),
		onSuccess: () => showToast("Link turned off"),
		onSettled: () => queryClient.invalidateQueries({ queryKey: LINK_LIST_KEY }),
	});
	const { label, icon } = LINK_KINDS[link.kind];
	const title = link.title ?? label;

	return (
		<>
			<ListRow
				icon={icon}
				title={title}
				subtitle={
					link.expiresAt
						? `Works until ${formatDate(link.expiresAt, "medium")}`
						: `Made on ${formatDate(link.createdAt, "medium")}`
				}
				onPress={onPress}
				actions={
					<Button
						label="Turn off"
						aria-label={`Turn off: ${title}`}
						size="small"
						onPress={() => setIsConfirming(true)}
					/>
				}
			/>
			<Dialog
				open={isConfirming}
				title="Turn off this link?"
				message={
					link.kind === "friend"
						? "It stops showing your name before sign-in. People who know your handle can still send you a request."
						: "It stops working for everyone who has it. You can make a new one at any time."
				}
				confirmLabel="Turn off"
				danger
				busy={revocation.isPending}
				error={revocation.error?.message}
				onConfirm={() => revocation.mutate()}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	);
}
