import { useMutation } from "@tanstack/react-query";
import type { CameraView } from "expo-camera";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import { invalid } from "@lidlift/core/http/api-error";
import { scanRoutes } from "@lidlift/core/scan/routes";
import { Button } from "@lidlift/ui/button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Notice } from "@lidlift/ui/notice";
import { api } from "@/lib/api";
import { openPlatform } from "@/lib/library/platform";
import { pickPhoto, shrinkPhoto } from "@/lib/pick-photo";
import { CandidatesSheet } from "./candidates-sheet";
import { NoCamera } from "./no-camera";
import { useCameraAccess } from "./use-camera-access";
import { useTargetList } from "./use-target-list";
import { Viewfinder } from "./viewfinder";

export function BoxScanner(): ReactNode {
	const access = useCameraAccess();
	const camera = useRef<CameraView>(null);
	const { status, chooser } = useTargetList();
	const [photo, setPhoto] = useState<string | null>(null);
	const [isCameraReady, setIsCameraReady] = useState(false);

	const scan = useMutation({
		async mutationFn(source: "camera" | "library") {
			const dataUri = await (source === "camera"
				? takePhoto()
				: pickPhoto(source));
			setPhoto(dataUri);
			if (!dataUri) return undefined;
			return api.call(scanRoutes.scanBox, {
				file: openPlatform("").toUpload(dataUri),
			});
		},
		onError: () => setPhoto(null),
	});

	async function takePhoto() {
		const picture = await camera.current?.takePictureAsync().catch(() => null);
		if (!picture) throw invalid("The camera isn't ready yet. Try again.");
		return shrinkPhoto(picture.uri);
	}

	return (
		<View className="w-full max-w-[616px] gap-4 self-center">
			{chooser}
			{access.state === "unavailable" ? (
				<NoCamera status={status} onRetry={access.retry} />
			) : (
				<Viewfinder
					ref={camera}
					allowed={access.state === "allowed"}
					hint="Fill the frame with the lid, title upright"
					className="h-[360px]"
					frameClassName="h-64 w-64"
					onCameraReady={() => setIsCameraReady(true)}
					onMountError={access.onMountError}
				/>
			)}
			{scan.error && (
				<Notice tone="danger" message={errorMessage(scan.error)} />
			)}
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Choose photo"
					icon="image-outline"
					onPress={() => scan.mutate("library")}
					className="grow px-2"
				/>
				{access.state === "allowed" && (
					<Button
						label="Take photo"
						icon="camera-outline"
						variant="primary"
						disabled={!isCameraReady}
						busy={scan.isPending && scan.variables === "camera"}
						onPress={() => scan.mutate("camera")}
						className="grow px-2"
					/>
				)}
			</View>
			{photo && (
				<CandidatesSheet
					photo={photo}
					result={scan.data}
					status={status}
					onClose={() => setPhoto(null)}
				/>
			)}
		</View>
	);
}
