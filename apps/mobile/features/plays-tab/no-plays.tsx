import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@lidlift/ui/button";
import { EmptyState } from "@lidlift/ui/empty-state";
import { Icon } from "@lidlift/ui/icon";
import { ScrollArea } from "@lidlift/ui/scroll-area";
import { Text } from "@lidlift/ui/text";

function Podium(): ReactNode {
	return (
		<View
			aria-hidden
			className="flex-row items-end justify-center gap-2 self-center border-b-4 border-line px-6"
		>
			<View className="h-16 w-16 items-center justify-center border border-b-0 border-friend">
				<Text variant="figure" tone="friend">
					2
				</Text>
			</View>
			<View className="items-center gap-2">
				<Icon name="crown" tone="win" size={30} />
				<View className="h-24 w-16 items-center justify-center bg-primary">
					<Text variant="figure" tone="white">
						1
					</Text>
				</View>
			</View>
			<View className="h-11 w-16 items-center justify-center bg-raised">
				<Text variant="figure" tone="muted">
					3
				</Text>
			</View>
		</View>
	);
}

export function NoPlays(): ReactNode {
	return (
		<ScrollArea>
			<EmptyState
				art={<Podium />}
				title="Log your first play"
				message="Who played, who won and by how much. Your history, best scores and stats grow from here."
			>
				<Button
					label="Log play"
					icon="dice-5"
					variant="primary"
					href="/log-play"
				/>
				<Button label="Import plays" icon="tray-arrow-down" href="/import" />
			</EmptyState>
		</ScrollArea>
	);
}
