import type { ReactNode } from "react";
import { friendRoutes } from "@lidlift/core/friends/routes";
import { Badge } from "@lidlift/ui/badge";
import { Button } from "@lidlift/ui/button";
import { api } from "@/lib/api";
import { getFirstName } from "./first-name";
import { useFriendList } from "./friend-queries";
import { useFriendMutation } from "./use-friend-mutation";
import type { Member } from "./use-members";

export function BefriendButton({ member }: { member: Member }): ReactNode {
	const request = useFriendList().data?.requests.find(
		({ person }) => person.id === member.id,
	);
	// The server accepts a pending request from `member` instead of creating a second one.
	const sendRequest = useFriendMutation(async () => {
		const { state } = await api.call(friendRoutes.sendFriendRequest, {
			body: { handle: member.handle },
		});
		return state === "accepted"
			? `You and ${getFirstName(member)} are now friends`
			: `You asked ${getFirstName(member)} to be your friend`;
	});

	if (request?.isMine) return <Badge label="Request sent" />;
	const label = request ? "Accept friend" : "Add friend";
	return (
		<Button
			label={label}
			aria-label={`${label}: ${member.displayName}`}
			size="small"
			busy={sendRequest.isPending}
			onPress={() => sendRequest.mutate()}
		/>
	);
}
