import type { ReactNode } from "react";
import { View } from "react-native";
import type { Rulebook } from "@lidlift/core/rules/schemas";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { ProgressBar } from "@lidlift/ui/progress-bar";
import { Text } from "@lidlift/ui/text";
import { RulebookArt } from "../rulebook-art";
import type { RulebookUpload } from "./use-rulebook-upload";

interface ProcessingStatusProps {
	rulebook: Rulebook;
	upload: RulebookUpload;
}

/** Renders nothing for a ready rulebook, or while its replacement is being uploaded. */
export function ProcessingStatus({
	rulebook: { status, message, progress },
	upload,
}: ProcessingStatusProps): ReactNode {
	if (status === "ready" || upload.transfer) return null;
	if (progress) {
		const { pagesRead, pageCount } = progress;
		return (
			<EmptyState
				art={<RulebookArt />}
				title="Reading the scanned pages"
				message="This takes a few seconds a page, and carries on if you leave."
			>
				<View className="gap-2 self-stretch">
					<ProgressBar label="Pages read" value={pagesRead} max={pageCount} />
					<Text
						variant="mono"
						className="text-center"
					>{`Page ${pagesRead + 1} of ${pageCount}`}</Text>
				</View>
			</EmptyState>
		);
	}
	if (status === "processing") {
		return (
			<EmptyState
				art={<RulebookArt />}
				title="Reading the rulebook"
				message="This takes a few seconds, and carries on if you leave."
			/>
		);
	}
	return (
		<View role="alert">
			<EmptyState
				icon="file-alert-outline"
				tone="danger"
				title="This one can't be read"
				message={message ?? undefined}
			>
				<Button
					label="Upload another PDF"
					icon="tray-arrow-up"
					variant="primary"
					onPress={upload.start}
				/>
			</EmptyState>
		</View>
	);
}
