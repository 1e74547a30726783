import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { GuestRecord } from "@lidlift/core/guests/collection";
import { toGuestPlayer } from "@lidlift/core/plays/seats";
import { showToast } from "@lidlift/ui/lib/toast";
import { ListRow } from "@lidlift/ui/list-row";
import { Sheet } from "@lidlift/ui/sheet";
import { Switch } from "@lidlift/ui/switch";
import { OfferGuestSheet } from "@/features/friends/offers/offer-guest-sheet";
import { useClaimablePlayCount } from "@/features/people/use-claimable-play-count";
import type { GuestWithRecord } from "@/features/people/use-guests";
import { usePlayerLook } from "@/features/people/use-player-look";
import { useEdit } from "@/lib/library/use-edit";
import { useSession } from "@/lib/session";
import { toastFailure } from "@/lib/toast-failure";
import { ClaimGuestDialog } from "./claim-guest-dialog";
import { ColorPicker } from "./color-picker";

interface GuestSheetProps {
	guest: GuestWithRecord;
	onClose: () => void;
}

/** A guest's color, bot flag and identity. Changes are saved at once. */
export function GuestSheet({ guest, onClose }: GuestSheetProps): ReactNode {
	const edit = useEdit();
	const look = usePlayerLook()(toGuestPlayer(guest));
	const claimablePlayCount = useClaimablePlayCount(
		guest.id,
		useSession().profile.id,
	);
	const [action, setAction] = useState<"claim" | "offer">();
	const cancelAction = () => setAction(undefined);
	const params = { id: guest.id };
	const updateGuest = (body: Partial<GuestRecord>) =>
		toastFailure(edit("updateGuest", { params, body }));

	async function deleteGuest() {
		const { key, playCount, lastPlayedOn, ...record } = guest;
		await edit("deleteGuest", { params });
		onClose();
		showToast(`${guest.name} removed`, {
			onUndo: () => toastFailure(edit("createGuest", { body: record })),
		});
	}

	return (
		<Sheet open title={guest.name} onClose={onClose}>
			{!guest.isBot && (
				<ColorPicker
					value={look}
					onChange={(color) => updateGuest({ color })}
				/>
			)}
			<Switch
				label="This is a bot"
				hint="Bots stay out of people's stats"
				value={guest.isBot}
				onChange={(isBot) => updateGuest({ isBot })}
			/>
			<View className="border-t border-line">
				{guest.playCount > 0 ? (
					<>
						<ListRow
							icon="account-circle-outline"
							title="This is me"
							subtitle={
								claimablePlayCount > 0
									? "Their scores and wins become yours"
									: "You are already in all their plays"
							}
							disabled={claimablePlayCount === 0}
							onPress={() => setAction("claim")}
						/>
						<ListRow
							icon="account-convert-outline"
							title="This is my friend"
							subtitle="Offer them these plays, scores and wins"
							onPress={() => setAction("offer")}
						/>
					</>
				) : (
					<ListRow
						icon="trash-can-outline"
						tone="danger"
						title="Remove guest"
						onPress={() => toastFailure(deleteGuest())}
					/>
				)}
			</View>
			{action === "claim" && (
				<ClaimGuestDialog
					guest={guest}
					claimablePlayCount={claimablePlayCount}
					onClaimed={onClose}
					onClose={cancelAction}
				/>
			)}
			{action === "offer" && (
				<OfferGuestSheet
					guest={guest}
					onOffered={onClose}
					onClose={cancelAction}
				/>
			)}
		</Sheet>
	);
}
