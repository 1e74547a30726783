import type { ReactNode } from "react";
import { View } from "react-native";
import { goBack } from "../lib/go-back";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export interface ScreenHeaderProps {
	title: string;
	subtitle?: string;
	/** A tab has a large title and no way back. */
	nav?: "tab" | "back" | "close";
	/** For a screen that draws its own level 1 heading. */
	hideTitle?: boolean;
	/** Rendered before the title. */
	leading?: ReactNode;
	actions?: ReactNode;
	/** Where Back leads after a deep link. */
	backTo?: string;
	/** Takes over Back, to ask a question first. */
	onBack?: () => void;
}

export function ScreenHeader({
	title,
	subtitle,
	nav = "back",
	hideTitle,
	leading,
	actions,
	backTo,
	onBack,
}: ScreenHeaderProps): ReactNode {
	return (
		<View className="min-h-[46px] flex-row items-center gap-2">
			{nav !== "tab" && (
				<IconButton
					icon={nav === "back" ? "arrow-left" : "close"}
					label={nav === "back" ? "Back" : "Close"}
					onPress={onBack ?? (() => goBack(backTo))}
					className="-ml-2.5 -mr-1"
				/>
			)}
			{leading}
			<View className="flex-1 flex-row items-baseline gap-2">
				{!hideTitle && (
					<Text
						variant={nav === "tab" ? "title" : "heading"}
						level={1}
						numberOfLines={1}
						className="shrink"
					>
						{title}
					</Text>
				)}
				{subtitle ? (
					<Text variant="mono" numberOfLines={1} className="shrink">
						{subtitle}
					</Text>
				) : null}
			</View>
			{actions}
		</View>
	);
}
