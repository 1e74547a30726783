import type { ReactNode } from "react";
import { limits, MEGABYTE, tiers } from "@lidlift/core/limits";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Text } from "@lidlift/ui/text";
import { useMembership } from "@/features/membership/use-membership";
import { RulebookArt } from "../rulebook-art";
import { UploadStatus } from "./upload-status";
import type { RulebookUpload } from "./use-rulebook-upload";

export function AddRulebook({
	message,
	upload,
}: {
	message: string;
	upload: RulebookUpload;
}): ReactNode {
	const { rulebookPages } = tiers[useMembership().active ? "member" : "free"];
	return (
		<EmptyState
			art={<RulebookArt />}
			title="Add the rulebook"
			message={`${message} Most publishers offer the PDF on their site.`}
		>
			<UploadStatus upload={upload} />
			{!upload.transfer && (
				<Button
					label="Upload PDF"
					icon="tray-arrow-up"
					variant="primary"
					onPress={upload.start}
				/>
			)}
			<Text variant="mono" className="text-center">
				{`Up to ${rulebookPages} pages and ${limits.rulebookBytes / MEGABYTE} MB\nOnly you and your household see it`}
			</Text>
		</EmptyState>
	);
}
