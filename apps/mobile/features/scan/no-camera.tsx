import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import type { ShelfStatus } from "@lidlift/core/shelf/schemas";
import { Button } from "@lidlift/ui/button";
import { Notice } from "@lidlift/ui/notice";

interface NoCameraProps {
	status: ShelfStatus;
	onRetry: () => void;
}

export function NoCamera({ status, onRetry }: NoCameraProps): ReactNode {
	const inBrowser = Platform.OS === "web";
	return (
		<Notice
			icon="camera-off-outline"
			title="Lidlift can't use the camera"
			message={
				inBrowser
					? "If this device has one, open the site settings beside the address bar, allow the camera, and try again."
					: "Allow the camera for Lidlift in your device's settings, and try again."
			}
		>
			<Button
				label="Search by name"
				icon="magnify"
				size="small"
				href={`/add-game?list=${status}`}
			/>
			{!inBrowser && (
				<Button
					label="Open settings"
					size="small"
					onPress={() => Linking.openSettings()}
				/>
			)}
			<Button label="Try again" size="small" onPress={onRetry} />
		</Notice>
	);
}
