import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@lidlift/ui/card";
import { ProgressBar } from "@lidlift/ui/progress-bar";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { FailureNotice } from "../failure-notice";
import type { RulebookUpload } from "./use-rulebook-upload";

export function UploadStatus({
	upload: { transfer, error },
}: {
	upload: RulebookUpload;
}): ReactNode {
	if (!transfer) return error && <FailureNotice error={error} />;
	const isSent = transfer.progress >= 1;
	return (
		<Card className="gap-2.5 pb-0">
			<Text numberOfLines={1} className="font-medium">
				{transfer.name}
			</Text>
			<ProgressBar label="Upload" value={transfer.progress} />
			<View className="-mt-2 min-h-11 flex-row items-center justify-between">
				<Text variant="mono">
					{isSent
						? "Counting pages…"
						: `Uploading ${Math.round(transfer.progress * 100)}%`}
				</Text>
				{!isSent && <TextButton label="Cancel" onPress={transfer.cancel} />}
			</View>
		</Card>
	);
}
