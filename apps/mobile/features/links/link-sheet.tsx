import type { ReactNode } from "react";
import { View } from "react-native";
import QrCode from "react-native-qrcode-svg";
import type { LinkKind } from "@lidlift/core/links/schemas";
import { Button } from "@lidlift/ui/button";
import { Sheet } from "@lidlift/ui/sheet";
import { Spinner } from "@lidlift/ui/spinner";
import { Text } from "@lidlift/ui/text";
import { copyText, shareText } from "@/lib/share-text";
import { LINK_KINDS } from "./link-kinds";

interface LinkSheetProps {
	kind: LinkKind;
	/** Undefined while the link is loading. */
	url: string | undefined;
	onClose: () => void;
}

const QR_CODE_SIZE = 184;

/** A link as a QR code, with Copy and Share. */
export function LinkSheet({ kind, url, onClose }: LinkSheetProps): ReactNode {
	const { label, disclosure, messagePrefix } = LINK_KINDS[kind];
	return (
		<Sheet
			open
			title={label}
			onClose={onClose}
			footer={
				<>
					<Button
						label="Copy link"
						icon="content-copy"
						disabled={!url}
						onPress={() => url && copyText(url, "Link")}
					/>
					<Button
						label="Share link"
						icon="share-variant-outline"
						variant="primary"
						disabled={!url}
						onPress={() => shareText(`${messagePrefix}: ${url}`, "Link")}
						className="flex-1"
					/>
				</>
			}
		>
			<View className="min-h-[290px] items-center justify-center gap-3">
				{url ? (
					<>
						{/* Scanners need dark modules and a light margin, in either theme. */}
						<View
							accessible
							role="img"
							aria-label="QR code of the link"
							className="bg-white p-6"
						>
							<QrCode value={url} size={QR_CODE_SIZE} />
						</View>
						<Text
							variant="mono"
							selectable
							className="max-w-full text-center web:break-all"
						>
							{url}
						</Text>
					</>
				) : (
					<Spinner />
				)}
			</View>
			<Text variant="muted" className="text-center">
				{disclosure}
			</Text>
		</Sheet>
	);
}
