import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { friendRoutes } from "@lidlift/core/friends/routes";
import type { PublicProfile } from "@lidlift/core/profile/schemas";
import { Dialog } from "@lidlift/ui/dialog";
import { goBack } from "@lidlift/ui/lib/go-back";
import { PersonMenu } from "@/features/moderation/person-menu";
import { getFirstName } from "@/features/people/first-name";
import { useFriendMutation } from "@/features/people/use-friend-mutation";
import { getLogPlayHref } from "@/features/plays/log/log-play-href";
import { api } from "@/lib/api";
import { OfferToFriendSheet } from "../offers/offer-to-friend-sheet";

export function FriendMenu({ friend }: { friend: PublicProfile }): ReactNode {
	const [openSheet, setOpenSheet] = useState<"offer" | "remove">();
	const closeSheet = () => setOpenSheet(undefined);
	const name = getFirstName(friend);
	const removal = useFriendMutation(async () => {
		await api.call(friendRoutes.removeFriend, { params: { id: friend.id } });
		goBack("/friends");
		return `Removed ${name} from your friends`;
	});

	return (
		<>
			<PersonMenu
				person={friend}
				subject={{ kind: "profile" }}
				onBlocked={() => goBack("/friends")}
				items={[
					{
						label: "Log a play together",
						icon: "dice-5-outline",
						onPress: () =>
							router.push(getLogPlayHref({ friendIds: [friend.id] })),
					},
					{
						label: "What can we play tonight?",
						icon: "weather-night",
						onPress: () => router.push(`/tonight?friend=${friend.id}`),
					},
					{
						label: "Offer past plays",
						hint: `If you logged ${name} as a guest before`,
						icon: "account-convert-outline",
						onPress: () => setOpenSheet("offer"),
					},
					{
						label: "Remove friend",
						icon: "account-remove-outline",
						danger: true,
						onPress: () => setOpenSheet("remove"),
					},
				]}
			/>
			{openSheet === "offer" && (
				<OfferToFriendSheet friend={friend} onClose={closeSheet} />
			)}
			<Dialog
				open={openSheet === "remove"}
				title={`Remove ${name}?`}
				message="You'll no longer see each other's shelves or tag each other. Your past plays stay."
				confirmLabel="Remove friend"
				danger
				busy={removal.isPending}
				onConfirm={() => removal.mutate()}
				onClose={closeSheet}
			/>
		</>
	);
}
