import { useMutation } from "@tanstack/react-query";
import { isCancel } from "axios";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { FILE_LIMITS } from "@lidlift/core/imports/file-size";
import type { ImportPreview } from "@lidlift/core/imports/preview-schemas";
import { importRoutes } from "@lidlift/core/imports/routes";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";
import { ProgressBar } from "@lidlift/ui/progress-bar";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";
import { api } from "@/lib/api";
import { pickFile } from "@/lib/pick-file";
import { cacheDefaultPreview } from "./import-queries";

// Android file providers report inconsistent MIME types for CSV and JSON, and the server checks the content.
const ANY_MIME_TYPE = "*/*";

interface ActiveUpload {
	fileName: string;
	controller: AbortController;
}

function openPreview(preview: ImportPreview | null): void {
	if (!preview) return;
	cacheDefaultPreview(preview);
	router.push(`/import/${preview.uploadId}`);
}

/** Picks a file, uploads it and opens its preview. */
export function FilePicker({ isPrimary }: { isPrimary: boolean }): ReactNode {
	const [activeUpload, setActiveUpload] = useState<ActiveUpload | null>(null);
	const [progress, setProgress] = useState(0);
	const upload = useMutation({
		async mutationFn() {
			const picked = await pickFile(ANY_MIME_TYPE, FILE_LIMITS.archive);
			if (!picked) return null;
			const controller = new AbortController();
			setProgress(0);
			setActiveUpload({ fileName: picked.name, controller });
			return api.call(
				importRoutes.uploadImportFile,
				{ file: picked.file },
				{
					signal: controller.signal,
					onUploadProgress: (event) => setProgress(event.progress ?? 0),
				},
			);
		},
		onSettled: () => setActiveUpload(null),
	});

	if (activeUpload)
		return (
			<View className="min-h-[46px] flex-row items-center gap-4">
				<View className="flex-1 gap-1.5">
					<Text variant="mono" numberOfLines={1}>
						{progress < 1 ? "Sending" : "Reading"} {activeUpload.fileName}
					</Text>
					<ProgressBar label="Upload" value={progress} />
				</View>
				<TextButton
					label="Cancel"
					onPress={() => activeUpload.controller.abort()}
				/>
			</View>
		);

	return (
		<>
			<Button
				label="Choose a file"
				icon="tray-arrow-down"
				variant={isPrimary ? "primary" : "outline"}
				onPress={() => upload.mutate(undefined, { onSuccess: openPreview })}
			/>
			{upload.error && !isCancel(upload.error) && (
				<Notice tone="danger" message={upload.error.message} />
			)}
		</>
	);
}
