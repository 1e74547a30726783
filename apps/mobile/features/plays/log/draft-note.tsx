import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Dialog } from "@lidlift/ui/dialog";
import { Icon } from "@lidlift/ui/icon";
import { Text } from "@lidlift/ui/text";
import { TextButton } from "@lidlift/ui/text-button";

export function DraftNote({ onDiscard }: { onDiscard: () => void }): ReactNode {
	const [asking, setAsking] = useState(false);
	return (
		<View className="flex-row items-center gap-2 bg-tint px-3">
			<Icon name="history" tone="accent" size={18} />
			<Text variant="muted" tone="text" className="flex-1">
				Your unsaved draft
			</Text>
			<TextButton label="Start over" onPress={() => setAsking(true)} />
			<Dialog
				open={asking}
				title="Start over?"
				message="What you entered here and haven't saved will be lost."
				confirmLabel="Discard draft"
				danger
				onConfirm={onDiscard}
				onClose={() => setAsking(false)}
			/>
		</View>
	);
}
