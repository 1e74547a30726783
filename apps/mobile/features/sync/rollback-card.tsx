import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { plural } from "@lidlift/core/words";
import {
	discardLostRecords,
	resendLostRecords,
} from "@lidlift/sync/recovery/recovery-offer";
import { Button } from "@lidlift/ui/button";
import { Card } from "@lidlift/ui/card";
import { Dialog } from "@lidlift/ui/dialog";
import { FieldError } from "@lidlift/ui/field-error";
import { Icon } from "@lidlift/ui/icon";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { showToast } from "@lidlift/ui/lib/toast";
import { Text } from "@lidlift/ui/text";
import { refetchDeviceValues } from "@/lib/library/use-device-value";
import { useReplica } from "@/lib/library/use-replica";

/** Offers to send the changes that the server lost when it was restored from a backup. */
export function RollbackCard({
	changeCount,
}: {
	changeCount: number;
}): ReactNode {
	const replica = useReplica();
	const [isConfirming, setIsConfirming] = useState(false);
	const changes = plural(changeCount, "change");
	const resend = useMutation({
		mutationFn: () => resendLostRecords(replica),
		onSuccess: () => showToast("Your changes are back"),
		onSettled: refetchDeviceValues,
	});
	const discard = useMutation({
		mutationFn: () => discardLostRecords(replica),
		onSuccess: () => showToast("Changes discarded"),
		onSettled: refetchDeviceValues,
	});

	return (
		<Card className="gap-3 border-danger p-4">
			<View className="flex-row items-center gap-3.5">
				<View className="h-14 w-14 items-center justify-center bg-raised">
					<Icon name="backup-restore" tone="danger" size={28} />
				</View>
				<View className="flex-1 gap-0.5">
					<Text variant="heading">The server went back to a backup</Text>
					<Text variant="muted">
						This device still has {changes} that the backup is missing.
					</Text>
				</View>
			</View>
			<Text variant="muted">
				Anything you have changed since the server came back stays as it is.
				Score photos can&apos;t be sent again.
			</Text>
			<FieldError message={resend.error && errorMessage(resend.error)} />
			<View className="flex-row flex-wrap gap-2 border-t border-line pt-3">
				<Button
					label="Discard"
					className="grow"
					onPress={() => setIsConfirming(true)}
				/>
				<Button
					label="Send again"
					icon="cloud-upload-outline"
					variant="primary"
					busy={resend.isPending}
					className="grow-[2]"
					onPress={() => resend.mutate()}
				/>
			</View>
			<Dialog
				open={isConfirming}
				danger
				title={`Discard ${changes}?`}
				message="This device may have the only copy. Discarding it can't be undone."
				confirmLabel="Discard"
				busy={discard.isPending}
				error={discard.error && errorMessage(discard.error)}
				onConfirm={() => discard.mutate()}
				onClose={() => setIsConfirming(false)}
			/>
		</Card>
	);
}
