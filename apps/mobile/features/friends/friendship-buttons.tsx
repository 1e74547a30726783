import type { ReactNode } from "react";
import { friendRoutes } from "@lidlift/core/friends/routes";
import type { FriendList } from "@lidlift/core/friends/schemas";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Button } from "@lidlift/ui/button";
import { FriendLinkButton } from "@/features/links/friend-link-button";
import { getFirstName } from "@/features/people/first-name";
import { useFriendMutation } from "@/features/people/use-friend-mutation";
import { api } from "@/lib/api";
import { useSession } from "@/lib/session";

interface FriendshipButtonsProps {
	person: PublicProfile;
	list: FriendList;
	/** Renders full-size buttons, with a primary one. */
	isMainAction?: boolean;
}

/** The actions that the current state of the friendship with `person` allows. */
export function FriendshipButtons({
	person,
	list,
	isMainAction = false,
}: FriendshipButtonsProps): ReactNode {
	const viewer = useSession().profile;
	const name = getFirstName(person);
	const acceptedMessage = `You and ${name} are now friends`;

	const send = useFriendMutation(async () => {
		const { state } = await api.call(friendRoutes.sendFriendRequest, {
			body: { handle: person.handle },
		});
		return state === "accepted" ? acceptedMessage : `Request sent to ${name}`;
	});
	const accept = useFriendMutation(async (id: string) => {
		await api.call(friendRoutes.acceptFriendRequest, { params: { id } });
		return acceptedMessage;
	});
	const decline = useFriendMutation(async (id: string) => {
		await api.call(friendRoutes.declineFriendRequest, { params: { id } });
		return "Request declined";
	});
	const cancel = useFriendMutation(async (id: string) => {
		await api.call(friendRoutes.cancelFriendRequest, { params: { id } });
		return "Request cancelled";
	});

	const variant = isMainAction ? "primary" : "outline";
	const getButtonProps = (label: string) =>
		({
			label,
			"aria-label": `${label}: ${person.displayName}`,
			size: isMainAction ? "regular" : "small",
		}) as const;

	if (person.id === viewer.id) {
		return (
			<FriendLinkButton
				{...getButtonProps("Share your link")}
				variant={variant}
			/>
		);
	}
	if (list.friends.some(({ id }) => id === person.id)) {
		return (
			<Button
				{...getButtonProps("See shelf")}
				variant={variant}
				href={`/friends/${person.id}`}
			/>
		);
	}
	const request = list.requests.find((item) => item.person.id === person.id);
	if (!request) {
		return (
			<Button
				{...getButtonProps("Add friend")}
				icon="account-plus-outline"
				variant={variant}
				busy={send.isPending}
				onPress={() => send.mutate()}
			/>
		);
	}
	if (request.isMine) {
		return (
			<Button
				{...getButtonProps("Cancel request")}
				busy={cancel.isPending}
				onPress={() => cancel.mutate(request.id)}
			/>
		);
	}
	return (
		<>
			<Button
				{...getButtonProps("Accept")}
				variant="primary"
				busy={accept.isPending}
				disabled={decline.isPending}
				onPress={() => accept.mutate(request.id)}
			/>
			<Button
				{...getButtonProps("Decline")}
				busy={decline.isPending}
				disabled={accept.isPending}
				onPress={() => decline.mutate(request.id)}
			/>
		</>
	);
}
