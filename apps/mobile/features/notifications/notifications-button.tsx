import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@lidlift/ui/badge";
import { IconButton } from "@lidlift/ui/icon-button";
import { useUnreadCount } from "./use-unread-count";

export function NotificationsButton(): ReactNode {
	const unreadCount = useUnreadCount();
	return (
		<View>
			<IconButton
				icon="bell-outline"
				label={
					unreadCount > 0 ? `What's new, ${unreadCount} unread` : "What's new"
				}
				href="/whats-new"
			/>
			{unreadCount > 0 && (
				<View
					aria-hidden
					className="pointer-events-none absolute right-0 top-0"
				>
					<Badge label={unreadCount} tone="primary" />
				</View>
			)}
		</View>
	);
}
