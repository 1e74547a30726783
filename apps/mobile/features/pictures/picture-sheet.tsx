import { useMutation } from "@tanstack/react-query";
import { use, useCallback, useRef, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { foldName } from "@lidlift/core/names";
import { Button } from "@lidlift/ui/button";
import {
	CoverSourceContext,
	type ResolveCoverSource,
} from "@lidlift/ui/lib/cover-source";
import { showToast } from "@lidlift/ui/lib/toast";
import { Sheet } from "@lidlift/ui/sheet";
import { saveTemporaryFile } from "@/lib/files/save-file";
import { canCaptureImage, capturePicture } from "./capture-picture";
import { IsPictureContext } from "./picture-context";
import { usePictureWidth } from "./use-picture-width";

interface PictureSheetProps {
	title: string;
	/** Any text. It is normalized, and gets its extension here. */
	fileName: string;
	/** Controls above the preview that change the picture. */
	options?: ReactNode;
	/** The picture: a `PictureFrame`, with nothing to tap. */
	children: ReactNode;
	onClose: () => void;
}

/** At 4 bytes a character, the name stays under a file system's limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

function toPngFileName(text: string): string {
	const characters = [...foldName(text).replaceAll(" ", "-")];
	return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join("")}.png`;
}

/** Omits the covers that the file could not contain, so that the preview shows their drawings too. */
function useCapturableCovers(): ResolveCoverSource {
	const resolveSource = use(CoverSourceContext);
	return useCallback(
		(url) => {
			const source = resolveSource(url);
			return source && canCaptureImage(source.uri) ? source : undefined;
		},
		[resolveSource],
	);
}

/** Previews a picture, then opens the share sheet or, in a browser, downloads it. Mount it to open it. */
export function PictureSheet({
	title,
	fileName,
	options,
	children,
	onClose,
}: PictureSheetProps): ReactNode {
	const pictureRef = useRef<View>(null);
	const width = usePictureWidth();
	const resolveCover = useCapturableCovers();
	const isWeb = Platform.OS === "web";
	const { mutate: sharePicture, isPending } = useMutation({
		networkMode: "always",
		mutationFn: async (view: View) =>
			saveTemporaryFile(
				{ name: toPngFileName(fileName), type: "png" },
				await capturePicture(view),
			),
		onError: () =>
			showToast("The picture couldn't be made. Try again.", { tone: "danger" }),
	});

	return (
		<Sheet
			open
			title={title}
			onClose={onClose}
			footer={
				<Button
					label={isWeb ? "Download picture" : "Share picture"}
					icon={isWeb ? "download" : "share-variant"}
					variant="primary"
					busy={isPending}
					onPress={() => pictureRef.current && sharePicture(pictureRef.current)}
					className="flex-1"
				/>
			}
		>
			{options}
			<View className="items-center">
				{/* Android removes a collapsable view from the native tree, which leaves nothing to capture. */}
				<View ref={pictureRef} collapsable={false} style={{ width }}>
					<IsPictureContext value={true}>
						<CoverSourceContext value={resolveCover}>
							{children}
						</CoverSourceContext>
					</IsPictureContext>
				</View>
			</View>
		</Sheet>
	);
}
