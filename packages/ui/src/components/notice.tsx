import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "../lib/cn";
import { useAnnouncement } from "../lib/use-announcement";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface NoticeProps {
	message: string;
	title?: string;
	tone?: "muted" | "accent" | "friend" | "win" | "danger";
	icon?: IconName;
	/** Buttons, under the message. */
	children?: ReactNode;
	className?: string;
}

export function Notice({
	message,
	title,
	tone = "muted",
	icon,
	children,
	className,
}: NoticeProps): ReactNode {
	const urgent = tone === "danger";
	useAnnouncement(urgent ? message : null);
	return (
		<Card
			role={urgent ? "alert" : undefined}
			className={cn("flex-row gap-2.5", urgent && "border-danger", className)}
		>
			<Icon
				name={icon ?? (urgent ? "alert-circle-outline" : "information-outline")}
				tone={tone}
			/>
			<View className="flex-1 gap-1">
				{title ? (
					<Text className="font-semibold leading-[20px]">{title}</Text>
				) : null}
				<Text variant="muted" tone={title ? "muted" : "text"}>
					{message}
				</Text>
				{children ? (
					<View className="flex-row flex-wrap gap-2 pt-1">{children}</View>
				) : null}
			</View>
		</Card>
	);
}
