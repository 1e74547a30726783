import { createContext, use, type ReactNode } from "react";
import { View } from "react-native";
import type { Tone } from "../lib/colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** The heading level of an empty, error or offline state's title: 1 on a screen that has no other heading. */
export const StateHeadingLevelContext = createContext<1 | 2>(2);

interface EmptyStateProps {
	title: string;
	message?: string;
	icon?: IconName;
	tone?: Tone;
	/** A drawing, in place of the icon. */
	art?: ReactNode;
	/** The buttons that fill the screen. */
	children?: ReactNode;
}

export function EmptyState({
	title,
	message,
	icon,
	tone = "accent",
	art,
	children,
}: EmptyStateProps): ReactNode {
	const headingLevel = use(StateHeadingLevelContext);
	return (
		<View className="w-full max-w-[400px] grow justify-center gap-6 self-center py-8">
			{art}
			{icon && (
				<View className="h-20 w-20 items-center justify-center self-center border border-dashed border-muted">
					<Icon name={icon} tone={tone} size={32} />
				</View>
			)}
			<View className="gap-2 px-4">
				<Text
					variant="title"
					level={headingLevel}
					className="text-center text-[23px] leading-[30px]"
				>
					{title}
				</Text>
				{message ? (
					<Text tone="muted" className="text-center">
						{message}
					</Text>
				) : null}
			</View>
			{children ? <View className="gap-3">{children}</View> : null}
		</View>
	);
}
