import { FORMER_PLAYER } from "@lidlift/core/account/former-player";
import { PROFILE_HEADER } from "@lidlift/core/routes/headers";
import { profileRoutes } from "@lidlift/core/routes/profile";
import { handle } from "@lidlift/core/shapes/profile";
import { Button } from "@lidlift/ui/button";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { Notice } from "@lidlift/ui/notice";
import { TextField } from "@lidlift/ui/text-field";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useMembership } from "@/features/membership/use-membership";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { useWipeDevice } from "@/lib/library/use-wipe-device";
import { signOut } from "@/lib/session";

export function DeleteAccountDialog({
	onClose,
}: {
	onClose: () => void;
}): ReactNode {
	const { profile, household } = useLibrary(({ account }) => account);
	const pays = useMembership().details.data?.boughtByYou;
	const wipe = useWipeDevice();
	const [typed, setTyped] = useState("");
	const deletion = useMutation({
		async mutationFn() {
			if (handle.safeParse(typed).data !== profile.handle)
				throw new Error(`Type ${profile.handle} to confirm`);
			await api.call(
				profileRoutes.deleteAccount,
				{},
				{ headers: { [PROFILE_HEADER]: profile.id } },
			);
			await wipe().finally(signOut);
			showToast("Your account is deleted");
		},
	});

	return (
		<Dialog
			open
			title="Delete your account?"
			message={`Your shelf, plays, ratings, notes, photos and rulebooks are deleted for good. Friends lose the plays that you logged, and in their own plays you become “${FORMER_PLAYER}”.`}
			confirmLabel="Delete"
			danger
			busy={deletion.isPending}
			onConfirm={deletion.mutate}
			onClose={onClose}
		>
			{household && household.memberIds.length > 1 && (
				<Notice
					icon="home-outline"
					message="Your household keeps the shared shelf."
				/>
			)}
			{pays && (
				<Notice
					tone="win"
					icon="alert-outline"
					message="The store goes on charging for your membership until you cancel it there."
				/>
			)}
			<Button
				label="Export my data first"
				icon="tray-arrow-up"
				href="/export"
				onPress={onClose}
			/>
			<TextField
				label="Your handle, to confirm"
				placeholder={profile.handle}
				value={typed}
				onChangeText={setTyped}
				error={deletion.error?.message}
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				inputClassName="font-mono"
			/>
		</Dialog>
	);
}
