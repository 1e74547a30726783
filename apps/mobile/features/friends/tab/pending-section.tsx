import type { ReactNode } from "react";
import { View } from "react-native";
import type { FriendList } from "@lidlift/core/friends/schemas";
import { SectionLabel } from "@lidlift/ui/section-label";
import { PersonMenu } from "@/features/moderation/person-menu";
import { FriendshipButtons } from "../friendship-buttons";
import { OfferNotice } from "../offers/offer-notice";
import { PersonRow } from "./person-row";

interface PendingSectionProps {
	list: FriendList;
	direction: "received" | "sent";
}

/** The unanswered requests and offers in one direction. */
export function PendingSection({
	list,
	direction,
}: PendingSectionProps): ReactNode {
	const isSent = direction === "sent";
	const requests = list.requests.filter(({ isMine }) => isMine === isSent);
	const offers = list.offers.filter(({ isMine }) => isMine === isSent);
	if (requests.length + offers.length === 0) return null;

	return (
		<View>
			<SectionLabel>{isSent ? "Sent" : "Waiting for you"}</SectionLabel>
			{requests.map(({ id, person }) => (
				<PersonRow key={id} person={person}>
					<FriendshipButtons person={person} list={list} />
					{!isSent && (
						<PersonMenu
							person={person}
							subject={{ kind: "request" }}
							label={`Report or block: ${person.displayName}`}
						/>
					)}
				</PersonRow>
			))}
			{offers.map((offer) => (
				<OfferNotice key={offer.id} offer={offer} />
			))}
		</View>
	);
}
