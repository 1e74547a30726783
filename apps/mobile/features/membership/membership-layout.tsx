import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@lidlift/ui/icon";
import { Notice } from "@lidlift/ui/notice";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { Text } from "@lidlift/ui/text";
import { TierTable } from "./tier-table";

interface MembershipLayoutProps {
	icon: IconName;
	headline: string;
	pitch: string;
	children: ReactNode;
}

// The columns follow the room they are given, since other screens show the paywall at their own width.
const COLUMN = "shrink grow basis-[340px] gap-4";

export function MembershipLayout({
	icon,
	headline,
	pitch,
	children,
}: MembershipLayoutProps): ReactNode {
	return (
		<ScrollArea className="pb-8">
			<View className="flex-row flex-wrap gap-x-8 gap-y-4">
				<View className={COLUMN}>
					<View className="gap-2 border border-accent/40 bg-tint p-4">
						<View className="mb-1 h-12 w-12 items-center justify-center bg-primary">
							<Icon name={icon} tone="white" size={26} />
						</View>
						<Text
							variant="title"
							level={2}
							className="text-[23px] leading-[30px]"
						>
							{headline}
						</Text>
						<Text>{pitch}</Text>
					</View>
					{children}
				</View>
				<View className={COLUMN}>
					<TierTable />
					<Notice
						icon="heart-outline"
						tone="friend"
						title="Always free, with no ads"
						message="Your shelf and wishlist, plays and stats, friends and overlap, households, barcode scanning, import and export."
					/>
				</View>
			</View>
		</ScrollArea>
	);
}
