import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { FORMER_PLAYER } from "@lidlift/core/account/former-player";
import { PROFILE_HEADER } from "@lidlift/core/http/headers";
import { profileRoutes } from "@lidlift/core/profile/routes";
import { handle } from "@lidlift/core/profile/schemas";
import { Button } from "@lidlift/ui/button";
import { Dialog } from "@lidlift/ui/dialog";
import { showToast } from "@lidlift/ui/lib/toast";
import { Notice } from "@lidlift/ui/notice";
import { TextField } from "@lidlift/ui/text-field";
import { useMembership } from "@/features/membership/use-membership";
import { api } from "@/lib/api";
import { useLibrary } from "@/lib/library/use-library";
import { useWipeDevice } from "@/lib/library/use-wipe-device";
import { resetErrorOnChange } from "@/lib/reset-error-on-change";
import { signOut } from "@/lib/session";

export function DeleteAccountDialog({
	onClose,
}: {
	onClose: () => void;
}): ReactNode {
	const { profile, household } = useLibrary(({ account }) => account);
	const subscriptions = useMembership().details.data?.subscriptions ?? [];
	const wipeDevice = useWipeDevice();
	const [typedHandle, setTypedHandle] = useState("");
	const handleField = useRef<TextInput>(null);
	const deletion = useMutation({
		async mutationFn() {
			if (handle.safeParse(typedHandle).data !== profile.handle)
				throw new Error(`Type ${profile.handle} to confirm`);
			await api.call(
				profileRoutes.deleteAccount,
				{},
				{ headers: { [PROFILE_HEADER]: profile.id } },
			);
			await wipeDevice().finally(signOut);
			showToast("Your account is deleted");
		},
		// On a small screen the field and its error can be scrolled out of view.
		onError: () => handleField.current?.focus(),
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
			{subscriptions.length > 0 && (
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
				ref={handleField}
				label="Your handle, to confirm"
				hint={`Yours is ${profile.handle}.`}
				value={typedHandle}
				onChangeText={resetErrorOnChange(deletion, setTypedHandle)}
				error={deletion.error?.message}
				autoCapitalize="none"
				autoComplete="off"
				autoCorrect={false}
				inputClassName="font-mono"
			/>
		</Dialog>
	);
}
