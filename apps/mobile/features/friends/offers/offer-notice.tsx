import type { ReactNode } from "react";
import { formatCount } from "@lidlift/core/formats";
import { friendRoutes } from "@lidlift/core/friends/routes";
import type { PlayOffer } from "@lidlift/core/friends/schemas";
import { plural } from "@lidlift/core/words";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { getFirstName } from "@/features/people/first-name";
import { useFriendMutation } from "@/features/people/use-friend-mutation";
import { api } from "@/lib/api";

function describeAcceptance(
	addedCount: number,
	duplicateCount: number,
): string {
	if (addedCount === 0) return "Nothing to add: your history is up to date";
	const added = `Added ${plural(addedCount, "play")} to your history`;
	return duplicateCount === 0
		? added
		: `${added}. You already had ${formatCount(duplicateCount)}.`;
}

/** A pending offer of past plays, as its sender or its recipient sees it. */
export function OfferNotice({ offer }: { offer: PlayOffer }): ReactNode {
	const params = { id: offer.id };
	const name = getFirstName(offer.person);
	const plays = plural(offer.playCount, "past play");
	const accept = useFriendMutation(async () => {
		const result = await api.call(friendRoutes.acceptOffer, { params });
		return describeAcceptance(result.added, result.alreadyLogged);
	});
	const drop = useFriendMutation(async () => {
		await api.call(friendRoutes.dropOffer, { params });
		return offer.isMine ? "Offer cancelled" : "Offer declined";
	});

	const text = offer.isMine
		? {
				title: `You offered ${name} ${plays}`,
				message: `Those of your guest “${offer.guestName}”. Waiting for an answer.`,
			}
		: {
				title: `${name} offers you ${plays}`,
				message: `@${offer.person.handle} logged you as the guest “${offer.guestName}”. Plays that you logged too won't be doubled.`,
			};
	return (
		<Notice
			icon="account-convert-outline"
			tone="friend"
			className="mt-2"
			{...text}
		>
			{!offer.isMine && (
				<Button
					label="Add to my history"
					size="small"
					variant="primary"
					busy={accept.isPending}
					disabled={drop.isPending}
					onPress={() => accept.mutate()}
				/>
			)}
			<Button
				label={offer.isMine ? "Cancel offer" : "Decline"}
				size="small"
				busy={drop.isPending}
				disabled={accept.isPending}
				onPress={() => drop.mutate()}
			/>
		</Notice>
	);
}
