import { friendRoutes } from "@lidlift/core/routes/friends";
import { Badge } from "@lidlift/ui/badge";
import { Button } from "@lidlift/ui/button";
import { showToast } from "@lidlift/ui/lib/toast";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { usePull } from "@/lib/library/use-pull";
import type { Member } from "./use-members";

export function BefriendButton({ member }: { member: Member }): ReactNode {
	const pull = usePull();
	const friends = useQuery({
		queryKey: ["friends"],
		queryFn: () => api.call(friendRoutes.listFriends, {}),
	});
	// Crossed requests accept each other, so one call both asks and accepts.
	const ask = useMutation({
		mutationFn: () =>
			api.call(friendRoutes.sendFriendRequest, {
				body: { handle: member.handle },
			}),
		onSuccess: () => Promise.all([friends.refetch(), pull()]),
		onError: ({ message }) => showToast(message, { tone: "danger" }),
	});

	const request = friends.data?.requests.find(
		({ person }) => person.id === member.id,
	);
	if (request?.isMine) return <Badge label="Request sent" />;
	const label = request ? "Accept friend" : "Add friend";
	return (
		<Button
			label={label}
			aria-label={`${label}: ${member.displayName}`}
			size="small"
			busy={ask.isPending}
			onPress={ask.mutate}
		/>
	);
}
