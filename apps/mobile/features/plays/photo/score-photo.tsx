import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { Button } from "@lidlift/ui/button";
import { errorMessage } from "@lidlift/ui/lib/error-message";
import { Notice } from "@lidlift/ui/notice";
import { Skeleton } from "@lidlift/ui/skeleton";
import { Touchable } from "@lidlift/ui/touchable";
import { PhotoViewer } from "./photo-viewer";
import { usePhotoData } from "./use-photo-data";

interface ScorePhotoProps {
	playId: string;
	photoUrl: string;
}

export function ScorePhoto({ playId, photoUrl }: ScorePhotoProps): ReactNode {
	const { dataUri, error, retry } = usePhotoData(playId, photoUrl);
	const [viewing, setViewing] = useState(false);
	if (error && !dataUri) {
		return (
			<Notice
				icon="image-off-outline"
				title="The score photo didn't load"
				message={errorMessage(error)}
			>
				<Button label="Retry" size="small" onPress={retry} />
			</Notice>
		);
	}
	if (!dataUri) return <Skeleton className="h-52" />;
	return (
		<>
			<Touchable
				aria-label="View the score photo full screen"
				onPress={() => setViewing(true)}
				className="h-52 border border-line bg-raised"
			>
				<Image
					source={dataUri}
					// A copy on disk would outlive sign-out.
					cachePolicy="memory"
					accessibilityLabel=""
					style={{ flex: 1 }}
				/>
			</Touchable>
			{viewing && (
				<PhotoViewer uri={dataUri} onClose={() => setViewing(false)} />
			)}
		</>
	);
}
